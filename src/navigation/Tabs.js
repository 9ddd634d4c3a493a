// The five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { laterPart } from '../components/kit/laterPart.js';
import TimerBar from '../components/timer/TimerBar.js';
import { Routes, TABS } from '../constants/routes.js';
import TodayScreen from '../screens/training/TodayScreen.js';
import { coverable } from './coverable.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();
const SCREENS = TABS.map((name) => (name === Routes.Today ? TodayScreen : laterPart(name)));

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
      {TABS.map((name, place) => (
        <Tab.Screen key={name} name={name} component={SCREENS[place]} />
      ))}
    </Tab.Navigator>
  );
}
