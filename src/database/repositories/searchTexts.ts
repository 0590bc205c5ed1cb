import {foldText, type HistoryItem, type Note} from '@pitchfolio/domain';
import type {Transaction} from '../database';
import {deleteTrigrams, insertTrigrams} from './trigrams';

function buildSearchText(record: HistoryItem | Note): string {
  return foldText(
    'body' in record ? record.body : [record.summary, record.detail, record.contactName].join(' '),
  );
}

/** Inserts or replaces `records`, with the folded text that Recents searches. */
export async function storeSearchableRows(
  transaction: Transaction,
  table: 'history' | 'notes',
  records: (HistoryItem | Note)[],
): Promise<void> {
  const ids = records.map(record => record.id);
  await deleteTrigrams(transaction, table, ids);
  await transaction.write(
    table,
    `INSERT INTO ${table} (id, searchText, document)
     SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET searchText = excluded.searchText, document = excluded.document`,
    [JSON.stringify(records.map(record => [record.id, buildSearchText(record), record]))],
  );
  await insertTrigrams(transaction, table, ids);
}
