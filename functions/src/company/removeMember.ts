import {removeMemberRequestSchema} from '@pitchfolio/domain';
import {onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {authenticateCaller, parseRequest} from '../common/requests';
import {getAdministeredCompanyId} from './membership';
import {endMembership} from './removeFromCompany';
import {advanceDeparture} from './withdrawal';

export const removeMember = onCall(async (request): Promise<void> => {
  const user = await authenticateCaller(request);
  const {memberId} = parseRequest(removeMemberRequestSchema, request);

  await firestore.runTransaction(async transaction => {
    const companyId = await getAdministeredCompanyId(transaction, user.id);
    await endMembership(transaction, companyId, memberId);
  });
  await advanceDeparture(memberId);
});
