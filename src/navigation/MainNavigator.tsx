import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
  type DrawerNavigationOptions,
} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import {OverlayHost} from '../components/OverlayHost';
import {navigationStrings} from '../constants/strings/navigation';
import {useDeviceContactUpdates} from '../hooks/deviceContacts/useDeviceContacts';
import {SignInLinkPrompt} from '../screens/auth/SignInLinkPrompt';
import {ReminderPressListener} from '../screens/notifications/ReminderPressListener';
import {ShareOutcomeToasts} from '../screens/sharing/ShareOutcomeToasts';
import {AfterCallPrompt} from '../screens/tasks/AfterCallPrompt';
import {accountScreens} from './routes/account';
import {companyScreens} from './routes/company';
import {contactScreens} from './routes/contact';
import {deviceImportScreens} from './routes/deviceImport';
import {duplicateScreens} from './routes/duplicate';
import {fileScreens} from './routes/file';
import {listScreens} from './routes/list';
import {playbookScreens} from './routes/playbook';
import {sharingScreens} from './routes/sharing';
import {taskScreens} from './routes/task';
import {SideMenu} from './SideMenu';
import {Stack} from './stack';
import {TabNavigator} from './TabNavigator';

const Drawer = createDrawerNavigator();

const DRAWER_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  drawerStyle: {
    backgroundColor: 'transparent',
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  overlayAccessibilityLabel: navigationStrings.closeMenu,
  // The edge swipe belongs to the stack's back gesture.
  swipeEnabled: false,
};

function renderSideMenu(props: DrawerContentComponentProps): ReactElement {
  return <SideMenu {...props} />;
}

function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {accountScreens}
      {companyScreens}
      {contactScreens}
      {deviceImportScreens}
      {duplicateScreens}
      {fileScreens}
      {listScreens}
      {playbookScreens}
      {sharingScreens}
      {taskScreens}
    </Stack.Navigator>
  );
}

/** The signed-in shell. It has its own OverlayHost so that sheets see the account's contexts. */
export function MainNavigator(): ReactElement {
  useDeviceContactUpdates();
  return (
    <OverlayHost>
      <Drawer.Navigator drawerContent={renderSideMenu} screenOptions={DRAWER_OPTIONS}>
        <Drawer.Screen name="Main" component={StackNavigator} />
      </Drawer.Navigator>
      <SignInLinkPrompt />
      <ReminderPressListener />
      <ShareOutcomeToasts />
      <AfterCallPrompt />
    </OverlayHost>
  );
}
