import {HttpsError} from 'firebase-functions/https';
import {auth} from '../common/admin';

/**
 * Throws `failed-precondition` unless the user's own address is confirmed. It reads Auth, because
 * the claim in an ID token can be an hour old.
 */
export async function assertConfirmedSender(userId: string): Promise<void> {
  const {emailVerified} = await auth.getUser(userId);
  if (!emailVerified) {
    throw new HttpsError('failed-precondition', `The address of user ${userId} is not confirmed`, {
      reason: 'senderUnconfirmed',
    });
  }
}
