import type {Queryable, Transaction} from '../database';
import {IN_LIST} from '../documents';

const QUEUE_BATCH_SIZE = 500;

async function selectQueueBatch(source: Queryable, clauses: string): Promise<string[]> {
  const rows = await source.query<{contactId: string}>(
    `SELECT contactId ${clauses} LIMIT ${QUEUE_BATCH_SIZE}`,
  );
  return rows.map(row => row.contactId);
}

export function listUnreconciledContactIds(source: Queryable): Promise<string[]> {
  return selectQueueBatch(source, 'FROM reconciliationQueue');
}

/** Leaves out the contacts of a download that has not been reconciled yet. */
export function listUncheckedContactIds(source: Queryable): Promise<string[]> {
  return selectQueueBatch(
    source,
    'FROM duplicateCheckQueue WHERE contactId NOT IN reconciliationQueue',
  );
}

export function dequeueContacts(
  transaction: Transaction,
  queue: 'duplicateCheckQueue' | 'reconciliationQueue',
  contactIds: string[],
): Promise<void> {
  return transaction.write(queue, `DELETE FROM ${queue} WHERE contactId ${IN_LIST}`, [
    JSON.stringify(contactIds),
  ]);
}
