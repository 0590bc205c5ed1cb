import type {Queryable} from '../database';

export async function hasContactsOrHistory(source: Queryable): Promise<boolean> {
  const rows = await source.query('SELECT 1 FROM contacts UNION ALL SELECT 1 FROM history LIMIT 1');
  return rows.length > 0;
}
