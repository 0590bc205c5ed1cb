import type {CompanyRefusalReason} from '@pitchfolio/domain';
import {HttpsError} from 'firebase-functions/https';

/** Returns an error whose `reason` the app translates for the user. */
export function buildCompanyRefusal(reason: CompanyRefusalReason, message: string): HttpsError {
  const code = reason === 'notAdmin' ? 'permission-denied' : 'failed-precondition';
  return new HttpsError(code, message, {reason});
}
