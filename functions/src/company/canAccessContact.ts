import type {Contact, User} from '@pitchfolio/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {getMembersReference} from './references';

/** Returns whether `contact` is the user's own, or is assigned to a company that both are in. */
export async function canAccessContact(
  transaction: Transaction,
  user: Pick<User, 'id'>,
  contact: Contact,
): Promise<boolean> {
  if (contact.ownerId === user.id) {
    return true;
  }
  if (!contact.sharedWithCompany || !contact.companyId) {
    return false;
  }
  const membersReference = getMembersReference(contact.companyId);
  const members = await transaction.getAll(
    membersReference.doc(user.id),
    membersReference.doc(contact.ownerId),
  );
  return members.every(member => member.exists);
}
