import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import BoardScreen from '../screens/board/BoardScreen';
import ClockScreen from '../screens/clock/ClockScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TodayScreen from '../screens/today/TodayScreen';
import type {TabParamList} from '../types/navigation';
import {renderScreenBoundary} from './ScreenBoundary';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

const TabNavigator = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenLayout={renderScreenBoundary}
    screenOptions={{headerShown: false}}>
    <Tab.Screen name="Board" component={BoardScreen} />
    <Tab.Screen name="Clock" component={ClockScreen} />
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
