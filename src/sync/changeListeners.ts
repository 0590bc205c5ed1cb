import {COLLECTION_NAMES, type CollectionName} from '@pitchfolio/domain';
import {type DownloadCursor, getCursorTime} from '../api/documentDownload';
import {listenToLatestChange} from '../api/latestChange';
import type {Unsubscribe} from '../utils/emitter';
import {findLatestCursor} from './download';
import type {DownloadState} from './downloadState';
import type {SyncContext} from './syncContext';

interface ChangeObserver {
  /** The server has a change in `collection` that is not downloaded yet. */
  onCollectionChange(collection: CollectionName): void;
  onConnectionChange(isConnected: boolean): void;
  onError(): void;
}

export function listenToChanges(
  context: SyncContext,
  state: DownloadState,
  observer: ChangeObserver,
): Unsubscribe {
  async function compareWithCursor(
    collection: CollectionName,
    latestChange: DownloadCursor,
  ): Promise<void> {
    state.serverClock.observeTime(getCursorTime(latestChange));
    const cursor = await findLatestCursor(context, state, collection);
    if (JSON.stringify(cursor) !== JSON.stringify(latestChange)) {
      observer.onCollectionChange(collection);
    }
  }

  const unsubscribers: Unsubscribe[] = [];
  let isStopped = false;

  async function listenToCollection(collection: CollectionName): Promise<void> {
    const cursor = await findLatestCursor(context, state, collection);
    if (isStopped) {
      return;
    }
    unsubscribers.push(
      listenToLatestChange(context, collection, cursor, {
        onLatestChange: latestChange =>
          compareWithCursor(collection, latestChange).catch(context.reportError),
        // All listeners share one connection, so one of them reports it.
        onConnectionChange: collection === 'users' ? observer.onConnectionChange : undefined,
        onError: observer.onError,
      }),
    );
  }

  Promise.all(COLLECTION_NAMES.map(listenToCollection)).catch(context.reportError);
  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
