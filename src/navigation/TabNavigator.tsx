import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {ContactsScreen} from '../screens/contacts/ContactsScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {ListsScreen} from '../screens/lists/ListsScreen';
import {PlaybooksScreen} from '../screens/playbooks/PlaybooksScreen';
import {RecentsScreen} from '../screens/recents/RecentsScreen';
import {TabBar} from './TabBar';
import type {TabRoutes} from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="Playbooks" component={PlaybooksScreen} />
      <Tab.Screen name="Recents" component={RecentsScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
    </Tab.Navigator>
  );
}
