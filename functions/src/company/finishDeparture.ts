import {onDocumentCreated} from 'firebase-functions/firestore';
import {advanceDeparture} from './withdrawal';

/** Withdraws a former member's remaining documents. After a crash or a timeout, a retry resumes. */
export const finishDeparture = onDocumentCreated(
  {document: 'companyDepartures/{userId}', retry: true, timeoutSeconds: 540},
  async (event): Promise<void> => {
    let isComplete = false;
    while (!isComplete) {
      isComplete = await advanceDeparture(event.params.userId);
    }
  },
);
