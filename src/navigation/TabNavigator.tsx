import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {selectIsManager} from '../redux/session/selectors';
import {useAppSelector} from '../redux/store';
import BoardScreen from '../screens/board/BoardScreen';
import ClockScreen from '../screens/clock/ClockScreen';
import ManageScreen from '../screens/manager/ManageScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TodayScreen from '../screens/today/TodayScreen';
import type {TabParamList} from '../types/navigation';
import {renderScreenBoundary} from './ScreenBoundary';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

const TabNavigator = () => {
  const isManager = useAppSelector(selectIsManager);
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenBoundary}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Clock" component={ClockScreen} />
      <Tab.Screen name="Today" component={TodayScreen} />
      {isManager && <Tab.Screen name="Manage" component={ManageScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

export default TabNavigator;
