import type {Transaction} from '../database';

export function enqueueReconciliation(
  transaction: Transaction,
  contactIds: string[],
): Promise<void> {
  return transaction.write(
    'reconciliationQueue',
    'INSERT OR IGNORE INTO reconciliationQueue (contactId) SELECT value FROM json_each(?)',
    [JSON.stringify(contactIds)],
  );
}
