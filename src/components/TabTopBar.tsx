import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {navigationStrings} from '../constants/strings/navigation';
import {useUnreadReminderCount} from '../hooks/reminders/useUnreadReminderCount';
import type {IconAction} from './IconButton';
import {TopBar} from './TopBar';

interface TabTopBarProps {
  title: string;
  /** Drawn before the bell. */
  actions?: IconAction[];
}

/** The top bar of a tab: the side-menu button and the Notifications bell. */
export function TabTopBar({title, actions = []}: TabTopBarProps): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadReminderCount();
  const menuAction: IconAction = {
    icon: 'menu',
    label: navigationStrings.openMenu,
    onPress() {
      Keyboard.dismiss();
      navigation.dispatch(DrawerActions.openDrawer());
    },
  };
  const notificationsAction: IconAction = {
    icon: 'bell-outline',
    label: navigationStrings.formatNotificationsLabel(unreadCount),
    badgeCount: unreadCount,
    onPress: () => navigation.navigate('Notifications'),
  };
  return (
    <TopBar title={title} leadingAction={menuAction} actions={[...actions, notificationsAction]} />
  );
}
