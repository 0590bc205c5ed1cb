import type {CompanyCollection, Playbook} from '@pitchfolio/domain';
import type {SqlValue} from '../../platform';
import type {Queryable, Transaction} from '../database';
import {IN_LIST, selectDocuments} from '../documents';

// Other members' documents share the tables of the user's own, and differ in `ownerId`.

async function selectIds(
  source: Queryable,
  collection: CompanyCollection,
  condition: string,
  parameters: SqlValue[],
): Promise<string[]> {
  const rows = await source.query<{id: string}>(
    `SELECT id FROM ${collection} WHERE ${condition}`,
    parameters,
  );
  return rows.map(row => row.id);
}

/** Returns the ids of the documents that `userId` does not own. */
export function listCachedIds(
  source: Queryable,
  collection: CompanyCollection,
  userId: string,
): Promise<string[]> {
  // Every cached contact has a company, and that term selects the partial index.
  const indexTerm = collection === 'contacts' ? 'AND companyId IS NOT NULL' : '';
  return selectIds(source, collection, `ownerId <> ? ${indexTerm}`, [userId]);
}

/** Returns the ids of the items of `playbookId` that `userId` does not own. */
export function listCachedItemIds(
  source: Queryable,
  userId: string,
  playbookId: string,
): Promise<string[]> {
  return selectIds(source, 'playbookItems', 'ownerId <> ? AND playbookId = ?', [
    userId,
    playbookId,
  ]);
}

/** Returns the ids of other members' items whose playbook has left the cache. */
export function listOrphanedCachedItemIds(source: Queryable, userId: string): Promise<string[]> {
  return selectIds(
    source,
    'playbookItems',
    'ownerId <> ? AND playbookId NOT IN (SELECT id FROM playbooks)',
    [userId],
  );
}

export function listAssignedIds(
  source: Queryable,
  collection: 'contacts' | 'lists',
  ownerIds: string[],
): Promise<string[]> {
  return selectIds(source, collection, `ownerId ${IN_LIST} AND companyId IS NOT NULL`, [
    JSON.stringify(ownerIds),
  ]);
}

export function listPublishedPlaybooks(source: Queryable, ownerId: string): Promise<Playbook[]> {
  return selectDocuments(source, 'playbooks', 'WHERE ownerId = ? AND companyId IS NOT NULL', [
    ownerId,
  ]);
}

/** Removes the local tombstones of playbooks and items whose deletion the server denied. */
export function deletePlaybookTombstones(transaction: Transaction, ids: string[]): Promise<void> {
  return transaction.write(
    'tombstones',
    `DELETE FROM tombstones
     WHERE collection IN ('playbooks', 'playbookItems') AND documentId ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
}
