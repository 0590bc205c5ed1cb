import {
  getMissingProfileFields,
  getNextVcardRunTime,
  sendVcardsRequestSchema,
} from '@pitchfolio/domain';
import {HttpsError, onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {buildRefusal} from '../common/buildRefusal';
import {getUserReference} from '../common/getUserReference';
import {authenticateCaller, parseRequest} from '../common/requests';
import {assertConfirmedSender} from '../mail';
import {buildContactsQuery} from './recipients';
import {createVcardTask, getRunInputReference, storeRun, type VcardRunInput} from './runDocuments';

/** Starts the caller's vCard run. `processVcardTask` sends the emails. */
export const sendVcards = onCall(async (request): Promise<void> => {
  const sender = await authenticateCaller(request);
  const {runId, excludedContactIds} = parseRequest(sendVcardsRequestSchema, request);
  await assertConfirmedSender(sender);

  const input: VcardRunInput = {ownerId: sender.id, runId, sender, excludedContactIds};
  const missingFields = getMissingProfileFields(sender);
  const contactCount = (await buildContactsQuery(sender.id).count().get()).data().count;

  await firestore.runTransaction(async transaction => {
    const userReference = getUserReference(sender.id);
    const {
      deletedAt,
      vcardRun,
      lastVcardRunAt = null,
    } = (await transaction.get(userReference)).data() ?? {};
    if (deletedAt) {
      throw new HttpsError('unauthenticated', `User ${sender.id} has been deleted`);
    }
    if (vcardRun?.id === runId) {
      return;
    }
    if (missingFields.length > 0) {
      throw buildRefusal('profileIncomplete', `The profile lacks ${missingFields.join(', ')}`);
    }
    const nextRunAt = getNextVcardRunTime({lastVcardRunAt}, Date.now());
    if (nextRunAt !== null) {
      throw buildRefusal(
        'vcardRunTooSoon',
        `The next run is allowed at ${new Date(nextRunAt).toISOString()}`,
      );
    }

    transaction.set(getRunInputReference(sender.id), input);
    transaction.update(userReference, {lastVcardRunAt: Date.now()});
    storeRun(transaction, sender.id, {
      id: runId,
      contactCount,
      attemptedCount: 0,
      skippedCount: 0,
      sentCount: 0,
      undeliveredCount: 0,
      lastContactId: null,
      isFinished: false,
    });
    createVcardTask(transaction, input);
  });
});
