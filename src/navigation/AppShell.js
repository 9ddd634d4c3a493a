// The app on a set of stores. Other props go to the navigation container.
import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { LaterPartsContext } from '../components/kit/laterPart.js';
import Notices from '../components/kit/Notices.js';
import SheetHost from '../components/kit/SheetHost.js';
import SyncWatcher from '../components/sync/SyncWatcher.js';
import { StoresContext } from '../hooks/useStores.js';
import { TodayContext, useClock } from '../hooks/useToday.js';
import RootStack from './RootStack.js';
import { navigationTheme } from './themes.js';

const KEEP_TITLE = { enabled: false };
const importLaterCode = () => import('../laterCode.js');

export default function AppShell({ stores: first, ...container }) {
  const [{ stores, parts }, setLoaded] = useState({ stores: first, parts: null });
  const today = useClock(stores.now);

  async function loadTheRest() {
    const later = await first.loadAfterPaint(importLaterCode);
    setLoaded({ stores: first.extend(later.createLaterStores), parts: later.parts });
  }

  return (
    <StoresContext value={stores}>
      <TodayContext value={today}>
        <Notices>
          <NavigationContainer
            theme={navigationTheme}
            documentTitle={KEEP_TITLE}
            onReady={loadTheRest}
            {...container}
          >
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
