import type {Contact} from '@pitchfolio/domain';
import type {Queryable} from '../../database/database';
import {listMergeTree} from '../../database/repositories/mergeTrees';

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
