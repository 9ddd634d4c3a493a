// One stack over the tabs. The account's state decides which screens exist.
import { createStackNavigator } from '@react-navigation/stack';
import difference from 'lodash/difference.js';
import { Platform, StyleSheet } from 'react-native';
import { laterPart } from '../components/kit/laterPart.js';
import { Routes, TABS } from '../constants/routes.js';
import { Spacing } from '../constants/theme.js';
import { useMotion } from '../hooks/useMotion.js';
import { useStoreState } from '../hooks/useStores.js';
import OpeningScreen from '../screens/account/OpeningScreen.js';
import SignInScreen from '../screens/account/SignInScreen.js';
import { coverable } from './coverable.js';
import Tabs from './Tabs.js';

const Stack = createStackNavigator();
// A browser has no screen transitions, and forgets a detached list's place.
const ON_PHONE = Platform.OS !== 'web';

const later = (names) => Object.fromEntries(names.map((name) => [name, laterPart(name)]));
const NOT_OVER_TABS = [Routes.SignIn, Routes.Opening, Routes.Onboarding, Routes.Tabs, ...TABS];

const SIGNED_IN = {
  [Routes.Tabs]: Tabs,
  ...later(difference(Object.values(Routes), NOT_OVER_TABS)),
};
const OPENING = { [Routes.Opening]: (props) => <OpeningScreen {...props} /> };
const SCREENS_BY_STATUS = {
  opening: OPENING,
  unreachable: OPENING,
  deleting: OPENING,
  signedOut: {
    [Routes.SignIn]: (props) => <SignInScreen {...props} />,
    ...later([Routes.DataUse]),
  },
  onboarding: later([Routes.Onboarding]),
  reading: SIGNED_IN,
  ready: SIGNED_IN,
};

export default function RootStack() {
  const status = useStoreState('account', (account) => account.status);
  const moves = useMotion().duration > 0 && ON_PHONE;
  const options = {
    headerShown: false,
    cardStyle: styles.card,
    // By default iOS's swipe back starts over the left end of a slider too.
    gestureResponseDistance: Spacing.xl,
    ...(!ON_PHONE && { detachPreviousScreen: false }),
    animation: moves ? 'default' : 'none',
  };

  if (status === 'starting') return null;
  // The key drops one state's screens at once, so none of them renders without its athlete.
  const screens = SCREENS_BY_STATUS[status];
  const key = screens === SIGNED_IN ? 'signedIn' : status;
  return (
    <Stack.Navigator key={key} screenOptions={options} screenLayout={coverable}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
