import {onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {buildRefusal} from '../common/buildRefusal';
import {getUserReference} from '../common/getUserReference';
import {authenticateCaller} from '../common/requests';
import {removeFromCompany} from '../company/removeFromCompany';
import {deleteAuthUser} from './authUsers';
import {getChallengeReference} from './signInChallenges';

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;

/** Closes the caller's account. `purgeAccount` then deletes its documents. */
export const deleteAccount = onCall(async (request): Promise<void> => {
  // A repeat after a lost response must succeed, or the phone would never erase its copy.
  if (request.auth && (await getUserReference(request.auth.uid).get()).get('deletedAt')) {
    return;
  }

  const user = await authenticateCaller(request);
  const signInAgeSeconds = Math.floor(Date.now() / 1000) - (request.auth?.token.auth_time ?? 0);
  if (signInAgeSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw buildRefusal(
      'recentSignInRequired',
      `auth_time must be at most ${MAX_SIGN_IN_AGE_SECONDS} s old, got ${signInAgeSeconds} s`,
    );
  }

  // This refuses a company's last admin, so it precedes every irreversible step.
  await removeFromCompany(user.id);

  // The marker replaces the profile and stays, because rules read it to refuse later uploads.
  await firestore
    .batch()
    .set(getUserReference(user.id), {ownerId: user.id, deletedAt: Date.now()})
    .set(firestore.collection('accountDeletions').doc(user.id), {})
    .delete(getChallengeReference(user.email))
    .commit();
  await deleteAuthUser(user.id);
});
