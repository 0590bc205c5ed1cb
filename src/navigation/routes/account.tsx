import {ProfileScreen} from '../../screens/profile/ProfileScreen';
import {DeleteAccountScreen} from '../../screens/settings/DeleteAccountScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {ConfirmVcardScreen} from '../../screens/vcard/ConfirmVcardScreen';
import {ShareVcardScreen} from '../../screens/vcard/ShareVcardScreen';
import {Stack} from '../stack';

export type AccountRoutes = {
  Profile: undefined;
  ShareVcard: undefined;
  ConfirmVcard: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ShareVcard" component={ShareVcardScreen} />
    <Stack.Screen name="ConfirmVcard" component={ConfirmVcardScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
