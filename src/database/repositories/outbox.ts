import type {
  CollectionName,
  DocumentFields,
  DocumentPatch,
  DocumentWrite,
} from '@pitchfolio/domain';
import type {SqlValue} from '../../platform';
import type {Queryable, Transaction} from '../database';
import {IN_LIST, selectCount} from '../documents';

export type OutboxEntry = DocumentWrite & {
  sequence: number;
  transactionId: string;
  collection: CollectionName;
  discardNotice: string | null;
  payloadLength: number;
};

async function selectEntries(
  source: Queryable,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<OutboxEntry[]> {
  const rows = await source.query<Omit<OutboxEntry, 'payload'> & {payload: string}>(
    `SELECT sequence, transactionId, collection, documentId, operation, discardNotice, payload
     FROM outbox ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    payload: JSON.parse(row.payload),
    payloadLength: row.payload.length,
  }));
}

export async function insertOutboxEntries(
  transaction: Transaction,
  collection: CollectionName,
  writes: DocumentWrite[],
): Promise<void> {
  if (writes.length === 0) {
    return;
  }
  await transaction.write(
    'outbox',
    `INSERT INTO outbox (transactionId, discardNotice, collection, documentId, operation, payload)
     SELECT ?, ?, ?, value ->> 'documentId', value ->> 'operation', value -> 'payload'
     FROM json_each(?)`,
    [transaction.id, transaction.discardNotice ?? null, collection, JSON.stringify(writes)],
  );
}

export function listPendingEntries(source: Queryable, limit: number): Promise<OutboxEntry[]> {
  return selectEntries(source, 'WHERE NOT isDenied ORDER BY sequence LIMIT ?', [limit]);
}

export function listDeniedEntries(source: Queryable): Promise<OutboxEntry[]> {
  return selectEntries(source, 'WHERE isDenied ORDER BY sequence');
}

/** Returns the pending and denied entries of the documents with `ids`, oldest first. */
export function listEntriesOfDocuments(
  source: Queryable,
  collection: CollectionName,
  ids: string[],
): Promise<OutboxEntry[]> {
  return selectEntries(source, `WHERE collection = ? AND documentId ${IN_LIST} ORDER BY sequence`, [
    collection,
    JSON.stringify(ids),
  ]);
}

export async function countOutboxEntries(
  source: Queryable,
): Promise<{pendingCount: number; deniedCount: number}> {
  const [{totalCount, deniedCount}] = await source.query<{totalCount: number; deniedCount: number}>(
    `SELECT (SELECT count(*) FROM outbox) AS totalCount,
            (SELECT count(*) FROM outbox WHERE isDenied) AS deniedCount`,
  );
  return {pendingCount: totalCount - deniedCount, deniedCount};
}

function serializeSequences(entries: OutboxEntry[]): string {
  return JSON.stringify(entries.map(entry => entry.sequence));
}

export function countRemainingEntries(source: Queryable, entries: OutboxEntry[]): Promise<number> {
  return selectCount(source, `SELECT count(*) FROM outbox WHERE sequence ${IN_LIST}`, [
    serializeSequences(entries),
  ]);
}

export function markEntriesDenied(transaction: Transaction, entries: OutboxEntry[]): Promise<void> {
  return transaction.write('outbox', `UPDATE outbox SET isDenied = 1 WHERE sequence ${IN_LIST}`, [
    serializeSequences(entries),
  ]);
}

export function replaceEntryPayload(
  transaction: Transaction,
  sequence: number,
  payload: DocumentFields | DocumentPatch,
): Promise<void> {
  return transaction.write('outbox', 'UPDATE outbox SET payload = ? WHERE sequence = ?', [
    JSON.stringify(payload),
    sequence,
  ]);
}

/** Makes every entry pending under a new sequence number, in the same order. */
export async function requeueOutboxEntries(transaction: Transaction): Promise<void> {
  const [{lastSequence}] = await transaction.query<{lastSequence: number | null}>(
    'SELECT max(sequence) AS lastSequence FROM outbox',
  );
  const columns = 'transactionId, discardNotice, collection, documentId, operation, payload';
  await transaction.write(
    'outbox',
    `INSERT INTO outbox (${columns}) SELECT ${columns} FROM outbox ORDER BY sequence`,
  );
  await transaction.write('outbox', 'DELETE FROM outbox WHERE sequence <= ?', [lastSequence]);
}

export function deleteOutboxEntries(
  transaction: Transaction,
  entries: OutboxEntry[],
): Promise<void> {
  return transaction.write('outbox', `DELETE FROM outbox WHERE sequence ${IN_LIST}`, [
    serializeSequences(entries),
  ]);
}

export function deleteOutboxEntriesOfDocuments(
  transaction: Transaction,
  collection: CollectionName,
  ids: string[],
): Promise<void> {
  return transaction.write(
    'outbox',
    `DELETE FROM outbox WHERE collection = ? AND documentId ${IN_LIST}`,
    [collection, JSON.stringify(ids)],
  );
}
