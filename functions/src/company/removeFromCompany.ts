import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {transferCompanyPlaybooks, unpublishCompanyPlaybooks} from './companyPlaybooks';
import {getMember, setUserMembership} from './membership';
import {
  getCompanyReference,
  getDepartureReference,
  getMembersReference,
  getUserReference,
} from './references';
import {readAssignedPage, withdrawAssignedPage} from './withdrawal';

/**
 * Ends access in both directions with the commit of `transaction`. Assigned documents beyond its
 * one page are hidden by `departingMemberIds` until `finishDeparture` has withdrawn them.
 * A company ends with its last member.
 */
export async function endMembership(
  transaction: Transaction,
  companyId: string,
  memberId: string,
): Promise<void> {
  const companyReference = getCompanyReference(companyId);
  const member = await getMember(transaction, companyId, memberId);
  const isOnlyMember = (await transaction.get(getMembersReference(companyId).limit(2))).size === 1;
  const assignedPage = await readAssignedPage(transaction, companyId, memberId);

  if (isOnlyMember) {
    await unpublishCompanyPlaybooks(transaction, companyId, memberId);
  } else if (member.role === 'admin') {
    await transferCompanyPlaybooks(transaction, companyId, memberId);
  }
  transaction.delete(getMembersReference(companyId).doc(memberId));
  setUserMembership(transaction, memberId, {companyId: null, role: null});

  withdrawAssignedPage(transaction, assignedPage);
  if (!assignedPage.isLast) {
    transaction.create(getDepartureReference(memberId), {companyId});
    transaction.update(companyReference, {departingMemberIds: FieldValue.arrayUnion(memberId)});
  }
  if (isOnlyMember) {
    transaction.delete(companyReference);
  }
}

/** Takes `userId` out of their company, if any. Throws `lastAdmin` if it would have no admin. */
export async function removeFromCompany(userId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const companyId = (await transaction.get(getUserReference(userId))).get('companyId');
    if (companyId) {
      await endMembership(transaction, companyId, userId);
    }
  });
}
