import type {Merge} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {IN_LIST, selectCount, selectDocuments} from '../documents';
import {buildPage, type Page, PAGE_SIZE} from '../pages';

export type MergeCursor = Pick<Merge, 'mergedAt' | 'id'>;

const IS_IN_EFFECT = `EXISTS (
  SELECT 1 FROM contacts WHERE contacts.id = absorbedId AND +mergedIntoId = survivorId
)`;

/** Returns null once the merge has expired or its history item has been deleted. */
export async function findMerge(
  source: Queryable,
  survivorId: string,
  absorbedId: string,
): Promise<Merge | null> {
  const [merge] = await selectDocuments(
    source,
    'merges',
    'WHERE absorbedId = ? AND survivorId = ? ORDER BY +mergedAt DESC, +id LIMIT 1',
    [absorbedId, survivorId],
  );
  return merge ?? null;
}

export function listMergesBySurvivor(source: Queryable, survivorId: string): Promise<Merge[]> {
  return selectDocuments(source, 'merges', 'WHERE survivorId = ?', [survivorId]);
}

export function listMergesOfContacts(source: Queryable, contactIds: string[]): Promise<Merge[]> {
  const idsJson = JSON.stringify(contactIds);
  return selectDocuments(source, 'merges', `WHERE survivorId ${IN_LIST} OR absorbedId ${IN_LIST}`, [
    idsJson,
    idsJson,
  ]);
}

/** Returns the merges after `minTime` that have not been undone, newest first. */
export async function listUndoableMerges(
  source: Queryable,
  minTime: number,
  cursor: MergeCursor | null,
): Promise<Page<Merge, MergeCursor>> {
  const merges = await selectDocuments(
    source,
    'merges',
    `WHERE mergedAt > ? AND (mergedAt, id) < (?, ?) AND ${IS_IN_EFFECT}
     ORDER BY mergedAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
    [minTime, cursor?.mergedAt ?? Number.MAX_SAFE_INTEGER, cursor?.id ?? ''],
  );
  return buildPage(merges, ({mergedAt, id}) => ({mergedAt, id}));
}

export function countUndoableMerges(source: Queryable, minTime: number): Promise<number> {
  return selectCount(source, `SELECT count(*) FROM merges WHERE mergedAt > ? AND ${IS_IN_EFFECT}`, [
    minTime,
  ]);
}

export async function listExpiredMergeIds(
  source: Queryable,
  maxTime: number,
  limit: number,
): Promise<string[]> {
  const rows = await source.query<{id: string}>(
    'SELECT id FROM merges WHERE mergedAt <= ? LIMIT ?',
    [maxTime, limit],
  );
  return rows.map(row => row.id);
}
