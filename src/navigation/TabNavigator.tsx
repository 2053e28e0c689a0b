import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { ActivityListScreen } from '../screens/activities/ActivityListScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import type { TabRoutes } from '../screens/routeTypes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncCenterScreen } from '../screens/sync/SyncCenterScreen';
import { renderScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Activities" component={ActivityListScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Sync" component={SyncCenterScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
