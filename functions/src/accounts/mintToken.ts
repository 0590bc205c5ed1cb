import {randomBytes} from 'node:crypto';
import {emailCredentialSchema, type MintTokenResponse} from '@pitchfolio/domain';
import {onCall} from 'firebase-functions/https';
import {auth} from '../common/admin';
import {parseRequest} from '../common/requests';
import {findAuthUser, resetCredentials} from './authUsers';
import {redeemSignInChallenge} from './signInChallenges';

/** Exchanges an emailed link or code for a custom token, creating the account on first use. */
export const mintToken = onCall(async (request): Promise<MintTokenResponse> => {
  const credential = parseRequest(emailCredentialSchema, request);
  await redeemSignInChallenge(credential);

  const {email} = credential;
  const user = (await findAuthUser(email)) ?? (await auth.createUser({email, emailVerified: true}));

  // Anyone can register an address, so its password is trusted only if the caller signed in with it.
  const isPasswordRemoved = !user.emailVerified && request.auth?.uid !== user.uid;
  if (isPasswordRemoved) {
    // Unlinking the password provider would also remove the address.
    await resetCredentials(user.uid, randomBytes(32).toString('base64url'));
  } else if (!user.emailVerified) {
    await auth.updateUser(user.uid, {emailVerified: true});
  }
  return {customToken: await auth.createCustomToken(user.uid), isPasswordRemoved};
});
