import {type Company, createCompanyRequestSchema} from '@pitchfolio/domain';
import {onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {authenticateCaller, parseRequest} from '../common/requests';
import {generateInviteCode} from './inviteCodes';
import {addMember, assertCanJoin} from './membership';

/** Creates a company whose first admin is the caller. */
export const createCompany = onCall(async (request): Promise<void> => {
  const user = await authenticateCaller(request);
  const {name} = parseRequest(createCompanyRequestSchema, request);

  const [employee, partner] = await Promise.all([generateInviteCode(), generateInviteCode()]);
  const reference = firestore.collection('companies').doc();
  const company: Omit<Company, 'id'> = {
    name,
    inviteCodes: {employee, partner},
    departingMemberIds: [],
    createdBy: user.id,
    createdAt: Date.now(),
  };
  await firestore.runTransaction(async transaction => {
    await assertCanJoin(transaction, user.id);
    transaction.create(reference, company);
    addMember(transaction, {id: reference.id, name}, user, 'admin');
  });
});
