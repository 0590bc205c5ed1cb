import type {Queryable, Transaction} from '../database';

// JSON values that belong to this install and account, and never sync.

export async function findDeviceState<Value>(
  source: Queryable,
  key: string,
): Promise<Value | null> {
  const [row] = await source.query<{value: string}>('SELECT value FROM deviceState WHERE key = ?', [
    key,
  ]);
  return row ? JSON.parse(row.value) : null;
}

export function storeDeviceState(
  transaction: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  return transaction.write(
    'deviceState',
    'INSERT OR REPLACE INTO deviceState (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
}
