import type {CollectionName} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';
import {IN_LIST} from '../documents';

export function insertTombstones(
  transaction: Transaction,
  collection: CollectionName,
  ids: string[],
): Promise<void> {
  return transaction.write(
    'tombstones',
    'INSERT OR IGNORE INTO tombstones (collection, documentId) SELECT ?, value FROM json_each(?)',
    [collection, JSON.stringify(ids)],
  );
}

/** Returns those of `ids` that were deleted, on this phone or another. */
export async function findDeletedIds(
  source: Queryable,
  collection: CollectionName,
  ids: string[],
): Promise<Set<string>> {
  const rows = await source.query<{documentId: string}>(
    `SELECT documentId FROM tombstones WHERE collection = ? AND documentId ${IN_LIST}`,
    [collection, JSON.stringify(ids)],
  );
  return new Set(rows.map(row => row.documentId));
}
