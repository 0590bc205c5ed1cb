import type {ReactElement} from 'react';
import {OverlayHost} from '../components/OverlayHost';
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
import {Stack} from './stack';
import {TabNavigator} from './TabNavigator';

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
  return (
    <OverlayHost>
      <StackNavigator />
    </OverlayHost>
  );
}
