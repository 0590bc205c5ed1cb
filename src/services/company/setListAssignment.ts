import {InputError} from '@pitchfolio/domain';
import {assignmentStrings} from '../../constants/strings/company';
import {getDocument} from '../../database/documents';
import {updateDocuments} from '../../database/writes';
import type {ServiceContext} from '../context';
import {buildSharingFields, runAssignmentTransaction} from './assignment';
import {updateContactSharing} from './updateContactSharing';

/** Assigns or withdraws a list, and with it the user's own contacts in that list. */
export async function setListAssignment(
  context: ServiceContext,
  listId: string,
  isAssigned: boolean,
  onProgress?: (updatedContactCount: number) => void,
): Promise<void> {
  await runAssignmentTransaction(context, async (transaction, user) => {
    const list = await getDocument(transaction, 'lists', listId);
    if (list.ownerId !== user.id) {
      throw new InputError(assignmentStrings.notListOwner);
    }
    await updateDocuments(transaction, 'lists', [
      {document: list, changes: buildSharingFields(user, isAssigned)},
    ]);
  });
  await updateContactSharing(context, onProgress);
}
