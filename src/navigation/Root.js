// The app in its frame, or what is wrong with the build's settings.
import MissingSettingsScreen from '../screens/account/MissingSettingsScreen.js';
import AppFrame from './AppFrame.js';
import AppShell from './AppShell.js';

export default function Root({ stores, problems }) {
  return (
    <AppFrame errors={stores?.errors}>
      {stores ? <AppShell stores={stores} /> : <MissingSettingsScreen problems={problems} />}
    </AppFrame>
  );
}
