import {changeMemberRoleRequestSchema} from '@pitchfolio/domain';
import {onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {authenticateCaller, parseRequest} from '../common/requests';
import {transferCompanyPlaybooks} from './companyPlaybooks';
import {getAdministeredCompanyId, getMember, setUserMembership} from './membership';
import {getMembersReference} from './references';

export const changeMemberRole = onCall(async (request): Promise<void> => {
  const user = await authenticateCaller(request);
  const {memberId, role} = parseRequest(changeMemberRoleRequestSchema, request);

  await firestore.runTransaction(async transaction => {
    const companyId = await getAdministeredCompanyId(transaction, user.id);
    const member = await getMember(transaction, companyId, memberId);
    if (member.role === 'admin' && role !== 'admin') {
      await transferCompanyPlaybooks(transaction, companyId, memberId);
    }
    transaction.update(getMembersReference(companyId).doc(memberId), {role});
    setUserMembership(transaction, memberId, {companyId, role});
  });
});
