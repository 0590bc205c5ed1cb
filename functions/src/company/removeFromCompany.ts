import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {getUserReference} from '../common/getUserReference';
import {transferCompanyPlaybooks, unpublishCompanyPlaybooks} from './companyPlaybooks';
import {getMember, setUserMembership} from './membership';
import {getCompanyReference, getDepartureReference, getMembersReference} from './references';
import {advanceDeparture} from './withdrawal';

/**
 * Ends access in both directions with the commit of `transaction`: `departingMemberIds` hides the
 * member's assigned documents until they are all withdrawn. A company ends with its last member.
 */
export async function endMembership(
  transaction: Transaction,
  companyId: string,
  memberId: string,
): Promise<void> {
  const companyReference = getCompanyReference(companyId);
  const member = await getMember(transaction, companyId, memberId);
  const isOnlyMember = (await transaction.get(getMembersReference(companyId).limit(2))).size === 1;

  if (isOnlyMember) {
    await unpublishCompanyPlaybooks(transaction, companyId, memberId);
    transaction.delete(companyReference);
  } else {
    if (member.role === 'admin') {
      await transferCompanyPlaybooks(transaction, companyId, memberId);
    }
    transaction.update(companyReference, {departingMemberIds: FieldValue.arrayUnion(memberId)});
  }
  transaction.delete(getMembersReference(companyId).doc(memberId));
  transaction.create(getDepartureReference(memberId), {companyId});
  setUserMembership(transaction, memberId, {companyId: null, role: null});
}

/** Takes `userId` out of their company, if any. Throws `lastAdmin` if it would have no admin. */
export async function removeFromCompany(userId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const companyId = (await transaction.get(getUserReference(userId))).get('companyId');
    if (companyId) {
      await endMembership(transaction, companyId, userId);
    }
  });
  // Most departures fit one page, and need not wait for finishDeparture to start.
  await advanceDeparture(userId);
}
