import {replaceInviteCodeRequestSchema} from '@pitchfolio/domain';
import {onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {authenticateCaller, parseRequest} from '../common/requests';
import {generateInviteCode} from './inviteCodes';
import {getAdministeredCompanyId} from './membership';
import {getCompanyReference} from './references';

/** Replaces the invite code for `role`. Members who joined with the old code stay. */
export const replaceInviteCode = onCall(async (request): Promise<void> => {
  const user = await authenticateCaller(request);
  const {role} = parseRequest(replaceInviteCodeRequestSchema, request);

  const code = await generateInviteCode();
  await firestore.runTransaction(async transaction => {
    const companyId = await getAdministeredCompanyId(transaction, user.id);
    transaction.update(getCompanyReference(companyId), {[`inviteCodes.${role}`]: code});
  });
});
