import {
  type Contact,
  getDisplayName,
  getSearchTerms,
  type HistoryItem,
  type HistoryType,
  type Share,
} from '@pitchfolio/domain';
import type {SqlValue} from '../../platform';
import type {Queryable} from '../database';
import {IN_LIST, selectDocuments} from '../documents';
import {buildPage, type Page, PAGE_SIZE} from '../pages';
import {buildSubstringPattern} from './searchTexts';

/** The tables on which a HistoryEntry depends. */
export const HISTORY_ENTRY_TABLES = ['history', 'contacts', 'shares', 'notes'];

/** A history item with what its row shows of its contact and share. */
export interface HistoryEntry extends HistoryItem {
  contactName: string;
  /** False once a company contact has been withdrawn. */
  hasContact: boolean;
  share: Share | null;
}

export interface HistoryFilter {
  contactId?: string;
  type?: HistoryType;
  /** Matched against the summary, the details, the note's text and the contact's name. */
  searchQuery?: string;
}

export type HistoryCursor = Pick<HistoryItem, 'at' | 'id'>;

interface HistoryRow {
  itemJson: string;
  contactJson: string | null;
  shareJson: string | null;
}

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

// The subqueries are uncorrelated, so a search without a match runs each once, not once an item.
const SEARCH_CONDITION = `(
  history.searchText GLOB ?
  OR history.contactId IN (SELECT contactId FROM contactIndex WHERE searchText GLOB ?)
  OR history.refId IN (SELECT id FROM notes WHERE searchText GLOB ?)
)`;

function buildConditions(filter: HistoryFilter, cursor: HistoryCursor | null): Condition[] {
  const conditions: Condition[] = [{sql: 'true', parameters: []}];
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
  for (const term of getSearchTerms(filter.searchQuery ?? '')) {
    const pattern = buildSubstringPattern(term);
    conditions.push({sql: SEARCH_CONDITION, parameters: [pattern, pattern, pattern]});
  }
  return conditions;
}

function buildEntry(row: HistoryRow): HistoryEntry {
  const item: HistoryItem = JSON.parse(row.itemJson);
  const contact: Contact | null = JSON.parse(row.contactJson ?? 'null');
  return {
    ...item,
    contactName: contact ? getDisplayName(contact) : (item.contactName ?? ''),
    hasContact: contact !== null,
    share: JSON.parse(row.shareJson ?? 'null'),
  };
}

/** Returns up to `limit` entries that match `filter`, newest first. */
export async function listHistoryEntries(
  source: Queryable,
  filter: HistoryFilter,
  limit: number,
  cursor: HistoryCursor | null = null,
): Promise<HistoryEntry[]> {
  const conditions = buildConditions(filter, cursor);
  const rows = await source.query<HistoryRow>(
    `SELECT history.document AS itemJson, contacts.document AS contactJson,
       shares.document AS shareJson
     FROM history
     LEFT JOIN contacts ON contacts.id = history.contactId
     LEFT JOIN shares ON shares.id = history.refId
     WHERE ${conditions.map(condition => condition.sql).join(' AND ')}
     ORDER BY history.at DESC, history.id DESC LIMIT ?`,
    [...conditions.flatMap(condition => condition.parameters), limit],
  );
  return rows.map(buildEntry);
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
