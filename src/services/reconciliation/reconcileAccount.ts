import {UNDO_PERIOD_MS} from '@pitchfolio/domain';
import {millisecondsInDay} from 'date-fns/constants';
import {
  dequeueContacts,
  listUnreconciledContactIds,
} from '../../database/repositories/contactQueues';
import {listExpiredMergeIds} from '../../database/repositories/merges';
import {deleteDocuments, WRITE_CHUNK_SIZE} from '../../database/writes';
import {yieldToEventLoop} from '../../utils/chunks';
import {updateContactSharing} from '../company/updateContactSharing';
import type {ServiceContext} from '../context';
import {mergeDuplicates} from '../duplicates/mergeDuplicates';
import {deleteOrphanedItems} from '../playbooks/deletePlaybook';
import {reconcileContacts} from './reconcileContacts';

// A phone whose clock is ahead must not delete a merge that another phone can still undo.
const CLOCK_SKEW_TOLERANCE_MS = millisecondsInDay;

async function reconcileQueuedContacts(context: ServiceContext): Promise<void> {
  const contactIds = await listUnreconciledContactIds(context.database);
  if (contactIds.length > 0) {
    await reconcileContacts(context, contactIds);
    await context.database.runTransaction(transaction =>
      dequeueContacts(transaction, 'reconciliationQueue', contactIds),
    );
    await yieldToEventLoop();
    await reconcileQueuedContacts(context);
  }
}

async function deleteExpiredMerges(context: ServiceContext): Promise<void> {
  const maxTime = context.adapters.clock.getTime() - UNDO_PERIOD_MS - CLOCK_SKEW_TOLERANCE_MS;
  const mergeIds = await listExpiredMergeIds(context.database, maxTime, WRITE_CHUNK_SIZE);
  if (mergeIds.length > 0) {
    await context.database.runTransaction(transaction =>
      deleteDocuments(transaction, 'merges', mergeIds),
    );
    await yieldToEventLoop();
    await deleteExpiredMerges(context);
  }
}

/** Runs after each complete download, and resolves what phones have done concurrently. */
export async function reconcileAccount(context: ServiceContext): Promise<void> {
  await reconcileQueuedContacts(context);
  await updateContactSharing(context);
  await mergeDuplicates(context);
  await deleteExpiredMerges(context);
  await deleteOrphanedItems(context);
}
