import type {CollectionName} from '@pitchfolio/domain';
import {
  collection as getCollectionReference,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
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

/** Reports the cursor of the collection's most recent change, at the cost of one read a batch. */
export function listenToLatestChange(
  account: AccountConnection,
  collection: CollectionName,
  observer: LatestChangeObserver,
): Unsubscribe {
  return onSnapshot(
    query(
      getCollectionReference(account.firebase.firestore, collection),
      where('ownerId', '==', account.userId),
      orderBy('syncedAt', 'desc'),
      orderBy(documentId(), 'desc'),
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
