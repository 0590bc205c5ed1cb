import {type CollectionName, type DocumentOf, parseStoredDocument} from '@pitchfolio/domain';
import {
  collection as getCollectionReference,
  doc,
  type DocumentSnapshot,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type OrderByDirection,
  type Query,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import type {Unsubscribe} from '../utils/emitter';
import {fetchIsSessionValid, isAccessError} from './connection';
import type {FirebaseClient} from './firebaseClient';

interface Account {
  firebase: FirebaseClient;
  userId: string;
}

/** Documents in one batch share `syncedAt`, so the cursor includes the document id. */
export interface DownloadCursor {
  seconds: number;
  nanoseconds: number;
  documentId: string;
}

export type RemoteDocument<Name extends CollectionName> =
  | {id: string; state: 'present'; document: DocumentOf<Name>}
  | {id: string; state: 'deleted' | 'missing' | 'unreadable'};

export interface RemotePage<Name extends CollectionName> {
  documents: RemoteDocument<Name>[];
  /** The cursor of each document. */
  cursors: DownloadCursor[];
}

export function parseSnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): RemoteDocument<Name> {
  const {id} = snapshot;
  const data = snapshot.data();
  if (!data || data.isDeleted) {
    return {id, state: data ? 'deleted' : 'missing'};
  }
  const document = parseStoredDocument(collection, id, data);
  return document ? {id, state: 'present', document} : {id, state: 'unreadable'};
}

function getCursor(snapshot: DocumentSnapshot): DownloadCursor {
  const {seconds, nanoseconds}: Timestamp = snapshot.get('syncedAt');
  return {seconds, nanoseconds, documentId: snapshot.id};
}

export function getCursorTime(cursor: DownloadCursor): number {
  return new Timestamp(cursor.seconds, cursor.nanoseconds).toMillis();
}

function buildOwnerQuery(
  account: Account,
  collection: CollectionName,
  direction: OrderByDirection,
): Query {
  return query(
    getCollectionReference(account.firebase.firestore, collection),
    where('ownerId', '==', account.userId),
    orderBy('syncedAt', direction),
    orderBy(documentId(), direction),
  );
}

function buildChangesQuery(
  account: Account,
  collection: CollectionName,
  cursor: DownloadCursor | null,
): Query {
  const ownerQuery = buildOwnerQuery(account, collection, 'asc');
  if (!cursor) {
    return ownerQuery;
  }
  const syncedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return query(ownerQuery, startAfter(syncedAt, cursor.documentId));
}

/** Fetches up to `pageSize` documents that changed after `cursor`. Rejects without a connection. */
export async function fetchChanges<Name extends CollectionName>(
  account: Account,
  collection: Name,
  cursor: DownloadCursor | null,
  pageSize: number,
): Promise<RemotePage<Name>> {
  const snapshot = await getDocsFromServer(
    query(buildChangesQuery(account, collection, cursor), limit(pageSize)),
  );
  if (snapshot.metadata.hasPendingWrites) {
    throw new Error(`A page of "${collection}" includes writes that the server has not confirmed`);
  }
  const {docs} = snapshot;
  return {
    documents: docs.map(documentSnapshot => parseSnapshot(collection, documentSnapshot)),
    cursors: docs.map(getCursor),
  };
}

export async function fetchChangeCount(
  account: Account,
  collection: CollectionName,
  cursor: DownloadCursor | null,
): Promise<number> {
  const snapshot = await getCountFromServer(buildChangesQuery(account, collection, cursor));
  return snapshot.data().count;
}

export async function fetchDocument<Name extends CollectionName>(
  account: Account,
  collection: Name,
  id: string,
): Promise<RemoteDocument<Name>> {
  const {firebase, userId} = account;
  try {
    return parseSnapshot(
      collection,
      await getDocFromServer(doc(firebase.firestore, collection, id)),
    );
  } catch (error) {
    // A company playbook that has passed to another admin is no longer the user's to read.
    if (isAccessError(error) && (await fetchIsSessionValid(firebase, userId))) {
      return {id, state: 'missing'};
    }
    throw error;
  }
}

export interface LatestChangeObserver {
  onLatestChange(cursor: DownloadCursor): void;
  onConnectionChange?(isConnected: boolean): void;
  /** The listener has ended. */
  onError(): void;
}

/** Reports the cursor of the collection's most recent change, at the cost of one read a batch. */
export function listenToLatestChange(
  account: Account,
  collection: CollectionName,
  observer: LatestChangeObserver,
): Unsubscribe {
  return onSnapshot(
    query(buildOwnerQuery(account, collection, 'desc'), limit(1)),
    {includeMetadataChanges: true},
    ({docs, metadata}) => {
      observer.onConnectionChange?.(!metadata.fromCache);
      if (docs.length > 0 && !metadata.fromCache && !metadata.hasPendingWrites) {
        observer.onLatestChange(getCursor(docs[0]));
      }
    },
    observer.onError,
  );
}
