import type {DeviceContactRecord} from '../../src/platform';
import {
  importDeviceContacts,
  updateDeviceContacts,
} from '../../src/services/deviceContacts/importDeviceContacts';
import {createTestContext, type TestContext} from './testContext';

export async function createPhoneWithRecords(...records: DeviceContactRecord[]) {
  const context = await createTestContext();
  context.adapters.deviceContacts.setPermission('granted');
  context.adapters.deviceContacts.setRecords(records);
  return context;
}

export async function createPhoneAndImport(...records: DeviceContactRecord[]) {
  const context = await createPhoneWithRecords(...records);
  await importDeviceContacts(context, 'all');
  return context;
}

/** Replaces the address book with `records` a second later, and runs an automatic update. */
export function rereadAddressBook(context: TestContext, ...records: DeviceContactRecord[]) {
  context.adapters.clock.advanceTime(1_000);
  context.adapters.deviceContacts.setRecords(records);
  return updateDeviceContacts(context);
}
