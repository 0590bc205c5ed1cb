import type {FirebaseClient} from '../../src/api/firebaseClient';
import {registerCleanup} from './cleanup';
import {callAuthEmulator, type TestAccount} from './server';
import {connectFirebase, disconnectFirebase} from './testClient';

/** Connects to the emulators until the test ends, signed in to `account` if one is given. */
export async function connectClient(account: TestAccount | null = null) {
  const firebase = await connectFirebase(account);
  registerCleanup(() => disconnectFirebase(firebase));
  return firebase;
}

/** Makes the client's sign-in an hour old. The emulator derives `auth_time` from `lastLoginAt`. */
export async function backdateSignIn(firebase: FirebaseClient) {
  const user = firebase.auth.currentUser!;
  await callAuthEmulator('accounts:update', {
    localId: user.uid,
    lastLoginAt: String(Date.now() - 3_600_000),
  });
  await user.getIdToken(true);
}
