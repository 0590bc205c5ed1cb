import {type Contact, type ContactDraft, InputError, type Merge} from '@pitchfolio/domain';
import {importStrings} from '../../constants/strings/deviceImport';
import {runBulkWrites} from '../../database/bulkWrites';
import type {Transaction} from '../../database/database';
import {insertDocuments} from '../../database/writes';
import {splitIntoChunks} from '../../utils/chunks';
import {yieldWhenDue} from '../../utils/timeSlices';
import {buildContact} from '../contacts/buildContact';
import type {ServiceContext} from '../context';
import {
  checkQueuedContacts,
  getSuspensionCount,
  mergeDuplicates,
  suspendDuplicateDetection,
} from '../duplicates/mergeDuplicates';
import {reportError} from '../reportError';
import {findExistingContacts} from './findExistingContacts';
import {groupByName} from './groupByName';

export interface ImportProgress {
  phase: 'reading' | 'storing' | 'merging';
  completedCount: number;
  totalCount: number;
}

export interface ImportOptions {
  onProgress?(progress: ImportProgress): void;
  /** Ends the import after its current chunk. What is stored stays, and a repeat adds the rest. */
  signal?: AbortSignal;
}

/** Each processed draft or device record is in exactly one count. */
export interface ImportResult {
  addedCount: number;
  updatedCount: number;
  mergedCount: number;
  unchangedCount: number;
  isInterrupted: boolean;
}

/** The state of one import, which its steps add to. */
export interface ImportRun extends ImportOptions {
  totalCount: number;
  completedCount: number;
  updatedCount: number;
  insertedIds: Set<string>;
  /** The contacts that a draft or device record already stands for. */
  claimedIds: Set<string>;
}

/** With a note and its history item for every draft, a chunk is still under 200 synced writes. */
export const IMPORT_CHUNK_SIZE = 64;

/** Before the first download ends, an import cannot tell which contacts already exist. */
export function assertAccountRestored(context: ServiceContext): void {
  if (!context.sync.getStatus().isRestored) {
    throw new InputError(importStrings.notRestoredError);
  }
}

export function addProgress(run: ImportRun, itemCount: number): void {
  run.completedCount += itemCount;
  run.onProgress?.({
    phase: 'storing',
    completedCount: run.completedCount,
    totalCount: run.totalCount,
  });
}

export async function importInChunks<Item>(
  run: ImportRun,
  items: Item[],
  storeChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  for (const chunk of splitIntoChunks(items, IMPORT_CHUNK_SIZE)) {
    if (run.signal?.aborted) {
      return;
    }
    await storeChunk(chunk);
    addProgress(run, chunk.length);
    await yieldWhenDue();
  }
}

/** Like importInChunks, for items that become contacts. */
export async function importNewContacts<Item>(
  context: ServiceContext,
  run: ImportRun,
  items: Item[],
  getName: (item: Item) => Pick<ContactDraft, 'firstName' | 'lastName'>,
  storeChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  if (items.length <= IMPORT_CHUNK_SIZE) {
    return importInChunks(run, items, storeChunk);
  }
  const groupedItems = await groupByName(items, getName);
  await runBulkWrites(context.database, () => importInChunks(run, groupedItems, storeChunk));
}

/** Inserts those of `drafts` that add something, and returns the contact for each draft. */
export async function storeDrafts(
  context: ServiceContext,
  transaction: Transaction,
  run: ImportRun,
  drafts: ContactDraft[],
): Promise<Contact[]> {
  const existingContacts = await findExistingContacts(context, transaction, drafts, run.claimedIds);
  const contacts = drafts.map(
    (draft, index) => existingContacts[index] ?? buildContact(context, draft),
  );
  const newContacts = contacts.filter((_, index) => !existingContacts[index]);
  await insertDocuments(transaction, 'contacts', newContacts);
  for (const contact of newContacts) {
    run.insertedIds.add(contact.id);
    run.claimedIds.add(contact.id);
  }
  return contacts;
}

function buildResult(run: ImportRun, merges: Merge[]): ImportResult {
  const mergedIds = new Set<string>();
  for (const {survivorId, absorbedId} of merges) {
    const mergedId = [absorbedId, survivorId].find(
      id => run.insertedIds.has(id) && !mergedIds.has(id),
    );
    if (mergedId) {
      mergedIds.add(mergedId);
    }
  }
  return {
    addedCount: run.insertedIds.size - mergedIds.size,
    updatedCount: run.updatedCount,
    mergedCount: mergedIds.size,
    unchangedCount: run.completedCount - run.insertedIds.size - run.updatedCount,
    isInterrupted: run.completedCount < run.totalCount,
  };
}

/** Runs `storeContacts` for `totalCount` items, then merges the duplicates among all contacts. */
export async function runImport(
  context: ServiceContext,
  totalCount: number,
  options: ImportOptions,
  storeContacts: (run: ImportRun) => Promise<void>,
): Promise<{result: ImportResult; merges: Merge[]}> {
  assertAccountRestored(context);
  const run: ImportRun = {
    ...options,
    totalCount,
    completedCount: 0,
    updatedCount: 0,
    insertedIds: new Set(),
    claimedIds: new Set(),
  };

  function reportCheckedCount(checkedCount: number): void {
    const insertedCount = run.insertedIds.size;
    run.onProgress?.({
      phase: 'merging',
      completedCount: Math.min(checkedCount, insertedCount),
      totalCount: insertedCount,
    });
  }

  try {
    return await suspendDuplicateDetection(context, async () => {
      await storeContacts(run);
      // Of two overlapping imports, the one that ends last checks the contacts of both.
      const isCancelled = (): boolean => run.signal?.aborted || getSuspensionCount(context) > 1;
      const merges = await checkQueuedContacts(context, isCancelled, reportCheckedCount);
      return {result: buildResult(run, merges), merges};
    });
  } finally {
    // A stopped or failed import leaves contacts unchecked.
    mergeDuplicates(context).catch(error => reportError('Duplicate detection', error));
  }
}
