import {personaliseRequestSchema, type PersonaliseResponse} from '@pitchfolio/domain';
import {type CallableRequest, onCall} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {authenticateCaller, parseRequest} from '../common/requests';
import {buildRewriteError} from './rewriteError';
import {rewriteMessage} from './rewriteMessage';
import {AI_SECRETS, getAiSettings} from './settings';

async function personaliseMessage(request: CallableRequest): Promise<PersonaliseResponse> {
  const user = await authenticateCaller(request);
  const rewriteRequest = parseRequest(personaliseRequestSchema, request);
  if (!user.hasAiConsent) {
    throw buildRewriteError('noConsent', `hasAiConsent is false for user ${user.id}`);
  }
  try {
    return {text: await rewriteMessage(getAiSettings(), rewriteRequest)};
  } catch (error) {
    // The platform does not log an HttpsError, and the operator needs to see endpoint failures.
    logger.info('Rewrite failed', {userId: user.id, cause: String(error)});
    throw error;
  }
}

export const personalise = onCall({secrets: AI_SECRETS}, personaliseMessage);
