import type {Contact} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../../database/database';
import {listMergeTree} from '../../database/repositories/mergeTrees';
import {updateDocuments} from '../../database/writes';
import {uniteIds} from './idSets';

// Keeps an undo within one upload batch. The root's mark alone keeps the two trees apart.
const MAX_MARKED_CONTACT_COUNT = 50;

/** True when the user has kept the two apart. Either of them can hold that decision. */
export function isMarkedDistinct(firstContact: Contact, secondContact: Contact): boolean {
  return (
    firstContact.distinctFromIds.includes(secondContact.id) ||
    secondContact.distinctFromIds.includes(firstContact.id)
  );
}

async function listMembers(source: Queryable, contact: Contact): Promise<Contact[]> {
  return contact.mergedFrom.length > 0 ? listMergeTree(source, contact.id) : [contact];
}

/** Also covers the contacts that the two have absorbed, so a third contact cannot join a pair. */
export async function isKeptSeparate(
  source: Queryable,
  firstContact: Contact,
  secondContact: Contact,
): Promise<boolean> {
  const firstMembers = await listMembers(source, firstContact);
  const secondMembers = await listMembers(source, secondContact);
  return firstMembers.some(first => secondMembers.some(second => isMarkedDistinct(first, second)));
}

/** Marks the members of one merge tree as distinct from those of another, so that later undos keep them apart. */
export async function markTreesDistinct(
  transaction: Transaction,
  rootId: string,
  otherRootId: string,
): Promise<void> {
  const members = (await listMergeTree(transaction, rootId)).slice(0, MAX_MARKED_CONTACT_COUNT);
  const otherIds = (await listMergeTree(transaction, otherRootId)).map(contact => contact.id);
  await updateDocuments(
    transaction,
    'contacts',
    members.map(member => ({
      document: member,
      changes: {distinctFromIds: uniteIds(member.distinctFromIds, otherIds)},
    })),
  );
}
