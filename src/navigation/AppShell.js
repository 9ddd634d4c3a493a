// The app on a set of stores. Other props go to the navigation container.
import { NavigationContainer } from '@react-navigation/native';
import Notices from '../components/kit/Notices.js';
import SheetHost from '../components/kit/SheetHost.js';
import SyncWatcher from '../components/sync/SyncWatcher.js';
import { StoresContext } from '../hooks/useStores.js';
import { TodayContext, useClock } from '../hooks/useToday.js';
import RootStack from './RootStack.js';
import { navigationTheme } from './themes.js';

const KEEP_TITLE = { enabled: false };

export default function AppShell({ stores, ...container }) {
  const today = useClock(stores.now);
  return (
    <StoresContext value={stores}>
      <TodayContext value={today}>
        <Notices>
          <NavigationContainer theme={navigationTheme} documentTitle={KEEP_TITLE} {...container}>
            <SheetHost>
              <RootStack />
            </SheetHost>
            <SyncWatcher />
          </NavigationContainer>
        </Notices>
      </TodayContext>
    </StoresContext>
  );
}
