import type {User} from '@pitchfolio/domain';
import {auth} from '../common/admin';
import {buildRefusal} from '../common/buildRefusal';

/**
 * Throws `senderUnconfirmed` unless `sender.email` is the account's current, confirmed address. It
 * reads Auth, because the claims in an ID token can be an hour old.
 */
export async function assertConfirmedSender(sender: User): Promise<void> {
  const {email, emailVerified} = await auth.getUser(sender.id);
  if (!emailVerified || email !== sender.email) {
    throw buildRefusal('senderUnconfirmed', `The address of user ${sender.id} is not confirmed`);
  }
}
