import {COLLECTION_NAMES, type CollectionName} from '@pitchfolio/domain';
import {
  type DownloadCursor,
  fetchChangeCount,
  fetchChanges,
  fetchDocument,
} from '../api/documentDownload';
import {syncStrings} from '../constants/strings/sync';
import {findDeviceState, storeDeviceState} from '../database/repositories/deviceState';
import type {DocumentAddress} from '../database/repositories/staleDocuments';
import {yieldToEventLoop} from '../utils/chunks';
import {applyRemoteDocuments} from './applyRemoteDocuments';
import type {SyncContext} from './syncContext';

export const DOWNLOAD_PAGE_SIZE = 250;

function getCursorKey(collection: CollectionName): string {
  return `downloadCursor.${collection}`;
}

export function findDownloadCursor(
  context: SyncContext,
  collection: CollectionName,
): Promise<DownloadCursor | null> {
  return findDeviceState(context.database, getCursorKey(collection));
}

/** Downloads every change after the collection's cursor. Each page commits with its cursor. */
export async function downloadCollection(
  context: SyncContext,
  collection: CollectionName,
  onPageStored: (documentCount: number) => void,
): Promise<void> {
  let documentCount: number;
  do {
    const cursor = await findDownloadCursor(context, collection);
    const page = await fetchChanges(context, collection, cursor, DOWNLOAD_PAGE_SIZE);
    documentCount = page.documents.length;
    if (documentCount === 0) {
      return;
    }

    const {hasDroppedEdit} = await context.database.runTransaction(async transaction => {
      await storeDeviceState(transaction, getCursorKey(collection), page.cursor);
      return applyRemoteDocuments(transaction, collection, page.documents);
    });
    if (hasDroppedEdit) {
      context.reportDroppedEdit(syncStrings.editOfDeletedItem);
    }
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
    const {hasDroppedEdit} = await context.database.runTransaction(transaction =>
      applyRemoteDocuments(transaction, collection, remoteDocuments),
    );
    if (hasDroppedEdit) {
      context.reportDroppedEdit(syncStrings.editOfDeletedItem);
    }
  }
}

export async function countDocumentsToDownload(context: SyncContext): Promise<number> {
  const counts = await Promise.all(
    COLLECTION_NAMES.map(async collection =>
      fetchChangeCount(context, collection, await findDownloadCursor(context, collection)),
    ),
  );
  return counts.reduce((sum, count) => sum + count);
}
