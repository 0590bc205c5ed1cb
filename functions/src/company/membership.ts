import {
  type Company,
  type CompanyMember,
  companyMemberSchema,
  type Role,
  type User,
} from '@pitchfolio/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {buildRefusal} from '../common/buildRefusal';
import {addSyncedAt} from '../common/documents';
import {getUserReference} from '../common/getUserReference';
import {getDepartureReference, getMembersReference} from './references';

// Membership is read inside the transaction that changes it, so concurrent calls cannot put a user
// in two companies or leave a company without an admin.

/** Returns the id of the company that `userId` administers, or throws `notAdmin`. */
export async function getAdministeredCompanyId(
  transaction: Transaction,
  userId: string,
): Promise<string> {
  const user = await transaction.get(getUserReference(userId));
  if (user.get('role') !== 'admin') {
    throw buildRefusal(
      'notAdmin',
      `User ${userId} must have role "admin", got "${user.get('role')}"`,
    );
  }
  return user.get('companyId');
}

export async function getMember(
  transaction: Transaction,
  companyId: string,
  memberId: string,
): Promise<CompanyMember> {
  const member = await transaction.get(getMembersReference(companyId).doc(memberId));
  if (!member.exists) {
    throw buildRefusal('memberNotFound', `memberId ${memberId} is not in company ${companyId}`);
  }
  return companyMemberSchema.parse({...member.data(), id: memberId});
}

/** Throws unless `userId` can become a member of a company. */
export async function assertCanJoin(transaction: Transaction, userId: string): Promise<void> {
  const [user, departure] = await transaction.getAll(
    getUserReference(userId),
    getDepartureReference(userId),
  );
  if (user.get('deletedAt')) {
    throw new HttpsError('unauthenticated', `User ${userId} is deleted`);
  }
  if (user.get('companyId')) {
    throw buildRefusal(
      'alreadyMember',
      `User ${userId} is already in company ${user.get('companyId')}`,
    );
  }
  if (departure.exists) {
    throw buildRefusal(
      'departurePending',
      `User ${userId} still has documents assigned to company ${departure.get('companyId')}`,
    );
  }
}

/** Sets the fields of the user document that rules and phones read. */
export function setUserMembership(
  transaction: Transaction,
  userId: string,
  membership: Pick<User, 'companyId' | 'role'>,
): void {
  transaction.set(getUserReference(userId), addSyncedAt({ownerId: userId, ...membership}), {
    merge: true,
  });
}

export function addMember(
  transaction: Transaction,
  company: Pick<Company, 'id' | 'name'>,
  user: User,
  role: Role,
): void {
  const member: Omit<CompanyMember, 'id'> = {
    name: user.name,
    email: user.email,
    role,
    companyName: company.name,
  };
  transaction.create(getMembersReference(company.id).doc(user.id), member);
  setUserMembership(transaction, user.id, {companyId: company.id, role});
}
