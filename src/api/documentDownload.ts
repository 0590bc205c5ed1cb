import {type CollectionName, type DocumentOf, parseStoredDocument} from '@pitchfolio/domain';
import {
  collection as getCollectionReference,
  doc,
  type DocumentSnapshot,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import {mapInTimeSlices} from '../utils/timeSlices';
import {awaitResponse} from './awaitResponse';
import {type AccountConnection, fetchIsSessionValid, isAccessError} from './connection';

/** A snapshot from either Firestore client. */
type Snapshot = Pick<DocumentSnapshot, 'id' | 'data' | 'get'>;

/** Documents in one batch share `syncedAt`, so the cursor includes the document id. */
export interface DownloadCursor {
  seconds: number;
  nanoseconds: number;
  documentId: string;
}

export type RemoteDocument<Name extends CollectionName> =
  | {id: string; state: 'present'; document: DocumentOf<Name>}
  | {id: string; state: 'deleted' | 'missing' | 'unreadable'};

interface RemotePage<Name extends CollectionName> {
  documents: RemoteDocument<Name>[];
  /** The cursor of each document. */
  cursors: DownloadCursor[];
}

export function parseSnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: Snapshot,
): RemoteDocument<Name> {
  const {id} = snapshot;
  const data = snapshot.data();
  if (!data || data.isDeleted) {
    return {id, state: data ? 'deleted' : 'missing'};
  }
  const document = parseStoredDocument(collection, id, data);
  return document ? {id, state: 'present', document} : {id, state: 'unreadable'};
}

export function getCursor(snapshot: Snapshot): DownloadCursor {
  const {seconds, nanoseconds}: Timestamp = snapshot.get('syncedAt');
  return {seconds, nanoseconds, documentId: snapshot.id};
}

export function getCursorTime(cursor: DownloadCursor): number {
  return new Timestamp(cursor.seconds, cursor.nanoseconds).toMillis();
}

function buildChangesQuery(
  account: AccountConnection,
  collection: CollectionName,
  cursor: DownloadCursor | null,
): Query {
  const ownerQuery = query(
    getCollectionReference(account.firebase.restFirestore, collection),
    where('ownerId', '==', account.userId),
    orderBy('syncedAt'),
    orderBy(documentId()),
  );
  if (!cursor) {
    return ownerQuery;
  }
  const syncedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return query(ownerQuery, startAfter(syncedAt, cursor.documentId));
}

/** Fetches up to `pageSize` documents that changed after `cursor`. Rejects without a connection. */
export async function fetchChanges<Name extends CollectionName>(
  account: AccountConnection,
  collection: Name,
  cursor: DownloadCursor | null,
  pageSize: number,
): Promise<RemotePage<Name>> {
  const pageQuery = query(buildChangesQuery(account, collection, cursor), limit(pageSize));
  const {docs} = await awaitResponse(account.network, () => getDocs(pageQuery));
  return {
    documents: await mapInTimeSlices(docs, snapshot => parseSnapshot(collection, snapshot)),
    cursors: docs.map(getCursor),
  };
}

export async function fetchChangeCount(
  account: AccountConnection,
  collection: CollectionName,
  cursor: DownloadCursor | null,
): Promise<number> {
  const snapshot = await awaitResponse(account.network, () =>
    getCount(buildChangesQuery(account, collection, cursor)),
  );
  return snapshot.data().count;
}

export async function fetchDocument<Name extends CollectionName>(
  account: AccountConnection,
  collection: Name,
  id: string,
): Promise<RemoteDocument<Name>> {
  const reference = doc(account.firebase.restFirestore, collection, id);
  try {
    return parseSnapshot(collection, await awaitResponse(account.network, () => getDoc(reference)));
  } catch (error) {
    // A company playbook that has passed to another admin is no longer the user's to read.
    if (isAccessError(error) && (await fetchIsSessionValid(account))) {
      return {id, state: 'missing'};
    }
    throw error;
  }
}
