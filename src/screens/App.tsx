import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Services } from '../lib/createServices';
import { translations } from '../lib/i18n';
import { MapSceneProvider } from '../providers/MapSceneProvider';
import { NetworkProvider } from '../providers/NetworkProvider';
import { ServicesProvider } from '../providers/ServicesProvider';
import { StatusProvider } from '../providers/StatusProvider';
import { ThemeProvider } from '../providers/ThemeProvider';
import { createQueryClient } from '../query/client';
import { AppFrame } from './AppFrame';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <I18nextProvider i18n={translations}>
      <QueryClientProvider client={queryClient}>
        <ServicesProvider services={services}>
          <ThemeProvider>
            <NetworkProvider>
              <StatusProvider>
                <MapSceneProvider>
                  <AppFrame />
                </MapSceneProvider>
              </StatusProvider>
            </NetworkProvider>
          </ThemeProvider>
        </ServicesProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
