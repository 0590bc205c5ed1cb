import type {Profile, User} from '@pitchfolio/domain';
import {updateUser} from '../../database/repositories/users';
import type {ServiceContext} from '../context';

export type ProfileChanges = Partial<
  Profile & Pick<User, 'email' | 'isOnboarded' | 'hasAiConsent'>
>;

export function updateProfile(context: ServiceContext, changes: ProfileChanges): Promise<void> {
  return context.database.runTransaction(transaction =>
    updateUser(transaction, context.userId, changes),
  );
}
