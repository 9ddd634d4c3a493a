// One stack over the tabs. The account's state decides which screens exist.
import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { Routes } from '../constants/routes.js';
import { Spacing } from '../constants/theme.js';
import { useMotion } from '../hooks/useMotion.js';
import { useStoreState } from '../hooks/useStores.js';
import DataUseScreen from '../screens/account/DataUseScreen.js';
import OpeningScreen from '../screens/account/OpeningScreen.js';
import RecentlyDeletedScreen from '../screens/account/RecentlyDeletedScreen.js';
import SettingsScreen from '../screens/account/SettingsScreen.js';
import SignInScreen from '../screens/account/SignInScreen.js';
import SyncScreen from '../screens/account/SyncScreen.js';
import BlockDetailScreen from '../screens/blocks/BlockDetailScreen.js';
import BlockFormScreen from '../screens/blocks/BlockFormScreen.js';
import PastePlanScreen from '../screens/blocks/PastePlanScreen.js';
import PlanCheckScreen from '../screens/blocks/PlanCheckScreen.js';
import SessionEditorScreen from '../screens/blocks/SessionEditorScreen.js';
import GenerateAskScreen from '../screens/generation/GenerateAskScreen.js';
import GenerationScreen from '../screens/generation/GenerationScreen.js';
import ImportScreen from '../screens/imports/ImportScreen.js';
import ExerciseDetailScreen from '../screens/library/ExerciseDetailScreen.js';
import ExerciseFormScreen from '../screens/library/ExerciseFormScreen.js';
import MetricScreen from '../screens/progress/MetricScreen.js';
import PatternsScreen from '../screens/progress/PatternsScreen.js';
import NextGoalScreen from '../screens/race/NextGoalScreen.js';
import RaceChecklistScreen from '../screens/race/RaceChecklistScreen.js';
import RaceCompareScreen from '../screens/race/RaceCompareScreen.js';
import RacePictureScreen from '../screens/race/RacePictureScreen.js';
import RacePlanScreen from '../screens/race/RacePlanScreen.js';
import RaceReviewScreen from '../screens/race/RaceReviewScreen.js';
import SharesScreen from '../screens/race/SharesScreen.js';
import HurtOrIllScreen from '../screens/suggestions/HurtOrIllScreen.js';
import PlanFixScreen from '../screens/suggestions/PlanFixScreen.js';
import SuggestionScreen from '../screens/suggestions/SuggestionScreen.js';
import EditBaselineScreen from '../screens/targets/EditBaselineScreen.js';
import EditProfileScreen from '../screens/targets/EditProfileScreen.js';
import EditTargetsScreen from '../screens/targets/EditTargetsScreen.js';
import OnboardingScreen from '../screens/targets/OnboardingScreen.js';
import TimerScreen from '../screens/timer/TimerScreen.js';
import HistoryScreen from '../screens/training/HistoryScreen.js';
import LogRaceScreen from '../screens/training/LogRaceScreen.js';
import LogSessionScreen from '../screens/training/LogSessionScreen.js';
import { coverable } from './coverable.js';
import Tabs from './Tabs.js';

const Stack = createStackNavigator();
// A browser has no screen transitions, and forgets a detached list's place.
const ON_PHONE = Platform.OS !== 'web';

// Each is behind a function, so that its code loads when it is first opened.
const SIGNED_IN = {
  [Routes.Tabs]: () => Tabs,
  [Routes.BlockForm]: () => BlockFormScreen,
  [Routes.BlockDetail]: () => BlockDetailScreen,
  [Routes.PastePlan]: () => PastePlanScreen,
  [Routes.PlanCheck]: () => PlanCheckScreen,
  [Routes.Suggestion]: () => SuggestionScreen,
  [Routes.PlanFix]: () => PlanFixScreen,
  [Routes.HurtOrIll]: () => HurtOrIllScreen,
  [Routes.SessionEditor]: () => SessionEditorScreen,
  [Routes.GenerateAsk]: () => GenerateAskScreen,
  [Routes.Generation]: () => GenerationScreen,
  [Routes.LogSession]: () => LogSessionScreen,
  [Routes.LogRace]: () => LogRaceScreen,
  [Routes.Timer]: () => TimerScreen,
  [Routes.History]: () => HistoryScreen,
  [Routes.Patterns]: () => PatternsScreen,
  [Routes.Metric]: () => MetricScreen,
  [Routes.Import]: () => ImportScreen,
  [Routes.NextGoal]: () => NextGoalScreen,
  [Routes.RaceChecklist]: () => RaceChecklistScreen,
  [Routes.RaceCompare]: () => RaceCompareScreen,
  [Routes.RacePicture]: () => RacePictureScreen,
  [Routes.RacePlan]: () => RacePlanScreen,
  [Routes.RaceReview]: () => RaceReviewScreen,
  [Routes.Shares]: () => SharesScreen,
  [Routes.ExerciseDetail]: () => ExerciseDetailScreen,
  [Routes.ExerciseForm]: () => ExerciseFormScreen,
  [Routes.Settings]: () => SettingsScreen,
  [Routes.EditProfile]: () => EditProfileScreen,
  [Routes.EditBaseline]: () => EditBaselineScreen,
  [Routes.EditTargets]: () => EditTargetsScreen,
  [Routes.Sync]: () => SyncScreen,
  [Routes.RecentlyDeleted]: () => RecentlyDeletedScreen,
  [Routes.DataUse]: () => DataUseScreen,
};
const OPENING = { [Routes.Opening]: () => OpeningScreen };
const SCREENS_BY_STATUS = {
  starting: OPENING,
  opening: OPENING,
  unreachable: OPENING,
  deleting: OPENING,
  signedOut: { [Routes.SignIn]: () => SignInScreen, [Routes.DataUse]: () => DataUseScreen },
  onboarding: { [Routes.Onboarding]: () => OnboardingScreen },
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

  // The key drops one state's screens at once, so none of them renders without its athlete.
  const screens = SCREENS_BY_STATUS[status];
  const key = screens === SIGNED_IN ? 'signedIn' : status;
  return (
    <Stack.Navigator key={key} screenOptions={options} screenLayout={coverable}>
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
