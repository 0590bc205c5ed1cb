import type {PasswordCredential} from '@pitchfolio/domain';
import {createPasswordAccount, requestSignInLink} from '../../api/auth';
import type {FirebaseClient} from '../../api/firebaseClient';

/** Creates the account and signs in. The account is usable even when its confirmation is not sent. */
export async function signUp(
  firebase: FirebaseClient,
  credential: PasswordCredential,
): Promise<{isConfirmationSent: boolean}> {
  await createPasswordAccount(firebase, credential);
  const [confirmation] = await Promise.allSettled([
    requestSignInLink(firebase, {email: credential.email, purpose: 'confirmEmail'}),
  ]);
  return {isConfirmationSent: confirmation.status === 'fulfilled'};
}
