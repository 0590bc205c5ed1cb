import {joinCompanyRequestSchema} from '@pitchfolio/domain';
import {onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {buildRefusal} from '../common/buildRefusal';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {authenticateCaller, parseRequest} from '../common/requests';
import {findInvitation} from './inviteCodes';
import {addMember, assertCanJoin} from './membership';
import {getCompanyReference} from './references';

const JOIN_ATTEMPT_LIMIT: RateLimit = {name: 'joinCompany', maxCount: 10, windowMs: 60 * 60_000};

/** Adds the caller to the company that issued `code`, in the role that the code is for. */
export const joinCompany = onCall(async (request): Promise<void> => {
  const user = await authenticateCaller(request);
  const {code} = parseRequest(joinCompanyRequestSchema, request);
  await consumeRateLimit(JOIN_ATTEMPT_LIMIT, user.id);

  const invitation = await findInvitation(code);
  if (!invitation) {
    throw buildRefusal('unknownInviteCode', 'data.code matches no company');
  }
  const {company, role} = invitation;
  await firestore.runTransaction(async transaction => {
    await assertCanJoin(transaction, user.id);
    const currentCompany = await transaction.get(getCompanyReference(company.id));
    if (currentCompany.get(`inviteCodes.${role}`) !== code) {
      throw buildRefusal('unknownInviteCode', 'data.code was revoked during the request');
    }
    addMember(transaction, company, user, role);
  });
});
