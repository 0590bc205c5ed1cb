import type {VcardRecipient} from '@pitchfolio/domain';
import {firestore} from '../common/admin';
import {createBounceToken} from '../mail';
import {readRecipientPage, type RecipientFilter} from './recipients';
import {findRun, getRunInputReference, storeRun, type VcardTask} from './runDocuments';

export interface ClaimedRecipient extends VcardRecipient {
  bounceToken: string;
}

/**
 * Moves the run's cursor past the next page of contacts and returns its recipients, or returns null
 * when the run is over. The cursor commits before any email is sent, so no worker can receive a
 * contact twice. The recipients of a worker that crashes are reported as failed.
 */
export async function claimRecipients(
  task: VcardTask,
  filter: RecipientFilter,
): Promise<ClaimedRecipient[] | null> {
  const previousRun = await firestore.runTransaction(transaction => findRun(transaction, task), {
    readOnly: true,
  });
  if (!previousRun || previousRun.isFinished) {
    return null;
  }
  const page = await readRecipientPage(filter, previousRun.lastContactId);

  return firestore.runTransaction(async transaction => {
    const run = await findRun(transaction, task);
    if (!run || run.isFinished) {
      return null;
    }
    const isClaimedByOtherWorker = run.lastContactId !== previousRun.lastContactId;
    if (isClaimedByOtherWorker) {
      return [];
    }
    if (page.lastContactId === null) {
      storeRun(transaction, task.ownerId, {...run, isFinished: true});
      transaction.delete(getRunInputReference(task.ownerId));
      return null;
    }

    storeRun(transaction, task.ownerId, {
      ...run,
      lastContactId: page.lastContactId,
      attemptedCount: run.attemptedCount + page.recipients.length,
      skippedCount: run.skippedCount + page.skippedCount,
    });
    return page.recipients.map(recipient => ({
      ...recipient,
      bounceToken: createBounceToken(transaction, {
        ownerId: task.ownerId,
        address: recipient.address,
      }),
    }));
  });
}
