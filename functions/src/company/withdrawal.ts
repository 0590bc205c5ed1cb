import type {QueryDocumentSnapshot, Transaction} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {addSyncedAt} from '../common/documents';

const CONTACT_PAGE_SIZE = 400;
const LIST_PAGE_SIZE = 50;
const UNASSIGNED_FIELDS = {sharedWithCompany: false, companyId: null};

/** As many of an owner's assigned documents as one transaction withdraws. */
interface AssignedPage {
  contacts: QueryDocumentSnapshot[];
  lists: QueryDocumentSnapshot[];
  isLast: boolean;
}

export async function readAssignedPage(
  transaction: Transaction,
  companyId: string,
  ownerId: string,
): Promise<AssignedPage> {
  async function listAssignedDocuments(
    collection: string,
    limit: number,
  ): Promise<QueryDocumentSnapshot[]> {
    const page = await transaction.get(
      firestore
        .collection(collection)
        .where('ownerId', '==', ownerId)
        .where('companyId', '==', companyId)
        .select()
        .limit(limit),
    );
    return page.docs;
  }

  const contacts = await listAssignedDocuments('contacts', CONTACT_PAGE_SIZE);
  const lists = await listAssignedDocuments('lists', LIST_PAGE_SIZE);
  return {
    contacts,
    lists,
    isLast: contacts.length < CONTACT_PAGE_SIZE && lists.length < LIST_PAGE_SIZE,
  };
}

export function withdrawAssignedPage(transaction: Transaction, page: AssignedPage): void {
  for (const contact of page.contacts) {
    transaction.update(contact.ref, addSyncedAt({...UNASSIGNED_FIELDS, isDirectlyAssigned: false}));
  }
  for (const list of page.lists) {
    transaction.update(list.ref, addSyncedAt(UNASSIGNED_FIELDS));
  }
}
