import {getDisplayName, type Merge} from '@pitchfolio/domain';
import {duplicateStrings} from '../../constants/strings/duplicates';
import type {Database} from '../../database/database';
import {selectIdsWithMatches} from '../../database/repositories/contactKeys';
import {dequeueContacts, listUncheckedContactIds} from '../../database/repositories/contactQueues';
import {yieldWhenDue} from '../../utils/timeSlices';
import type {ServiceContext} from '../context';
import {checkContact} from './checkContact';
import {completeMerge} from './completeMerge';

const suspensionCounts = new WeakMap<Database, number>();

export function getSuspensionCount({database}: ServiceContext): number {
  return suspensionCounts.get(database) ?? 0;
}

/** Dequeues the next batch's contacts that match nobody, which are most, and returns the others. */
function takeNextBatch(database: Database): Promise<{batchSize: number; matchedIds: Set<string>}> {
  return database.runTransaction(async transaction => {
    const contactIds = await listUncheckedContactIds(transaction);
    if (contactIds.length === 0) {
      return {batchSize: 0, matchedIds: new Set()};
    }
    const matchedIds = await selectIdsWithMatches(transaction, contactIds);
    await dequeueContacts(
      transaction,
      'duplicateCheckQueue',
      contactIds.filter(id => !matchedIds.has(id)),
    );
    return {batchSize: contactIds.length, matchedIds};
  });
}

/** Checks queued contacts until none is left or `isCancelled`, and returns the merges that it made. */
export async function checkQueuedContacts(
  context: ServiceContext,
  isCancelled: () => boolean,
  onProgress?: (checkedCount: number) => void,
): Promise<Merge[]> {
  const merges: Merge[] = [];
  let checkedCount = 0;

  while (!isCancelled()) {
    const {batchSize, matchedIds} = await takeNextBatch(context.database);
    if (batchSize === 0) {
      break;
    }
    for (const contactId of matchedIds) {
      if (isCancelled()) {
        return merges;
      }
      const outcome = await context.database.runTransaction(transaction =>
        checkContact(context, transaction, contactId),
      );
      if (outcome) {
        merges.push(outcome.merge);
        await completeMerge(context, outcome);
      }
      await yieldWhenDue();
    }
    checkedCount += batchSize;
    onProgress?.(checkedCount);
    await yieldWhenDue();
  }
  return merges;
}

export function showMergeNotice(context: ServiceContext, merges: Merge[]): void {
  if (merges.length > 0) {
    const message =
      merges.length === 1
        ? duplicateStrings.formatMergeNotice(getDisplayName(merges[0].survivorAfter))
        : duplicateStrings.formatMergesNotice(merges.length);
    context.showNotice({tone: 'info', message});
  }
}

/** Checks the contacts that changed since the last check, and tells the user of any merge. */
export async function mergeDuplicates(context: ServiceContext): Promise<Merge[]> {
  if (!context.sync.getStatus().isRestored) {
    return [];
  }
  const merges = await checkQueuedContacts(context, () => getSuspensionCount(context) > 0);
  showMergeNotice(context, merges);
  return merges;
}

/**
 * Disables mergeDuplicates during `work`. An import checks its contacts once all are stored,
 * because two colleagues can look like duplicates until a third arrives.
 */
export async function suspendDuplicateDetection<Result>(
  context: ServiceContext,
  work: () => Promise<Result>,
): Promise<Result> {
  suspensionCounts.set(context.database, getSuspensionCount(context) + 1);
  try {
    return await work();
  } finally {
    suspensionCounts.set(context.database, getSuspensionCount(context) - 1);
  }
}
