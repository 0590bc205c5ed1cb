import {getSearchTerms, type HistoryItem, type HistoryType} from '@pitchfolio/domain';
import {type Condition, joinConditions} from '../conditions';
import type {Queryable} from '../database';
import {IN_LIST, selectDocuments} from '../documents';
import {buildPage, type Page, PAGE_SIZE} from '../pages';
import {type HistoryEntry, selectHistoryEntries} from './historyEntries';
import {searchHistoryEntries} from './historySearch';

export type {HistoryEntry};

/** The tables on which a HistoryEntry depends. */
export const HISTORY_ENTRY_TABLES = ['history', 'contacts', 'shares', 'notes'];

export interface HistoryFilter {
  contactId?: string;
  type?: HistoryType;
  /** Matched against the summary, the details, the note's text and the contact. */
  searchQuery?: string;
}

export type HistoryCursor = Pick<HistoryItem, 'at' | 'id'>;

/** Returns the condition for everything but `filter.searchQuery`. */
function buildScopeCondition(filter: HistoryFilter, cursor: HistoryCursor | null): Condition {
  const conditions: Condition[] = [];
  if (filter.contactId) {
    conditions.push({sql: 'history.contactId = ?', parameters: [filter.contactId]});
  }
  if (filter.type) {
    // The unary plus keeps SQLite on the contact's index, which is the more selective one.
    conditions.push({
      sql: `${filter.contactId ? '+' : ''}history.type = ?`,
      parameters: [filter.type],
    });
  }
  if (cursor) {
    conditions.push({sql: '(history.at, history.id) < (?, ?)', parameters: [cursor.at, cursor.id]});
  }
  return joinConditions(conditions);
}

/** Returns up to `limit` entries that match `filter`, newest first. */
export function listHistoryEntries(
  source: Queryable,
  filter: HistoryFilter,
  limit: number,
  cursor: HistoryCursor | null = null,
): Promise<HistoryEntry[]> {
  const scope = buildScopeCondition(filter, cursor);
  const terms = getSearchTerms(filter.searchQuery ?? '');
  return terms.length > 0
    ? searchHistoryEntries(source, scope, terms, limit)
    : selectHistoryEntries(source, [scope], limit);
}

export async function readHistoryPage(
  source: Queryable,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
): Promise<Page<HistoryEntry, HistoryCursor>> {
  const entries = await listHistoryEntries(source, filter, PAGE_SIZE, cursor);
  return buildPage(entries, ({at, id}) => ({at, id}));
}

/** Returns the items behind which one of the records with `refIds` stands. */
export function findHistoryItemsByRef(source: Queryable, refIds: string[]): Promise<HistoryItem[]> {
  return selectDocuments(source, 'history', `WHERE refId ${IN_LIST}`, [JSON.stringify(refIds)]);
}
