import {foldText, type HistoryItem, type Note} from '@pitchfolio/domain';
import type {Transaction} from '../database';

// Longer than any word that a user looks for, and within SQLite's 50,000 bytes for a pattern.
const MAX_TERM_LENGTH = 10_000;

/** Returns the parameter for `searchText GLOB ?`, which scans in half the time of instr(). */
export function buildSubstringPattern(term: string): string {
  return `*${term.slice(0, MAX_TERM_LENGTH).replace(/[*?[]/g, '[$&]')}*`;
}

function buildSearchText(record: HistoryItem | Note): string {
  return foldText(
    'body' in record ? record.body : [record.summary, record.detail, record.contactName].join(' '),
  );
}

/** Inserts or replaces `records`, with the folded text that Recents searches. */
export function storeSearchableRows(
  transaction: Transaction,
  table: 'history' | 'notes',
  records: (HistoryItem | Note)[],
): Promise<void> {
  return transaction.write(
    table,
    `INSERT INTO ${table} (id, searchText, document)
     SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET searchText = excluded.searchText, document = excluded.document`,
    [JSON.stringify(records.map(record => [record.id, buildSearchText(record), record]))],
  );
}
