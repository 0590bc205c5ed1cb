import {
  type CollectionName,
  createPatch,
  type DocumentOf,
  type DocumentWrite,
  getCompiledSchema,
  parseInput,
} from '@pitchfolio/domain';
import type {Transaction} from './database';
import {deleteDocumentRows, storeDocumentRows} from './documentRows';
import {getDocument} from './documents';
import {deleteOutboxEntriesOfDocuments, insertOutboxEntries} from './repositories/outbox';
import {insertTombstones} from './repositories/tombstones';

// The one write path for synced documents: each edit commits together with its outbox entry.

/** Bulk work commits this many synced writes at a time, which always fit one upload batch. */
export const WRITE_CHUNK_SIZE = 200;

export type DocumentChanges<Name extends CollectionName> = Partial<
  Omit<DocumentOf<Name>, 'id' | 'ownerId'>
>;

interface DocumentUpdate<Name extends CollectionName> {
  /** As read in the same transaction. */
  document: DocumentOf<Name>;
  changes: DocumentChanges<Name>;
}

function validateDocument<Name extends CollectionName>(
  collection: Name,
  document: DocumentOf<Name>,
): DocumentOf<Name> {
  return parseInput(getCompiledSchema(collection), document);
}

/** Throws an InputError when a document is outside its schema's limits. */
export async function insertDocuments<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  documents: DocumentOf<Name>[],
): Promise<void> {
  const validDocuments = documents.map(document => validateDocument(collection, document));
  await storeDocumentRows(transaction, collection, validDocuments);
  await insertOutboxEntries(
    transaction,
    collection,
    validDocuments.map(document => ({
      documentId: document.id,
      operation: 'create',
      payload: document,
    })),
  );
}

/** Uploads only the fields that differ, and writes nothing for a document without any. */
export async function updateDocuments<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  updates: DocumentUpdate<Name>[],
): Promise<void> {
  const changedDocuments: DocumentOf<Name>[] = [];
  const writes: DocumentWrite[] = [];
  for (const {document, changes} of updates) {
    const updatedDocument = validateDocument(collection, {...document, ...changes});
    const patch = createPatch(document, updatedDocument);
    if (patch) {
      changedDocuments.push(updatedDocument);
      writes.push({documentId: document.id, operation: 'update', payload: patch});
    }
  }
  await storeDocumentRows(transaction, collection, changedDocuments);
  await insertOutboxEntries(transaction, collection, writes);
}

/** Applies `changes` to the document with `id`, and returns the result. */
export async function updateDocument<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  id: string,
  changes: DocumentChanges<Name>,
): Promise<DocumentOf<Name>> {
  const document = await getDocument(transaction, collection, id);
  await updateDocuments(transaction, collection, [{document, changes}]);
  return {...document, ...changes};
}

/** Deletes the documents with `ids` for good, together with their pending patches. */
export async function deleteDocuments(
  transaction: Transaction,
  collection: CollectionName,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  await deleteDocumentRows(transaction, collection, ids);
  await insertTombstones(transaction, collection, ids);
  await deleteOutboxEntriesOfDocuments(transaction, collection, ids);
  await insertOutboxEntries(
    transaction,
    collection,
    ids.map(documentId => ({documentId, operation: 'delete', payload: null})),
  );
}
