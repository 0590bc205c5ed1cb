import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {firestore} from '../common/admin';
import {getCompanyReference, getDepartureReference} from './references';
import {readAssignedPage, withdrawAssignedPage} from './withdrawal';

/** Withdraws one page of the documents of `userId`, and returns whether the departure is complete. */
async function advanceDeparture(transaction: Transaction, userId: string): Promise<boolean> {
  // An event can be delivered again after the user has rejoined and assigned other documents.
  const departure = await transaction.get(getDepartureReference(userId));
  if (!departure.exists) {
    return true;
  }
  const company = await transaction.get(getCompanyReference(departure.get('companyId')));
  const assignedPage = await readAssignedPage(transaction, company.id, userId);

  withdrawAssignedPage(transaction, assignedPage);
  if (!assignedPage.isLast) {
    return false;
  }
  transaction.delete(departure.ref);
  if (company.exists) {
    transaction.update(company.ref, {departingMemberIds: FieldValue.arrayRemove(userId)});
  }
  return true;
}

/** Withdraws a former member's remaining documents. After a crash or a timeout, a retry resumes. */
export const finishDeparture = onDocumentCreated(
  {document: 'companyDepartures/{userId}', retry: true, timeoutSeconds: 540},
  async (event): Promise<void> => {
    let isComplete = false;
    while (!isComplete) {
      isComplete = await firestore.runTransaction(transaction =>
        advanceDeparture(transaction, event.params.userId),
      );
    }
  },
);
