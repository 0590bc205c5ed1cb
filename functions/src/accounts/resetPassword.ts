import {resetPasswordRequestSchema} from '@pitchfolio/domain';
import {onCall} from 'firebase-functions/https';
import {buildRefusal} from '../common/buildRefusal';
import {parseRequest} from '../common/requests';
import {findAuthUser, resetCredentials} from './authUsers';
import {redeemSignInChallenge} from './signInChallenges';

/** Sets a new password for the holder of an emailed link or code, and ends all sessions. */
export const resetPassword = onCall(async (request): Promise<void> => {
  const {credential, password} = parseRequest(resetPasswordRequestSchema, request);
  await redeemSignInChallenge(credential);

  const user = await findAuthUser(credential.email);
  if (!user) {
    throw buildRefusal('accountNotFound', 'No account has the address in data.credential.email');
  }
  await resetCredentials(user.uid, password);
});
