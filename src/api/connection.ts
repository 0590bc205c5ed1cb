import {onAuthStateChanged, signOut} from 'firebase/auth';
import {disableNetwork, doc, enableNetwork, getDocFromServer} from 'firebase/firestore';
import type {Unsubscribe} from '../utils/emitter';
import {getErrorCode} from './errorCode';
import type {FirebaseClient} from './firebaseClient';

export interface AccountIdentity {
  userId: string;
  email: string;
}

const CONNECTION_ERROR_CODES = [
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
export async function fetchIsSessionValid(
  firebase: FirebaseClient,
  userId: string,
): Promise<boolean> {
  const user = firebase.auth.currentUser;
  if (user?.uid !== userId) {
    return false;
  }
  try {
    await user.getIdToken(true);
    const snapshot = await getDocFromServer(doc(firebase.firestore, 'users', userId));
    return !snapshot.get('deletedAt');
  } catch (error) {
    if (isAccessError(error)) {
      return false;
    }
    throw error;
  }
}

/** Following the device's network state spares the SDK its reconnection backoff. */
export function setFirestoreOnline(firebase: FirebaseClient, isOnline: boolean): Promise<void> {
  return isOnline ? enableNetwork(firebase.firestore) : disableNetwork(firebase.firestore);
}
