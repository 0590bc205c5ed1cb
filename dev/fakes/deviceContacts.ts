import type {
  ContactsPermission,
  DeviceContactRecord,
  DeviceContactsAdapter,
} from '../../src/platform';
import {createFakePermission, type FakePermissionControls} from './permission';

export interface FakeDeviceContactsAdapter
  extends DeviceContactsAdapter, FakePermissionControls<ContactsPermission> {
  getRecords(): DeviceContactRecord[];
  setRecords(records: DeviceContactRecord[]): void;
  getReadCount(): number;
}

export function createFakeDeviceContactsAdapter(): FakeDeviceContactsAdapter {
  let records: DeviceContactRecord[] = [];
  const permission = createFakePermission<ContactsPermission>();
  let readCount = 0;
  return {
    ...permission,
    async readRecords() {
      readCount += 1;
      return ['granted', 'limited'].includes(permission.getPermissionSync()) ? records : [];
    },
    getRecords: () => records,
    setRecords(nextRecords) {
      records = nextRecords;
    },
    getReadCount: () => readCount,
  };
}
