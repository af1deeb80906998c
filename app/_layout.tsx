import { services } from '../src/lib/services';
import { App } from '../src/screens/App';

// A link straight to a screen still has the map behind it.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  return <App services={services} />;
}
