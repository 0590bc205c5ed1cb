import {type CollectionName, CONTACT_RECORD_COLLECTIONS, type List} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {IN_LIST, selectDocuments} from '../documents';

export interface DocumentKey {
  collection: CollectionName;
  id: string;
}

/** Returns `contactIds`, then the ids of the contacts that they absorbed, nearest first. */
export async function listContactIdsWithAbsorbed(
  source: Queryable,
  contactIds: string[],
): Promise<string[]> {
  const rows = await source.query<{id: string}>(
    `WITH RECURSIVE mergeTree (id) AS (
       SELECT value FROM json_each(?)
       UNION
       SELECT contacts.id FROM mergeTree JOIN contacts ON contacts.mergedIntoId = mergeTree.id
     )
     SELECT id FROM mergeTree`,
    [JSON.stringify(contactIds)],
  );
  return rows.map(row => row.id);
}

/** Returns up to `limit` documents that belong to `contactIds`. Shares precede the history that leads to them. */
export function listDependentDocuments(
  source: Queryable,
  contactIds: string[],
  limit: number,
): Promise<DocumentKey[]> {
  const selections = [
    `SELECT 'shares' AS collection, id FROM shares WHERE contactId IN targets
       OR id IN (SELECT refId FROM history WHERE contactId IN targets AND +type = 'share')`,
    ...CONTACT_RECORD_COLLECTIONS.map(
      name => `SELECT '${name}', id FROM ${name} WHERE contactId IN targets`,
    ),
    "SELECT 'merges', id FROM merges WHERE survivorId IN targets OR absorbedId IN targets",
  ];
  return source.query(
    `WITH targets AS (SELECT value FROM json_each(?)) ${selections.join(' UNION ALL ')} LIMIT ?`,
    [JSON.stringify(contactIds), limit],
  );
}

/** Returns up to `limit` lists of `ownerId` that have any of `contactIds` as a member. */
export function listDependentLists(
  source: Queryable,
  ownerId: string,
  contactIds: string[],
  limit: number,
): Promise<List[]> {
  return selectDocuments(
    source,
    'lists',
    `WHERE ownerId = ? AND id IN (SELECT listId FROM listMembers WHERE contactId ${IN_LIST}) LIMIT ?`,
    [ownerId, JSON.stringify(contactIds), limit],
  );
}
