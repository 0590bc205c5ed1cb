import type {Contact, Note} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';
import {IN_LIST, selectDocuments} from '../documents';

/** Returns the surviving contact for each of `fingerprints`, unless it has been deleted. */
export async function findImportedContacts(
  source: Queryable,
  fingerprints: string[],
): Promise<Map<string, Contact>> {
  const rows = await source.query<{fingerprint: string; document: string}>(
    `WITH RECURSIVE imported (fingerprint, contactId) AS (
       SELECT fingerprint, contactId FROM importedDrafts WHERE fingerprint ${IN_LIST}
       UNION
       SELECT fingerprint, mergedIntoId FROM imported CROSS JOIN contacts ON id = contactId
     )
     SELECT fingerprint, document FROM imported CROSS JOIN contacts ON id = contactId
     WHERE mergedIntoId IS NULL`,
    [JSON.stringify(fingerprints)],
  );
  return new Map(rows.map(row => [row.fingerprint, JSON.parse(row.document)]));
}

export function storeImportedDrafts(
  transaction: Transaction,
  rows: [fingerprint: string, contactId: string][],
): Promise<void> {
  return transaction.write(
    'importedDrafts',
    `INSERT OR REPLACE INTO importedDrafts (fingerprint, contactId)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Returns the notes that an import compares with its own. */
export function listNotesOfContacts(source: Queryable, contactIds: string[]): Promise<Note[]> {
  return selectDocuments(source, 'notes', `WHERE contactId ${IN_LIST}`, [
    JSON.stringify(contactIds),
  ]);
}
