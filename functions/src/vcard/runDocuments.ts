import type {User, VcardRun} from '@pitchfolio/domain';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {addSyncedAt} from '../common/documents';
import {getUserReference} from '../common/getUserReference';

// A run's progress is `vcardRun` in the user document, which phones download.

/** Creating this document starts a worker for the run. Any number of workers can share a run. */
export interface VcardTask {
  ownerId: string;
  runId: string;
}

/** What the user confirmed. It does not change during the run. */
export interface VcardRunInput extends VcardTask {
  sender: User;
  excludedContactIds: string[];
}

export function getRunInputReference(ownerId: string): DocumentReference {
  return firestore.collection('vcardRuns').doc(ownerId);
}

export function createVcardTask(transaction: Transaction, {ownerId, runId}: VcardTask): void {
  transaction.create(firestore.collection('vcardTasks').doc(), {ownerId, runId});
}

/** Returns null once the run has been replaced or its account deleted. */
export async function findRun(transaction: Transaction, task: VcardTask): Promise<VcardRun | null> {
  const run = (await transaction.get(getUserReference(task.ownerId))).get('vcardRun');
  return run?.id === task.runId ? run : null;
}

export function storeRun(
  transaction: Transaction,
  ownerId: string,
  run: Omit<VcardRun, 'updatedAt'>,
): void {
  // A run that reached nobody, as during an SMTP outage, does not count towards the 24-hour limit.
  const isLimitLifted = run.isFinished && run.undeliveredCount === run.attemptedCount;
  transaction.set(
    getUserReference(ownerId),
    addSyncedAt({
      ownerId,
      vcardRun: {...run, updatedAt: Date.now()},
      ...(isLimitLifted && {lastVcardRunAt: null}),
    }),
    {merge: true},
  );
}
