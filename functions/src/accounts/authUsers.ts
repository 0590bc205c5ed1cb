import {setTimeout} from 'node:timers/promises';
import {FirebaseAuthError, type UserRecord} from 'firebase-admin/auth';
import {auth} from '../common/admin';
import {getUserReference} from '../common/getUserReference';

export async function findAuthUser(email: string): Promise<UserRecord | null> {
  return auth.getUserByEmail(email).catch(ignoreMissingUser);
}

/** Also succeeds when `userId` has been deleted already. */
export async function deleteAuthUser(userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingUser);
}

function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
    return null;
  }
  throw error;
}

/**
 * Gives the account to the proven owner of its address: replaces the password, ends every session
 * and, last, confirms the address. A sign-in made after this resolves is valid.
 */
export async function resetCredentials(userId: string, password: string): Promise<void> {
  await auth.updateUser(userId, {password});

  // `auth_time` counts whole seconds, so the cut-off is the start of the next second.
  const sessionsValidAfter = Math.floor(Date.now() / 1000) + 1;
  await getUserReference(userId).set({ownerId: userId, sessionsValidAfter}, {merge: true});
  await setTimeout(Math.max(0, sessionsValidAfter * 1000 - Date.now()));
  await auth.revokeRefreshTokens(userId);

  await auth.updateUser(userId, {emailVerified: true});
}
