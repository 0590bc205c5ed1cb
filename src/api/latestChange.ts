import type {CollectionName} from '@pitchfolio/domain';
import {
  collection as getCollectionReference,
  documentId,
  endBefore,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import type {Unsubscribe} from '../utils/emitter';
import type {AccountConnection} from './connection';
import {type DownloadCursor, getCursor} from './documentDownload';

interface LatestChangeObserver {
  onLatestChange(cursor: DownloadCursor): void;
  onConnectionChange?(isConnected: boolean): void;
  /** The listener has ended. */
  onError(): void;
}

/** Reports the most recent change after `cursor`, at the cost of one read a batch. */
export function listenToLatestChange(
  account: AccountConnection,
  collection: CollectionName,
  cursor: DownloadCursor | null,
  observer: LatestChangeObserver,
): Unsubscribe {
  const bounds = cursor
    ? [endBefore(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId)]
    : [];
  return onSnapshot(
    query(
      getCollectionReference(account.firebase.firestore, collection),
      where('ownerId', '==', account.userId),
      orderBy('syncedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...bounds,
      limit(1),
    ),
    {includeMetadataChanges: true},
    ({docs, metadata}) => {
      observer.onConnectionChange?.(!metadata.fromCache);
      if (docs.length > 0 && !metadata.fromCache) {
        observer.onLatestChange(getCursor(docs[0]));
      }
    },
    observer.onError,
  );
}
