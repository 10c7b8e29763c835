import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { HomeScreen } from '../screens/dashboard/HomeScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { RoutinesScreen } from '../screens/routines/RoutinesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { selectLocations } from '../store/selectors';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const isOwner = useAppSelector(state =>
    selectLocations(state).some(({ role }) => role === 'owner'),
  );

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      {isOwner && <Tab.Screen name="Routines" component={RoutinesScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
