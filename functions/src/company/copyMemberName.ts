import {onDocumentUpdated} from 'firebase-functions/firestore';
import {firestore} from '../common/admin';
import {getUserReference} from '../common/getUserReference';
import {getMembersReference} from './references';

/** Copies a changed profile name to the member document, which the rest of the company reads. */
export const copyMemberName = onDocumentUpdated(
  {document: 'users/{userId}', retry: true},
  async ({data: change, params: {userId}}): Promise<void> => {
    if (!change?.after.get('companyId') || change.after.get('name') === change.before.get('name')) {
      return;
    }
    const memberReference = getMembersReference(change.after.get('companyId')).doc(userId);
    // Events arrive in any order, so the name is read again.
    await firestore.runTransaction(async transaction => {
      const [user, member] = await transaction.getAll(getUserReference(userId), memberReference);
      if (member.exists) {
        transaction.update(memberReference, {name: user.get('name') ?? ''});
      }
    });
  },
);
