import type {HistoryItem} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {selectDocuments} from '../documents';

/** Returns the history items of the note, action or follow-up with `recordId`. */
export function listRecordHistory(source: Queryable, recordId: string): Promise<HistoryItem[]> {
  return selectDocuments(source, 'history', 'WHERE refId = ?', [recordId]);
}
