import {InputError, type List, type User} from '@pitchfolio/domain';
import {assignmentStrings} from '../../constants/strings/company';
import type {Transaction} from '../../database/database';
import {getUser} from '../../database/repositories/users';
import type {ServiceContext} from '../context';

/**
 * Runs `work`, which must write assignment fields only. The server denies an assignment that was
 * queued before the user left the company, and the whole transaction is then dropped.
 */
export function runAssignmentTransaction<Result>(
  context: ServiceContext,
  work: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(
    async transaction => work(transaction, await getUser(transaction, context.userId)),
    {discardNotice: assignmentStrings.discardNotice},
  );
}

/** Throws an InputError when `isShared` is true and `user` has no company. */
export function buildSharingFields(
  user: User,
  isShared: boolean,
): Pick<List, 'sharedWithCompany' | 'companyId'> {
  if (isShared && !user.companyId) {
    throw new InputError(assignmentStrings.noCompany);
  }
  return {sharedWithCompany: isShared, companyId: isShared ? user.companyId : null};
}
