import type {CollectionName, DetailCounts} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {selectCount} from '../documents';
import {buildContactListSource, type ContactListScope} from './contactLists';

const DOCUMENT_PAGE_SIZE = 500;

/** Counts the contacts in `scope` that belong to the user rather than to another member. */
export function countOwnContacts(source: Queryable, scope: ContactListScope): Promise<number> {
  const {from, where, parameters} = buildContactListSource(scope);
  return selectCount(
    source,
    `SELECT count(*) FROM ${from} WHERE (${where}) AND contactIndex.ownerId = ?`,
    [...parameters, scope.userId],
  );
}

export async function getMaxDetailCounts(
  source: Queryable,
  scope: ContactListScope,
): Promise<DetailCounts> {
  const {from, where, parameters} = buildContactListSource(scope);
  const [counts] = await source.query<DetailCounts>(
    `SELECT ifnull(max(json_array_length(contacts.document, '$.phones')), 0) AS phoneCount,
       ifnull(max(json_array_length(contacts.document, '$.emails')), 0) AS emailCount
     FROM ${from} CROSS JOIN contacts ON contacts.id = contactIndex.contactId
     WHERE (${where}) AND contactIndex.ownerId = ?`,
    [...parameters, scope.userId],
  );
  return counts;
}

export function countOwnDocuments(
  source: Queryable,
  collection: CollectionName,
  ownerId: string,
): Promise<number> {
  return selectCount(
    source,
    `SELECT count(*) FROM ${collection} WHERE document ->> 'ownerId' = ?`,
    [ownerId],
  );
}

/** Returns, as JSON text, the next documents of `ownerId` whose id is greater than `lastId`. */
export function readOwnDocumentPage(
  source: Queryable,
  collection: CollectionName,
  ownerId: string,
  lastId: string,
): Promise<{id: string; document: string}[]> {
  return source.query(
    `SELECT id, document FROM ${collection} WHERE id > ? AND document ->> 'ownerId' = ?
     ORDER BY id LIMIT ${DOCUMENT_PAGE_SIZE}`,
    [lastId, ownerId],
  );
}
