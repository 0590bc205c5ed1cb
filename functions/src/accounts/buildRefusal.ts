import type {AccountRefusalReason} from '@pitchfolio/domain';
import {HttpsError} from 'firebase-functions/https';

/** Returns an error whose `reason` the app translates for the user. */
export function buildRefusal(reason: AccountRefusalReason, message: string): HttpsError {
  return new HttpsError('failed-precondition', message, {reason});
}
