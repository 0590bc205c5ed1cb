import {emailCredentialSchema} from '@pitchfolio/domain';
import {HttpsError, onCall} from 'firebase-functions/https';
import {auth} from '../common/admin';
import {authenticateCaller, parseRequest} from '../common/requests';
import {redeemSignInChallenge} from './signInChallenges';

/** Confirms the caller's own address. Unlike `mintToken`, it can never remove a password. */
export const confirmEmail = onCall(async (request): Promise<void> => {
  const caller = await authenticateCaller(request);
  const credential = parseRequest(emailCredentialSchema, request);
  // The account's address can have changed since the ID token was issued.
  const {email} = await auth.getUser(caller.id);
  if (credential.email !== email) {
    throw new HttpsError('permission-denied', `data.email is not the address of user ${caller.id}`);
  }

  await redeemSignInChallenge(credential);
  await auth.updateUser(caller.id, {email, emailVerified: true});
});
