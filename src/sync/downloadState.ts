import {COLLECTION_NAMES, type CollectionName} from '@pitchfolio/domain';
import type {DownloadCursor} from '../api/documentDownload';
import {createServerClock, type ServerClock} from './serverClock';

/**
 * `syncedAt` is when the server received a write, so a slow write can commit behind a cursor that
 * a faster one has advanced. A cursor is therefore stored only once it is this old, and the newer
 * documents are read once more.
 */
export const MAX_COMMIT_DELAY_MS = 60_000;

/** What a running app knows about its downloads, beyond the stored cursors. */
export interface DownloadState {
  /** The collections that need a download. */
  changedCollections: Set<CollectionName>;
  /** The cursors that are ahead of the stored ones, and too recent to store. */
  provisionalCursors: Map<CollectionName, DownloadCursor>;
  /** The collections whose next download starts at the stored cursor. */
  rewoundCollections: Set<CollectionName>;
  serverClock: ServerClock;
}

export function createDownloadState(): DownloadState {
  return {
    changedCollections: new Set(COLLECTION_NAMES),
    provisionalCursors: new Map(),
    rewoundCollections: new Set(),
    serverClock: createServerClock(),
  };
}

export function rewindCollections(
  state: DownloadState,
  collections: Iterable<CollectionName>,
): void {
  for (const collection of collections) {
    state.changedCollections.add(collection);
    state.rewoundCollections.add(collection);
  }
}
