import {signInLinkRequestSchema} from '@pitchfolio/domain';
import {onCall} from 'firebase-functions/https';
import {defineString} from 'firebase-functions/params';
import {buildRefusal} from '../common/buildRefusal';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {parseRequest} from '../common/requests';
import {MAIL_SECRETS, sendMail} from '../mail';
import {createSignInChallenge} from './signInChallenges';
import {buildSignInMail} from './signInMail';

const signInPageUrl = defineString('SIGN_IN_PAGE_URL');

const HOUR_MS = 60 * 60 * 1000;
const ADDRESS_LIMIT: RateLimit = {name: 'signInLinkByAddress', maxCount: 5, windowMs: HOUR_MS};
const IP_LIMIT: RateLimit = {name: 'signInLinkByIp', maxCount: 100, windowMs: HOUR_MS};

/** Emails a one-time link and code. It never looks up the account, so it cannot reveal one. */
export const requestSignInLink = onCall({secrets: MAIL_SECRETS}, async (request): Promise<void> => {
  const linkRequest = parseRequest(signInLinkRequestSchema, request);

  // Google's front end appends the caller's IP address. The caller can forge earlier entries.
  const callerIp = request.rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  if (callerIp) {
    await consumeRateLimit(IP_LIMIT, callerIp);
  }
  await consumeRateLimit(ADDRESS_LIMIT, linkRequest.email);

  const secrets = await createSignInChallenge(linkRequest.email);
  const outcome = await sendMail(buildSignInMail(linkRequest, secrets, signInPageUrl.value()));
  if (outcome !== 'accepted') {
    throw buildRefusal('emailNotSent', `The SMTP outcome was ${outcome}`);
  }
});
