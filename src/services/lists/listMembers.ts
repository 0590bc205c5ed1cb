import {InputError, MAX_LIST_MEMBER_COUNT} from '@pitchfolio/domain';
import {listStrings} from '../../constants/strings/lists';
import {findDocuments, getDocument} from '../../database/documents';
import {listContactIdsWithAbsorbed} from '../../database/repositories/contactDependents';
import {getSurvivingContact} from '../../database/repositories/contacts';
import {updateDocuments} from '../../database/writes';
import {updateContactSharing} from '../company/updateContactSharing';
import type {ServiceContext} from '../context';

/** Adds the user's own contacts with `contactIds`. An assigned list also assigns them. */
export async function addListMembers(
  context: ServiceContext,
  listId: string,
  contactIds: string[],
): Promise<void> {
  await context.database.runTransaction(async transaction => {
    const list = await getDocument(transaction, 'lists', listId);
    const memberIds = new Set(list.memberIds);
    for (const contact of await findDocuments(transaction, 'contacts', contactIds)) {
      if (contact.ownerId !== context.userId) {
        throw new InputError(listStrings.ownContactsOnly);
      }
      const survivor = contact.mergedIntoId
        ? await getSurvivingContact(transaction, contact.id)
        : contact;
      memberIds.add(survivor.id);
    }
    if (memberIds.size > MAX_LIST_MEMBER_COUNT) {
      throw new InputError(listStrings.memberLimit);
    }
    await updateDocuments(transaction, 'lists', [
      {document: list, changes: {memberIds: [...memberIds]}},
    ]);
  });
  await updateContactSharing(context);
}

export async function removeListMembers(
  context: ServiceContext,
  listId: string,
  contactIds: string[],
): Promise<void> {
  await context.database.runTransaction(async transaction => {
    // An absorbed contact that stayed a member would bring its survivor back into the list.
    const removedIds = new Set(await listContactIdsWithAbsorbed(transaction, contactIds));
    const list = await getDocument(transaction, 'lists', listId);
    const memberIds = list.memberIds.filter(id => !removedIds.has(id));
    await updateDocuments(transaction, 'lists', [{document: list, changes: {memberIds}}]);
  });
  await updateContactSharing(context);
}
