import type {CollectionName, Contact, DocumentOf, HistoryItem, Note} from '@pitchfolio/domain';
import type {Transaction} from './database';
import {IN_LIST} from './documents';
import {deleteContactIndexRows, storeContactIndexRows} from './repositories/contactIndex';
import {deleteDraftsOfDocuments} from './repositories/drafts';
import {storeSearchableRows} from './repositories/searchTexts';
import {deleteTrigrams} from './repositories/trigrams';

// These functions add no outbox entry, so they are for the server's data. Edits use writes.ts.

/** Inserts or replaces `documents`, with the rows that are derived from them. */
export async function storeDocumentRows<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  documents: DocumentOf<Name>[],
): Promise<void> {
  if (documents.length === 0) {
    return;
  }
  if (collection === 'history' || collection === 'notes') {
    return storeSearchableRows(transaction, collection, documents as (HistoryItem | Note)[]);
  }
  await transaction.write(
    collection,
    `INSERT INTO ${collection} (id, document) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET document = excluded.document`,
    [JSON.stringify(documents)],
  );
  if (collection === 'contacts') {
    await storeContactIndexRows(transaction, documents as Contact[]);
  }
}

/** Removes the documents with `ids`, their derived rows and their drafts from the file. */
export async function deleteDocumentRows(
  transaction: Transaction,
  collection: CollectionName,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  if (collection === 'history' || collection === 'notes') {
    await deleteTrigrams(transaction, collection, ids);
  }
  await transaction.write(collection, `DELETE FROM ${collection} WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  if (collection === 'contacts') {
    await deleteContactIndexRows(transaction, ids);
  }
  if (collection === 'contacts' || collection === 'notes') {
    await deleteDraftsOfDocuments(transaction, ids);
  }
  transaction.requestErasure();
}
