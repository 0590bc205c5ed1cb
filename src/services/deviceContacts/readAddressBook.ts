import {InputError} from '@pitchfolio/domain';
import {deviceImportStrings} from '../../constants/strings/deviceImport';
import type {Database} from '../../database/database';
import type {ServiceContext} from '../context';
import {type AddressBookComparison, compareAddressBook} from './compareAddressBook';
import {canReadContacts, recordDeviceRead} from './deviceSettings';
import {dismissRecordsOfDeletedContacts} from './dismissedRecords';

const lastReads = new WeakMap<Database, Promise<unknown>>();

/** Reads the address book and passes it to `work`. The next read starts once `work` has ended. */
export function readAddressBook<Result>(
  context: ServiceContext,
  work: (comparison: AddressBookComparison) => Promise<Result>,
): Promise<Result> {
  const {adapters, database} = context;

  async function runRead(): Promise<Result> {
    if (!canReadContacts(await adapters.deviceContacts.getPermission())) {
      throw new InputError(deviceImportStrings.deniedBanner);
    }
    const comparison = await compareAddressBook(
      database,
      await adapters.deviceContacts.readRecords(),
    );
    await dismissRecordsOfDeletedContacts(database);
    const result = await work(comparison);
    await recordDeviceRead(context);
    return result;
  }

  const read = (lastReads.get(database) ?? Promise.resolve()).then(runRead, runRead);
  lastReads.set(database, read);
  return read;
}
