import {compareSurvivorOrder, type Contact} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {findDocument, findDocuments, selectDocuments} from '../documents';
import {listContactIdsWithAbsorbed} from './contactDependents';

// `mergedIntoId` links contacts into trees. The root of a tree is its one visible contact.

/** Returns the contact with `contactId` and all that it has absorbed, oldest first. */
export async function listMergeTree(source: Queryable, contactId: string): Promise<Contact[]> {
  const ids = await listContactIdsWithAbsorbed(source, [contactId]);
  return (await findDocuments(source, 'contacts', ids)).sort(compareSurvivorOrder);
}

/** Returns the contact with `contactId`, then each survivor above it that is on this phone. */
export async function listMergePath(source: Queryable, contactId: string): Promise<Contact[]> {
  const path: Contact[] = [];
  const visitedIds = new Set<string>();
  let nextId: string | null = contactId;
  while (nextId && !visitedIds.has(nextId)) {
    visitedIds.add(nextId);
    const contact: Contact | null = await findDocument(source, 'contacts', nextId);
    if (!contact) {
      break;
    }
    path.push(contact);
    nextId = contact.mergedIntoId;
  }
  return path;
}

export function listDirectlyAbsorbedContacts(
  source: Queryable,
  survivorId: string,
): Promise<Contact[]> {
  return selectDocuments(source, 'contacts', 'WHERE mergedIntoId = ? ORDER BY id', [survivorId]);
}
