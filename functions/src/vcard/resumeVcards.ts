import {onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {authenticateCaller} from '../common/requests';
import {createVcardTask} from './runDocuments';

/** Starts another worker for the caller's unfinished run. It never starts a new run. */
export const resumeVcards = onCall(async (request): Promise<void> => {
  const {id: ownerId, vcardRun} = await authenticateCaller(request);
  if (vcardRun && !vcardRun.isFinished) {
    await firestore.runTransaction(async transaction =>
      createVcardTask(transaction, {ownerId, runId: vcardRun.id}),
    );
  }
});
