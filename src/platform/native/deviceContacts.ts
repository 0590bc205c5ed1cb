import {Platform} from 'react-native';
import Contacts from 'react-native-contacts';
import {
  check,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type {KeyValueStorage} from '../adapters';
import type {ContactsPermission, DeviceContactsAdapter} from '../deviceContacts';
import {convertDeviceContact, isOwnerProfile} from './deviceContactRecord';
import {createPromptRecord} from './promptRecord';

const IOS_PERMISSIONS: Record<PermissionStatus, ContactsPermission> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'limited',
  blocked: 'denied',
  unavailable: 'denied',
};

function getSystemPermission(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CONTACTS : PERMISSIONS.ANDROID.READ_CONTACTS;
}

/** Uses react-native-permissions, because react-native-contacts' permission calls can hang. */
export function createDeviceContactsAdapter(
  installStorage: KeyValueStorage,
): DeviceContactsAdapter {
  const promptRecord = createPromptRecord(installStorage, 'contacts');

  async function getPermission(): Promise<ContactsPermission> {
    const status = await check(getSystemPermission());
    return Platform.OS === 'ios'
      ? IOS_PERMISSIONS[status]
      : promptRecord.getPermission(status === 'granted');
  }

  return {
    getPermission,
    async requestPermission() {
      await request(getSystemPermission());
      await promptRecord.recordPrompt();
      return getPermission();
    },
    async readRecords() {
      // On Android a read without the permission ends the process.
      const permission = await getPermission();
      if (permission !== 'granted' && permission !== 'limited') {
        return [];
      }
      const contacts = await Contacts.getAllWithoutPhotos();
      return contacts.filter(contact => !isOwnerProfile(contact)).map(convertDeviceContact);
    },
  };
}
