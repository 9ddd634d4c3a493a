// The five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TimerBar from '../components/timer/TimerBar.js';
import { Routes } from '../constants/routes.js';
import PlanScreen from '../screens/blocks/PlanScreen.js';
import ChatScreen from '../screens/chat/ChatScreen.js';
import LibraryScreen from '../screens/library/LibraryScreen.js';
import ProgressScreen from '../screens/progress/ProgressScreen.js';
import TodayScreen from '../screens/training/TodayScreen.js';
import { coverable } from './coverable.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();

const drawTabBar = (props) => (
  <>
    <TimerBar />
    <TabBar {...props} />
  </>
);

export default function Tabs() {
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      screenLayout={coverable}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name={Routes.Today} getComponent={() => TodayScreen} />
      <Tab.Screen name={Routes.Plan} getComponent={() => PlanScreen} />
      <Tab.Screen name={Routes.Chat} getComponent={() => ChatScreen} />
      <Tab.Screen name={Routes.Library} getComponent={() => LibraryScreen} />
      <Tab.Screen name={Routes.Progress} getComponent={() => ProgressScreen} />
    </Tab.Navigator>
  );
}
