import { I18nextProvider } from 'react-i18next';
import { translations } from '../src/lib/i18n';
import { MapSceneProvider } from '../src/providers/MapSceneProvider';
import { NetworkProvider } from '../src/providers/NetworkProvider';
import { StorageProvider } from '../src/providers/StorageProvider';
import { ThemeProvider } from '../src/providers/ThemeProvider';
import { AppFrame } from '../src/screens/AppFrame';

// A link straight to a screen still has the map behind it.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  return (
    <I18nextProvider i18n={translations}>
      <StorageProvider>
        <ThemeProvider>
          <NetworkProvider>
            <MapSceneProvider>
              <AppFrame />
            </MapSceneProvider>
          </NetworkProvider>
        </ThemeProvider>
      </StorageProvider>
    </I18nextProvider>
  );
}
