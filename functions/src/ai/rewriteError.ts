import type {PersonaliseFailureReason} from '@pitchfolio/domain';
import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/https';

const ERROR_CODES: Record<PersonaliseFailureReason, FunctionsErrorCode> = {
  notConfigured: 'failed-precondition',
  noConsent: 'failed-precondition',
  timeout: 'deadline-exceeded',
  providerError: 'unavailable',
  truncated: 'aborted',
  linkDropped: 'aborted',
  linkAdded: 'aborted',
};

export function buildRewriteError(reason: PersonaliseFailureReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, {reason});
}
