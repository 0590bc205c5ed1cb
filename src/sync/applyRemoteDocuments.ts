import {applyPatch, type CollectionName, type DocumentOf} from '@pitchfolio/domain';
import type {RemoteDocument} from '../api/documentDownload';
import type {Transaction} from '../database/database';
import {deleteDocumentRows, storeDocumentRows} from '../database/documentRows';
import {findDocuments} from '../database/documents';
import {deleteOutboxEntries, listEntriesOfDocuments} from '../database/repositories/outbox';
import {enqueueReconciliation} from '../database/repositories/reconciliationQueue';
import {markDocumentsStale, unmarkStaleDocuments} from '../database/repositories/staleDocuments';
import {findDeletedIds, insertTombstones} from '../database/repositories/tombstones';

type SyncedDocument = DocumentOf<CollectionName>;

function getReferencedContactIds(
  document: SyncedDocument,
  localDocument?: SyncedDocument,
): string[] {
  if ('mergedIntoId' in document) {
    return [document.id];
  }
  if ('survivorId' in document) {
    return [document.survivorId, document.absorbedId];
  }
  if ('memberIds' in document) {
    const knownIds = new Set(
      localDocument && 'memberIds' in localDocument ? localDocument.memberIds : [],
    );
    return document.memberIds.filter(id => !knownIds.has(id));
  }
  return 'contactId' in document ? [document.contactId] : [];
}

/** Returns `documents` as they will be once the server has this phone's waiting edits. */
async function applyLocalEdits(
  transaction: Transaction,
  collection: CollectionName,
  documents: SyncedDocument[],
): Promise<SyncedDocument[]> {
  const documentsById = new Map(documents.map(document => [document.id, document]));
  const ids = [...documentsById.keys()];

  for (const deletedId of await findDeletedIds(transaction, collection, ids)) {
    documentsById.delete(deletedId);
  }
  for (const entry of await listEntriesOfDocuments(transaction, collection, ids)) {
    const document = documentsById.get(entry.documentId);
    if (document) {
      const editedDocument =
        entry.operation === 'update'
          ? applyPatch(document, entry.payload)
          : {...document, ...entry.payload};
      documentsById.set(document.id, editedDocument);
    }
  }
  return [...documentsById.values()];
}

async function storeChangedDocuments(
  transaction: Transaction,
  collection: CollectionName,
  serverDocuments: SyncedDocument[],
): Promise<void> {
  const documents = await applyLocalEdits(transaction, collection, serverDocuments);
  const localDocuments = await findDocuments(
    transaction,
    collection,
    documents.map(document => document.id),
  );
  const localDocumentsById = new Map(localDocuments.map(document => [document.id, document]));
  const changedDocuments = documents.filter(
    document => JSON.stringify(document) !== JSON.stringify(localDocumentsById.get(document.id)),
  );

  await storeDocumentRows(transaction, collection, changedDocuments);
  await enqueueReconciliation(
    transaction,
    changedDocuments.flatMap(document =>
      getReferencedContactIds(document, localDocumentsById.get(document.id)),
    ),
  );
}

/** Returns true when the deletion dropped an edit that was waiting for upload. */
async function applyTombstones(
  transaction: Transaction,
  collection: CollectionName,
  ids: string[],
): Promise<boolean> {
  const knownIds = await findDeletedIds(transaction, collection, ids);
  const newIds = ids.filter(id => !knownIds.has(id));
  if (newIds.length === 0) {
    return false;
  }

  const droppedEntries = await listEntriesOfDocuments(transaction, collection, newIds);
  await deleteOutboxEntries(transaction, droppedEntries);
  await deleteDocumentRows(transaction, collection, newIds);
  await insertTombstones(transaction, collection, newIds);
  if (collection === 'contacts') {
    await enqueueReconciliation(transaction, newIds);
  }
  return droppedEntries.length > 0;
}

/** Stores the server's version of each document, without overwriting a waiting local edit. */
export async function applyRemoteDocuments(
  transaction: Transaction,
  collection: CollectionName,
  remoteDocuments: RemoteDocument<CollectionName>[],
): Promise<{hasDroppedEdit: boolean}> {
  function selectIds(state: 'deleted' | 'unreadable'): string[] {
    return remoteDocuments.filter(remote => remote.state === state).map(remote => remote.id);
  }

  await unmarkStaleDocuments(
    transaction,
    collection,
    remoteDocuments.map(remote => remote.id),
  );
  await markDocumentsStale(
    transaction,
    selectIds('unreadable').map(documentId => ({collection, documentId})),
    {isUnreadable: true},
  );
  await storeChangedDocuments(
    transaction,
    collection,
    remoteDocuments.flatMap(remote => (remote.state === 'present' ? [remote.document] : [])),
  );
  return {hasDroppedEdit: await applyTombstones(transaction, collection, selectIds('deleted'))};
}
