import type {
  EmailCredential,
  MintTokenResponse,
  PasswordCredential,
  ResetPasswordRequest,
  SignInLinkRequest,
} from '@pitchfolio/domain';
import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import type {Unsubscribe} from '../utils/emitter';
import {callFunction} from './callFunction';
import type {FirebaseClient} from './firebaseClient';

interface SignInResult {
  isPasswordRemoved: boolean;
}

/** Returns null until Auth has loaded its user, and when the session has expired. */
export function isEmailConfirmed(firebase: FirebaseClient): boolean | null {
  return firebase.auth.currentUser?.emailVerified ?? null;
}

/** Calls `listener` after a sign-in, a sign-out, a token refresh and an address confirmation. */
export function subscribeToAuthUser(firebase: FirebaseClient, listener: () => void): Unsubscribe {
  return onIdTokenChanged(firebase.auth, () => listener());
}

/** Fetches a new ID token and user record, unless the token already shows a confirmed address. */
export async function refreshEmailConfirmation(firebase: FirebaseClient): Promise<void> {
  await firebase.auth.authStateReady();
  const user = firebase.auth.currentUser;
  if (!user || (await user.getIdTokenResult()).claims.email_verified) {
    return;
  }
  // Functions read the token's claim, so the token is replaced before `emailVerified` changes.
  await user.getIdToken(true);
  await user.reload();
}

export async function createPasswordAccount(
  firebase: FirebaseClient,
  {email, password}: PasswordCredential,
): Promise<void> {
  await createUserWithEmailAndPassword(firebase.auth, email, password);
}

export async function signInWithPassword(
  firebase: FirebaseClient,
  {email, password}: PasswordCredential,
): Promise<void> {
  await signInWithEmailAndPassword(firebase.auth, email, password);
}

export function requestSignInLink(
  firebase: FirebaseClient,
  request: SignInLinkRequest,
): Promise<void> {
  return callFunction(firebase, 'requestSignInLink', request);
}

export async function signInWithEmailCredential(
  firebase: FirebaseClient,
  credential: EmailCredential,
): Promise<SignInResult> {
  const response = await callFunction<MintTokenResponse>(firebase, 'mintToken', credential);
  await signInWithCustomToken(firebase.auth, response.customToken);
  return {isPasswordRemoved: response.isPasswordRemoved};
}

export async function confirmEmail(
  firebase: FirebaseClient,
  credential: EmailCredential,
): Promise<void> {
  await firebase.auth.authStateReady();
  await callFunction(firebase, 'confirmEmail', credential);
  await refreshEmailConfirmation(firebase);
}

/** Sets the new password and signs in with it. */
export async function resetPassword(
  firebase: FirebaseClient,
  request: ResetPasswordRequest,
): Promise<void> {
  await callFunction(firebase, 'resetPassword', request);
  await signInWithPassword(firebase, {email: request.credential.email, password: request.password});
}

export function deleteServerAccount(firebase: FirebaseClient): Promise<void> {
  return callFunction(firebase, 'deleteAccount', {});
}
