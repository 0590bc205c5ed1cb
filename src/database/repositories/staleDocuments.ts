import type {CollectionName} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';
import {IN_LIST, selectCount} from '../documents';

export interface DocumentAddress {
  collection: CollectionName;
  documentId: string;
}

export function markDocumentsStale(
  transaction: Transaction,
  addresses: DocumentAddress[],
  {isUnreadable}: {isUnreadable: boolean},
): Promise<void> {
  return transaction.write(
    'staleDocuments',
    `INSERT OR REPLACE INTO staleDocuments (collection, documentId, isUnreadable)
     SELECT value ->> 0, value ->> 1, ? FROM json_each(?)`,
    [
      Number(isUnreadable),
      JSON.stringify(addresses.map(address => [address.collection, address.documentId])),
    ],
  );
}

export function unmarkStaleDocuments(
  transaction: Transaction,
  collection: CollectionName,
  ids: string[],
): Promise<void> {
  return transaction.write(
    'staleDocuments',
    `DELETE FROM staleDocuments WHERE collection = ? AND documentId ${IN_LIST}`,
    [collection, JSON.stringify(ids)],
  );
}

/** Has the unreadable documents fetched once more, since an updated app may read them. */
export function resetUnreadableDocuments(transaction: Transaction): Promise<void> {
  return transaction.write('staleDocuments', 'UPDATE staleDocuments SET isUnreadable = 0');
}

export function listDocumentsToRefetch(source: Queryable): Promise<DocumentAddress[]> {
  return source.query('SELECT collection, documentId FROM staleDocuments WHERE NOT isUnreadable');
}

export function countUnreadableDocuments(source: Queryable): Promise<number> {
  return selectCount(source, 'SELECT count(*) FROM staleDocuments WHERE isUnreadable');
}
