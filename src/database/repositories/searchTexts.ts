import {foldText, type HistoryItem, type Note} from '@pitchfolio/domain';
import type {Transaction} from '../database';
import {IN_LIST} from '../documents';

function buildSearchText(record: HistoryItem | Note): string {
  return foldText(
    'body' in record ? record.body : [record.summary, record.detail, record.contactName].join(' '),
  );
}

export function storeSearchTexts(
  transaction: Transaction,
  records: (HistoryItem | Note)[],
): Promise<void> {
  return transaction.write(
    'searchTexts',
    'INSERT OR REPLACE INTO searchTexts (id, searchText) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(records.map(record => [record.id, buildSearchText(record)]))],
  );
}

export function deleteSearchTexts(transaction: Transaction, ids: string[]): Promise<void> {
  return transaction.write('searchTexts', `DELETE FROM searchTexts WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
}
