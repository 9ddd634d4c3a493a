// The entry: settings, then services, then stores, then the shell.
import { readSettings } from './src/config/settings.js';
import AppFrame from './src/navigation/AppFrame.js';
import AppShell from './src/navigation/AppShell.js';
import MissingSettingsScreen from './src/screens/account/MissingSettingsScreen.js';
import { createServices } from './src/services/createServices.js';
import { createStores } from './src/stores/createStores.js';

const { settings, problems } = readSettings();
const importFirebase = () => import('./src/services/backend/openFirebase.js');
const stores = settings && createStores(createServices({ settings, importFirebase }));

export default function App() {
  return (
    <AppFrame errors={stores?.errors}>
      {stores ? <AppShell stores={stores} /> : <MissingSettingsScreen problems={problems} />}
    </AppFrame>
  );
}
