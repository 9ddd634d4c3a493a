// The app on a set of stores. Other props go to the navigation container.
import { NavigationContainer } from '@react-navigation/native';
import { LaterPartsContext } from '../components/kit/laterPart.js';
import Notices from '../components/kit/Notices.js';
import SheetHost from '../components/kit/SheetHost.js';
import SyncWatcher from '../components/sync/SyncWatcher.js';
import { StoresContext } from '../hooks/useStores.js';
import { TodayContext, useClock } from '../hooks/useToday.js';
import RootStack from './RootStack.js';
import { navigationTheme } from './themes.js';
import { useLaterParts } from './useLaterParts.js';

const KEEP_TITLE = { enabled: false };

export default function AppShell({ stores: first, ...container }) {
  const { stores, parts } = useLaterParts(first);
  const today = useClock(stores.now);
  return (
    <StoresContext value={stores}>
      <TodayContext value={today}>
        <Notices>
          <NavigationContainer theme={navigationTheme} documentTitle={KEEP_TITLE} {...container}>
            <LaterPartsContext value={parts}>
              <SheetHost>
                <RootStack />
              </SheetHost>
            </LaterPartsContext>
            <SyncWatcher />
          </NavigationContainer>
        </Notices>
      </TodayContext>
    </StoresContext>
  );
}
