import {type Condition, joinConditions} from '../conditions';
import type {Queryable} from '../database';
import type {SearchableTable} from '../schema/trigrams';
import {type HistoryEntry, selectHistoryEntries} from './historyEntries';
import {buildSearchCondition, buildTermCondition, type SearchCondition} from './searchConditions';

// A history item has a term when its own text, its contact or its note contains it.

/** With more candidates than this in one table, scanning the newest items fills a page sooner. */
const MAX_CANDIDATE_COUNT = 3_000;
export const MAX_SCANNED_ITEM_COUNT = 10_000;

/** The cost of finding the rarest term grows with the number of terms that are compared. */
const MAX_COMPARED_TERM_COUNT = 3;

/** Tests that an item has `term`. */
function buildItemTermCondition(term: string): Condition {
  const item = buildTermCondition('history', term);
  const contact = buildTermCondition('contactIndex', term);
  const note = buildTermCondition('notes', term);
  return {
    sql: `${item.sql}
      OR EXISTS (SELECT 1 FROM contactIndex WHERE contactId = history.contactId AND ${contact.sql})
      OR EXISTS (SELECT 1 FROM notes WHERE id = history.refId AND ${note.sql})`,
    parameters: [...item.parameters, ...contact.parameters, ...note.parameters],
  };
}

/** Selects the items that have `term`, starting from the rows that contain it. */
async function buildTermLookup(source: Queryable, term: string): Promise<SearchCondition> {
  const searchTable = (table: SearchableTable): Promise<SearchCondition> =>
    buildSearchCondition(source, table, [term], MAX_CANDIDATE_COUNT);
  const item = await searchTable('history');
  const contact = await searchTable('contactIndex');
  const note = await searchTable('notes');
  return {
    sql: `history.rowId IN (
      SELECT rowId FROM history WHERE ${item.sql}
      UNION ALL
      SELECT history.rowId FROM contactIndex CROSS JOIN history USING (contactId) WHERE ${contact.sql}
      UNION ALL
      SELECT history.rowId FROM notes CROSS JOIN history ON refId = notes.id WHERE ${note.sql}
    )`,
    parameters: [...item.parameters, ...contact.parameters, ...note.parameters],
    candidateCount: item.candidateCount + contact.candidateCount + note.candidateCount,
  };
}

/** Selects the items that have all of `terms`, starting from those that have the rarest. */
async function buildRarestTermLookup(source: Queryable, terms: string[]): Promise<SearchCondition> {
  const termsByLength = [...terms].sort((first, second) => second.length - first.length);
  const lookups = await Promise.all(
    termsByLength.slice(0, MAX_COMPARED_TERM_COUNT).map(term => buildTermLookup(source, term)),
  );
  const candidateCount = Math.min(...lookups.map(lookup => lookup.candidateCount));
  const rarestIndex = lookups.findIndex(lookup => lookup.candidateCount === candidateCount);
  const conditions = termsByLength.map((term, index) =>
    index === rarestIndex ? lookups[index] : buildItemTermCondition(term),
  );
  return {...joinConditions(conditions), candidateCount};
}

/** Selects the newest MAX_SCANNED_ITEM_COUNT items in `scope`. */
function buildNewestItemsCondition(scope: Condition): Condition {
  return {
    sql: `history.at >= (SELECT min(at) FROM (
      SELECT at FROM history WHERE ${scope.sql} ORDER BY at DESC LIMIT ${MAX_SCANNED_ITEM_COUNT}
    ))`,
    parameters: scope.parameters,
  };
}

/** Returns the newest `limit` entries in `scope` that have all of `terms`. */
export async function searchHistoryEntries(
  source: Queryable,
  scope: Condition,
  terms: string[],
  limit: number,
): Promise<HistoryEntry[]> {
  const lookup = await buildRarestTermLookup(source, terms);
  if (lookup.candidateCount === Infinity) {
    // Common terms fill the page from the newest items, while the lookup reads all their matches.
    const newestEntries = await selectHistoryEntries(
      source,
      [scope, buildNewestItemsCondition(scope), ...terms.map(buildItemTermCondition)],
      limit,
    );
    if (newestEntries.length === limit) {
      return newestEntries;
    }
  }
  return selectHistoryEntries(source, [scope, lookup], limit);
}
