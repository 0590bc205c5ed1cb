import {type Condition, joinConditions} from '../conditions';
import type {Queryable} from '../database';
import {IN_LIST} from '../documents';
import type {SearchableTable} from '../schema/trigrams';
import {findCandidateRowIds} from './trigrams';

// Longer than any word that a user looks for, and within SQLite's 50,000 bytes for a pattern.
const MAX_TERM_LENGTH = 10_000;

/** With more candidates than this, scanning a contact list in its order fills a page sooner. */
export const MAX_CANDIDATE_COUNT = 250;

export interface SearchCondition extends Condition {
  /** The number of rows that the trigram index left to test, or Infinity when it was of no use. */
  candidateCount: number;
}

/** Tests that a row of `table` contains `term`. GLOB scans in half the time of instr(). */
export function buildTermCondition(table: SearchableTable, term: string): Condition {
  const escapedTerm = term.slice(0, MAX_TERM_LENGTH).replace(/[*?[]/g, '[$&]');
  // SQLite prepares a statement twice when a parameter is the whole pattern.
  return {sql: `${table}.searchText GLOB '*' || ? || '*'`, parameters: [escapedTerm]};
}

/** Selects the rows of `table` that contain all of `terms`, through its index when few may. */
export async function buildSearchCondition(
  source: Queryable,
  table: SearchableTable,
  terms: string[],
  maxCandidateCount: number = MAX_CANDIDATE_COUNT,
): Promise<SearchCondition> {
  const conditions = terms.map(term => buildTermCondition(table, term));
  const rowIds = await findCandidateRowIds(source, table, terms, maxCandidateCount);
  if (rowIds) {
    conditions.push({sql: `${table}.rowId ${IN_LIST}`, parameters: [JSON.stringify(rowIds)]});
  }
  return {...joinConditions(conditions), candidateCount: rowIds?.length ?? Infinity};
}
