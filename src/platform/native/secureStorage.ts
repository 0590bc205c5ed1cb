import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStorage} from '../adapters';

function getMarkerKey(key: string): string {
  return `keychainItem:${key}`;
}

/**
 * Each key is its own keychain service, because Firebase Auth writes and removes a probe key at
 * every start. iOS keeps keychain items after an uninstall, so an item counts only while
 * `installStorage` has its marker.
 */
export function createSecureStorage(installStorage: KeyValueStorage): KeyValueStorage {
  return {
    async getItem(key) {
      if ((await installStorage.getItem(getMarkerKey(key))) === null) {
        await resetGenericPassword({service: key});
        return null;
      }
      const credentials = await getGenericPassword({service: key});
      return credentials ? JSON.parse(credentials.password) : null;
    },
    async setItem(key, value) {
      await installStorage.setItem(getMarkerKey(key), 'true');
      // Android rejects an empty password, and JSON is never empty.
      await setGenericPassword(key, JSON.stringify(value), {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeItem(key) {
      await resetGenericPassword({service: key});
    },
  };
}
