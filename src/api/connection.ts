import {FirebaseError} from 'firebase/app';
import {onAuthStateChanged, signOut} from 'firebase/auth';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {doc, getDoc} from 'firebase/firestore/lite';
import type {NetworkAdapter} from '../platform';
import type {Unsubscribe} from '../utils/emitter';
import {awaitResponse} from './awaitResponse';
import {getErrorCode} from './errorCode';
import type {FirebaseClient} from './firebaseClient';

export interface AccountIdentity {
  userId: string;
  email: string;
}

/** What a request about the user's own documents needs. */
export interface AccountConnection {
  firebase: FirebaseClient;
  network: NetworkAdapter;
  userId: string;
}

// The REST client reports a request that failed without a status as `unknown`.
const CONNECTION_ERROR_CODES = [
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'cancelled',
  'auth/network-request-failed',
];

const ACCESS_ERROR_CODES = [
  'permission-denied',
  'unauthenticated',
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/invalid-user-token',
  'auth/invalid-refresh-token',
];

export function isConnectionError(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.includes(getErrorCode(error) ?? '');
}

/** True when a commit lost to a concurrent write of the same documents, and can be repeated. */
export function isContentionError(error: unknown): boolean {
  return getErrorCode(error) === 'aborted';
}

/** True for a refusal whose cause is either the request or an ended session. */
export function isAccessError(error: unknown): boolean {
  return ACCESS_ERROR_CODES.includes(getErrorCode(error) ?? '');
}

/** The first call comes once Auth has loaded its stored session, which can take a minute. */
export function subscribeToIdentity(
  firebase: FirebaseClient,
  listener: (identity: AccountIdentity | null) => void,
): Unsubscribe {
  return onAuthStateChanged(firebase.auth, user =>
    listener(user && {userId: user.uid, email: user.email ?? ''}),
  );
}

/** Returns the server's time at which it issued the current ID token. */
export async function getTokenIssueTime(firebase: FirebaseClient): Promise<number> {
  const token = await firebase.auth.currentUser?.getIdTokenResult();
  return Number(token?.claims.iat ?? 0) * 1000;
}

export function endAuthSession(firebase: FirebaseClient): Promise<void> {
  return signOut(firebase.auth);
}

/** Asks the server whether the session of `userId` can still write. Rejects without a connection. */
export async function fetchIsSessionValid({
  firebase,
  network,
  userId,
}: AccountConnection): Promise<boolean> {
  const user = firebase.auth.currentUser;
  if (user?.uid !== userId) {
    return false;
  }
  try {
    await awaitResponse(network, () => user.getIdToken(true));
    const snapshot = await awaitResponse(network, () =>
      getDoc(doc(firebase.restFirestore, 'users', userId)),
    );
    return !snapshot.get('deletedAt');
  } catch (error) {
    if (isAccessError(error)) {
      return false;
    }
    throw error;
  }
}

export async function assertSessionIsValid(account: AccountConnection): Promise<void> {
  if (!(await fetchIsSessionValid(account))) {
    throw new FirebaseError('unauthenticated', `The session of user ${account.userId} has ended`);
  }
}

const offlineClients = new WeakSet<FirebaseClient>();

/** Following the device's network state spares the SDK its reconnection backoff. */
export async function setFirestoreOnline(
  firebase: FirebaseClient,
  isOnline: boolean,
): Promise<void> {
  if (!isOnline) {
    offlineClients.add(firebase);
    await disableNetwork(firebase.firestore);
  } else if (offlineClients.delete(firebase)) {
    // On a client that is already online, this call would abandon the open stream for a second one.
    await enableNetwork(firebase.firestore);
  }
}

export async function restartFirestoreConnection({firestore}: FirebaseClient): Promise<void> {
  // The SDK runs these in call order.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
