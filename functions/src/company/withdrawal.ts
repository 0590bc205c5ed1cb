import {type DocumentSnapshot, FieldValue, type Transaction} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {addSyncedAt} from '../common/documents';
import {getCompanyReference, getDepartureReference} from './references';

const CONTACT_PAGE_SIZE = 400;
const LIST_PAGE_SIZE = 50;
const UNASSIGNED_FIELDS = {sharedWithCompany: false, companyId: null};

/** Withdraws one page of the documents of `ownerId`, and returns whether it was the last. */
async function withdrawPage(
  transaction: Transaction,
  companyId: string,
  ownerId: string,
): Promise<boolean> {
  async function readPage(
    collection: string,
    limit: number,
  ): Promise<{documents: DocumentSnapshot[]; isLast: boolean}> {
    // The rules already deny new assignments, so only the results need a lock, not the query.
    const page = await firestore
      .collection(collection)
      .where('ownerId', '==', ownerId)
      .where('companyId', '==', companyId)
      .select()
      .limit(limit)
      .get();
    const references = page.docs.map(document => document.ref);
    const documents = page.empty
      ? []
      : await transaction.getAll(...references, {fieldMask: ['companyId']});
    return {
      documents: documents.filter(document => document.get('companyId') === companyId),
      isLast: page.size < limit,
    };
  }

  const contacts = await readPage('contacts', CONTACT_PAGE_SIZE);
  const lists = await readPage('lists', LIST_PAGE_SIZE);
  for (const contact of contacts.documents) {
    transaction.update(contact.ref, addSyncedAt({...UNASSIGNED_FIELDS, isDirectlyAssigned: false}));
  }
  for (const list of lists.documents) {
    transaction.update(list.ref, addSyncedAt(UNASSIGNED_FIELDS));
  }
  return contacts.isLast && lists.isLast;
}

/** Withdraws the next page of a former member's documents, and returns whether none is left. */
export function advanceDeparture(userId: string): Promise<boolean> {
  return firestore.runTransaction(async transaction => {
    // An event can be delivered again after the user has rejoined and assigned other documents.
    const departure = await transaction.get(getDepartureReference(userId));
    if (!departure.exists) {
      return true;
    }
    const company = await transaction.get(getCompanyReference(departure.get('companyId')));
    if (!(await withdrawPage(transaction, company.id, userId))) {
      return false;
    }
    transaction.delete(departure.ref);
    if (company.exists) {
      transaction.update(company.ref, {departingMemberIds: FieldValue.arrayRemove(userId)});
    }
    return true;
  });
}
