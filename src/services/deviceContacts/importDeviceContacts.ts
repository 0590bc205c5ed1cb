import {isOversizedDeviceRecord, type Merge, parseDeviceRecord} from '@pitchfolio/domain';
import {insertDeviceLinks} from '../../database/repositories/deviceLinks';
import {updateUser} from '../../database/repositories/users';
import {filterInTimeSlices, mapInTimeSlices} from '../../utils/timeSlices';
import {
  addProgress,
  assertAccountRestored,
  importInChunks,
  importNewContacts,
  type ImportOptions,
  type ImportResult,
  type ImportRun,
  runImport,
  storeDrafts,
} from '../contactImport/importRun';
import type {ServiceContext} from '../context';
import {showMergeNotice} from '../duplicates/mergeDuplicates';
import {getRegionCode} from '../getRegionCode';
import {applyDeviceChanges, storeSnapshots} from './applyDeviceChanges';
import type {AddressBookComparison, DeviceEntry} from './compareAddressBook';
import {getUpdateState, readIsAutoAddEnabled, setAutoAddEnabled} from './deviceSettings';
import {omitDismissedEntries} from './dismissedRecords';
import {readAddressBook} from './readAddressBook';

/** The whole address book, or the ids of the chosen records. */
export type DeviceImportScope = 'all' | ReadonlySet<string>;

export interface DeviceImportResult extends ImportResult {
  /** Records that are left out because a field is past its size limit. */
  oversizedCount: number;
  /** Records that are left out because the user deleted their contact. */
  dismissedCount: number;
  isAddressBookEmpty: boolean;
}

async function storeNewEntries(
  context: ServiceContext,
  run: ImportRun,
  entries: DeviceEntry[],
  regionCode: string,
): Promise<void> {
  const drafts = await mapInTimeSlices(entries, ({record}) =>
    parseDeviceRecord(record, regionCode),
  );
  await context.database.runTransaction(async transaction => {
    const contacts = await storeDrafts(context, transaction, run, drafts);
    await insertDeviceLinks(
      transaction,
      entries.map(({record, snapshot}, index) => ({
        recordId: record.recordId,
        contactId: contacts[index].id,
        snapshot,
      })),
    );
  });
}

async function applyAddressBook(
  context: ServiceContext,
  {links, linkedEntries, newEntries}: AddressBookComparison,
  options: ImportOptions = {},
): Promise<{result: ImportResult; merges: Merge[]; oversizedCount: number}> {
  const isWithinLimits = ({record}: DeviceEntry): boolean => !isOversizedDeviceRecord(record);
  const changedEntries = await filterInTimeSlices(
    linkedEntries,
    ({link, record, snapshot}) => link.recordId !== record.recordId || link.snapshot !== snapshot,
  );
  const movedEntries = changedEntries.filter(({link, snapshot}) => link.snapshot === snapshot);
  const editedEntries = await filterInTimeSlices(
    changedEntries,
    entry => entry.link.snapshot !== entry.snapshot && isWithinLimits(entry),
  );
  const addedEntries = await filterInTimeSlices(newEntries, isWithinLimits);
  const unchangedCount = linkedEntries.length - changedEntries.length;
  const totalCount =
    unchangedCount + movedEntries.length + editedEntries.length + addedEntries.length;
  const regionCode = await getRegionCode(context);

  const outcome = await runImport(context, totalCount, options, async run => {
    addProgress(run, unchangedCount);
    await importInChunks(run, movedEntries, chunk =>
      context.database.runTransaction(transaction => storeSnapshots(transaction, chunk)),
    );
    await applyDeviceChanges(context, run, editedEntries, regionCode);
    if (addedEntries.length > 0) {
      await mapInTimeSlices(links, link => run.claimedIds.add(link.contactId));
      await importNewContacts(
        context,
        run,
        addedEntries,
        entry => entry.record,
        chunk => storeNewEntries(context, run, chunk, regionCode),
      );
    }
  });
  return {...outcome, oversizedCount: linkedEntries.length + newEntries.length - totalCount};
}

/** Imports the records in `scope`, and makes this install the one that applies automatic updates. */
export function importDeviceContacts(
  context: ServiceContext,
  scope: DeviceImportScope,
  options: ImportOptions = {},
): Promise<DeviceImportResult> {
  const {database, installId, userId} = context;
  return readAddressBook(context, async comparison => {
    assertAccountRestored(context);
    await database.runTransaction(transaction =>
      updateUser(transaction, userId, {importInstallId: installId}),
    );

    const isInScope = ({record}: DeviceEntry): boolean =>
      scope === 'all' || scope.has(record.recordId);
    const chosenEntries = await filterInTimeSlices(comparison.newEntries, isInScope);
    const newEntries =
      scope === 'all' ? await omitDismissedEntries(database, chosenEntries) : chosenEntries;
    const linkedEntries = await filterInTimeSlices(comparison.linkedEntries, isInScope);
    const {result, oversizedCount} = await applyAddressBook(
      context,
      {...comparison, linkedEntries, newEntries},
      options,
    );

    // After an interruption, automatic additions would finish the import that the user stopped.
    if (scope === 'all' && !result.isInterrupted && !(await readIsAutoAddEnabled(database))) {
      await setAutoAddEnabled(context, true);
    }
    return {
      ...result,
      oversizedCount,
      dismissedCount: chosenEntries.length - newEntries.length,
      isAddressBookEmpty: comparison.linkedEntries.length + comparison.newEntries.length === 0,
    };
  });
}

/** Applies the address book's changes since the last read, if this install has automatic updates. */
export async function updateDeviceContacts(context: ServiceContext): Promise<void> {
  const {database} = context;
  if ((await getUpdateState(context)) !== 'active') {
    return;
  }

  await readAddressBook(context, async comparison => {
    const newEntries = (await readIsAutoAddEnabled(database))
      ? await omitDismissedEntries(database, comparison.newEntries)
      : [];
    const {merges} = await applyAddressBook(context, {...comparison, newEntries});
    showMergeNotice(context, merges);
  });
}
