import type {Transaction} from '../../database/database';
import {findDocuments} from '../../database/documents';
import {
  type DocumentKey,
  listContactIdsWithAbsorbed,
  listDependentDocuments,
  listDependentLists,
} from '../../database/repositories/contactDependents';
import {deleteDocuments, updateDocuments, WRITE_CHUNK_SIZE} from '../../database/writes';
import {yieldToEventLoop} from '../../utils/chunks';
import type {ServiceContext} from '../context';
import {getOwnContact} from './getOwnContact';

/** Removes `contactIds` from one chunk of the user's lists, and returns the number of lists changed. */
async function removeListMemberships(
  context: ServiceContext,
  transaction: Transaction,
  contactIds: string[],
): Promise<number> {
  const removedIds = new Set(contactIds);
  const lists = await listDependentLists(transaction, context.userId, contactIds, WRITE_CHUNK_SIZE);
  await updateDocuments(
    transaction,
    'lists',
    lists.map(list => ({
      document: list,
      changes: {memberIds: list.memberIds.filter(id => !removedIds.has(id))},
    })),
  );
  return lists.length;
}

/** Makes up to WRITE_CHUNK_SIZE of the deletion's remaining writes, and returns their number. */
async function deleteNextChunk(
  context: ServiceContext,
  transaction: Transaction,
  rootIds: string[],
): Promise<number> {
  const contactIds = await listContactIdsWithAbsorbed(transaction, rootIds);
  const listCount = await removeListMemberships(context, transaction, contactIds);
  const limit = WRITE_CHUNK_SIZE - listCount;

  const contacts = await findDocuments(transaction, 'contacts', contactIds);
  const ownIds = new Set(
    contacts.filter(contact => contact.ownerId === context.userId).map(contact => contact.id),
  );
  // Survivors go last, so an interrupted deletion leaves no unreachable record and can be repeated.
  const contactKeys = contactIds
    .filter(id => ownIds.has(id))
    .reverse()
    .map((id): DocumentKey => ({collection: 'contacts', id}));
  const recordKeys = await listDependentDocuments(transaction, contactIds, limit);
  const keys = [...recordKeys, ...contactKeys].slice(0, limit);

  for (const collection of new Set(keys.map(key => key.collection))) {
    const ids = keys.filter(key => key.collection === collection).map(key => key.id);
    await deleteDocuments(transaction, collection, ids);
  }
  return listCount + keys.length;
}

/**
 * Deletes whatever remains of `contactIds`: their records, shares, merge snapshots and list
 * membership, the contacts that they absorbed, and the contacts themselves.
 */
export async function deleteContactRecords(
  context: ServiceContext,
  contactIds: string[],
): Promise<void> {
  const commitChunk = (): Promise<number> =>
    context.database.runTransaction(transaction =>
      deleteNextChunk(context, transaction, contactIds),
    );
  while ((await commitChunk()) === WRITE_CHUNK_SIZE) {
    await yieldToEventLoop();
  }
}

export async function deleteContact(context: ServiceContext, contactId: string): Promise<void> {
  const contact = await getOwnContact(context, context.database, contactId);
  await deleteContactRecords(context, [contact.id]);
}
