import {COLLECTION_NAMES, type CollectionName} from '@pitchfolio/domain';
import {
  type DownloadCursor,
  fetchChangeCount,
  fetchChanges,
  fetchDocument,
  getCursorTime,
  type RemoteDocument,
} from '../api/documentDownload';
import {syncStrings} from '../constants/strings/sync';
import {findDeviceState, storeDeviceState} from '../database/repositories/deviceState';
import type {DocumentAddress} from '../database/repositories/staleDocuments';
import {yieldToEventLoop} from '../utils/chunks';
import {applyRemoteDocuments} from './applyRemoteDocuments';
import {type DownloadState, MAX_COMMIT_DELAY_MS} from './downloadState';
import type {SyncContext} from './syncContext';

export const DOWNLOAD_PAGE_SIZE = 125;

function getCursorKey(collection: CollectionName): string {
  return `downloadCursor.${collection}`;
}

function findStoredCursor(
  context: SyncContext,
  collection: CollectionName,
): Promise<DownloadCursor | null> {
  return findDeviceState(context.database, getCursorKey(collection));
}

/** Returns the cursor of the last document that was downloaded. */
export async function findLatestCursor(
  context: SyncContext,
  state: DownloadState,
  collection: CollectionName,
): Promise<DownloadCursor | null> {
  return state.provisionalCursors.get(collection) ?? findStoredCursor(context, collection);
}

async function storeRemoteDocuments(
  context: SyncContext,
  collection: CollectionName,
  documents: RemoteDocument<CollectionName>[],
  cursor?: DownloadCursor,
): Promise<void> {
  const {hasDroppedEdit} = await context.database.runTransaction(async transaction => {
    if (cursor) {
      await storeDeviceState(transaction, getCursorKey(collection), cursor);
    }
    return applyRemoteDocuments(transaction, collection, documents);
  });
  if (hasDroppedEdit) {
    context.reportDroppedEdit(syncStrings.editOfDeletedItem);
  }
}

/** Downloads the next page of `collection`, and returns its number of documents. */
async function downloadPage(
  context: SyncContext,
  state: DownloadState,
  collection: CollectionName,
): Promise<number> {
  const maxStorableTime = state.provisionalCursors.has(collection)
    ? -Infinity
    : state.serverClock.getMinimumTime() - MAX_COMMIT_DELAY_MS;
  const startCursor = await findLatestCursor(context, state, collection);
  const {documents, cursors} = await fetchChanges(
    context,
    collection,
    startCursor,
    DOWNLOAD_PAGE_SIZE,
  );
  const lastCursor = cursors.at(-1);
  if (!lastCursor) {
    return 0;
  }

  const storableCursor = cursors.filter(cursor => getCursorTime(cursor) <= maxStorableTime).at(-1);
  await storeRemoteDocuments(context, collection, documents, storableCursor);
  state.serverClock.observeTime(getCursorTime(lastCursor));
  if (lastCursor !== storableCursor) {
    state.provisionalCursors.set(collection, lastCursor);
  }
  return documents.length;
}

export async function downloadCollection(
  context: SyncContext,
  state: DownloadState,
  collection: CollectionName,
  onPageStored: (documentCount: number) => void,
): Promise<void> {
  if (state.rewoundCollections.delete(collection)) {
    state.provisionalCursors.delete(collection);
  }
  let documentCount: number;
  do {
    documentCount = await downloadPage(context, state, collection);
    onPageStored(documentCount);
    await yieldToEventLoop();
  } while (documentCount === DOWNLOAD_PAGE_SIZE);
}

/** Downloads the documents at `addresses`, wherever they are relative to the cursors. */
export async function refetchDocuments(
  context: SyncContext,
  addresses: DocumentAddress[],
): Promise<void> {
  for (const collection of new Set(addresses.map(address => address.collection))) {
    const remoteDocuments = await Promise.all(
      addresses
        .filter(address => address.collection === collection)
        .map(address => fetchDocument(context, collection, address.documentId)),
    );
    await storeRemoteDocuments(context, collection, remoteDocuments);
  }
}

export async function countDocumentsToDownload(context: SyncContext): Promise<number> {
  const counts = await Promise.all(
    COLLECTION_NAMES.map(async collection =>
      fetchChangeCount(context, collection, await findStoredCursor(context, collection)),
    ),
  );
  return counts.reduce((sum, count) => sum + count);
}
