import type {
  ContactsPermission,
  DeviceContactRecord,
  DeviceContactsAdapter,
} from '../../src/platform';

export interface FakeDeviceContactsAdapter extends DeviceContactsAdapter {
  getRecords(): DeviceContactRecord[];
  setRecords(records: DeviceContactRecord[]): void;
  getPermissionSync(): ContactsPermission;
  /** The permission starts as `undetermined`. */
  setPermission(permission: ContactsPermission): void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptResult(permission: ContactsPermission): void;
  getReadCount(): number;
}

export function createFakeDeviceContactsAdapter(): FakeDeviceContactsAdapter {
  let records: DeviceContactRecord[] = [];
  let permission: ContactsPermission = 'undetermined';
  let promptResult: ContactsPermission = 'granted';
  let readCount = 0;
  return {
    getPermission: async () => permission,
    getPermissionSync: () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = promptResult;
      }
      return permission;
    },
    async readRecords() {
      readCount += 1;
      return permission === 'granted' || permission === 'limited' ? records : [];
    },
    getRecords: () => records,
    setRecords(nextRecords) {
      records = nextRecords;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
    getReadCount: () => readCount,
  };
}
