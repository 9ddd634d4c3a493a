// The development entry: the same app on the local emulators, with a test login.
// In a browser, ?athlete=name chooses the login.
import Constants from 'expo-constants';
import AppFrame from '../../src/navigation/AppFrame.js';
import AppShell from '../../src/navigation/AppShell.js';
import { createServices } from '../../src/services/createServices.js';
import { createStores } from '../../src/stores/createStores.js';
import { emulatorWiring } from '../emulatorWiring.js';

export function createDevApp({ login, onStores }) {
  const { hostUri } = Constants.expoConfig;
  const address = new URL(hostUri ? `http://${hostUri}` : window.location.href);
  const chosen = address.searchParams.get('athlete');
  const wiring = emulatorWiring({
    host: address.hostname,
    appPort: Number(address.port),
    login: chosen ?? login,
  });
  const stores = createStores(createServices(wiring));
  if (!chosen) onStores?.(stores);

  return function App() {
    return (
      <AppFrame errors={stores.errors}>
        <AppShell stores={stores} />
      </AppFrame>
    );
  };
}
