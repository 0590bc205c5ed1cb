import {type CollectionName, type DocumentOf, InputError} from '@pitchfolio/domain';
import type {SqlValue} from '../platform';
import type {Queryable} from './database';

/** Matches a column against a list of any length: `id ${IN_LIST}` with `JSON.stringify(ids)`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Returns the documents of `collection` that `clauses` (JOIN, WHERE, ORDER BY, LIMIT) select. */
export async function selectDocuments<Name extends CollectionName>(
  source: Queryable,
  collection: Name,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<DocumentOf<Name>[]> {
  const rows = await source.query<{document: string}>(
    `SELECT ${collection}.document FROM ${collection} ${clauses}`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.document));
}

/** Returns those of `ids` that exist, in no particular order. */
export function findDocuments<Name extends CollectionName>(
  source: Queryable,
  collection: Name,
  ids: string[],
): Promise<DocumentOf<Name>[]> {
  return selectDocuments(source, collection, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

export async function findDocument<Name extends CollectionName>(
  source: Queryable,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const [document] = await selectDocuments(source, collection, 'WHERE id = ?', [id]);
  return document ?? null;
}

/** Throws an InputError when the document is missing: another phone can delete it at any time. */
export async function getDocument<Name extends CollectionName>(
  source: Queryable,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name>> {
  const document = await findDocument(source, collection, id);
  if (!document) {
    throw new InputError('This is no longer available. It may have been deleted on another phone.');
  }
  return document;
}

/** Returns the single value of a `SELECT count(*)` statement. */
export async function selectCount(
  source: Queryable,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row] = await source.query<Record<string, number>>(sql, parameters);
  return Object.values(row)[0];
}
