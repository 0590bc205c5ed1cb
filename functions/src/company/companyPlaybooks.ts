import type {QueryDocumentSnapshot, Transaction} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {buildRefusal} from '../common/buildRefusal';
import {addSyncedAt} from '../common/documents';
import {getMembersReference} from './references';

// Both exported functions write, so they must follow every other read of their transaction.

async function listCompanyPlaybooks(
  transaction: Transaction,
  companyId: string,
  ownerId: string,
): Promise<QueryDocumentSnapshot[]> {
  const playbooks = await transaction.get(
    firestore
      .collection('playbooks')
      .where('ownerId', '==', ownerId)
      .where('companyId', '==', companyId)
      .select(),
  );
  return playbooks.docs;
}

/** Passes the company playbooks of `adminId` to another admin, or throws `lastAdmin`. */
export async function transferCompanyPlaybooks(
  transaction: Transaction,
  companyId: string,
  adminId: string,
): Promise<void> {
  const admins = await transaction.get(
    getMembersReference(companyId).where('role', '==', 'admin').limit(2),
  );
  const successor = admins.docs.find(admin => admin.id !== adminId);
  if (!successor) {
    throw buildRefusal('lastAdmin', `User ${adminId} is the only admin of company ${companyId}`);
  }

  const playbooks = await listCompanyPlaybooks(transaction, companyId, adminId);
  const itemsByPlaybook = await Promise.all(
    playbooks.map(playbook =>
      transaction.get(
        firestore.collection('playbookItems').where('playbookId', '==', playbook.id).select(),
      ),
    ),
  );
  for (const document of [...playbooks, ...itemsByPlaybook.flatMap(items => items.docs)]) {
    transaction.update(document.ref, addSyncedAt({ownerId: successor.id}));
  }
}

/** Turns the company playbooks of `adminId` into personal ones. */
export async function unpublishCompanyPlaybooks(
  transaction: Transaction,
  companyId: string,
  adminId: string,
): Promise<void> {
  for (const playbook of await listCompanyPlaybooks(transaction, companyId, adminId)) {
    transaction.update(playbook.ref, addSyncedAt({companyId: null, audience: 'personal'}));
  }
}
