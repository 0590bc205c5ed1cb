import type {AccountRefusalReason, CompanyRefusalReason} from '@pitchfolio/domain';
import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/https';

type RefusalReason = AccountRefusalReason | CompanyRefusalReason;

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  notAdmin: 'permission-denied',
  rateLimited: 'resource-exhausted',
};

/** Returns an error whose `reason` the app translates for the user. */
export function buildRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, {reason});
}
