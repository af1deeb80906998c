import { I18nextProvider } from 'react-i18next';
import { translations } from '../src/lib/i18n';
import { NetworkProvider } from '../src/providers/NetworkProvider';
import { StorageProvider } from '../src/providers/StorageProvider';
import { ThemeProvider } from '../src/providers/ThemeProvider';
import { AppFrame } from '../src/screens/AppFrame';

export default function RootLayout() {
  return (
    <I18nextProvider i18n={translations}>
      <StorageProvider>
        <ThemeProvider>
          <NetworkProvider>
            <AppFrame />
          </NetworkProvider>
        </ThemeProvider>
      </StorageProvider>
    </I18nextProvider>
  );
}
