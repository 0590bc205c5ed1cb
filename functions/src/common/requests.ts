import {parseStoredDocument, type User} from '@pitchfolio/domain';
import {type CallableRequest, HttpsError} from 'firebase-functions/https';
import type {z} from 'zod';
import {getUserReference} from './getUserReference';

/** Returns `request.data` as parsed by `schema`, or throws `invalid-argument`. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  request: CallableRequest,
): z.output<Schema> {
  const result = schema.safeParse(request.data);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new HttpsError('invalid-argument', `data.${issue.path.join('.')}: ${issue.message}`);
  }
  return result.data;
}

/**
 * Returns the caller's user document, or throws `unauthenticated`. An ID token outlives account
 * deletion and session revocation by up to an hour, so both are checked here.
 */
export async function authenticateCaller(request: CallableRequest): Promise<User> {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'The request has no ID token');
  }
  const {uid, token} = request.auth;
  const data = (await getUserReference(uid).get()).data();
  if (data?.deletedAt || token.auth_time < (data?.sessionsValidAfter ?? 0)) {
    throw new HttpsError('unauthenticated', `The session of user ${uid} has ended`);
  }
  // A client can write the stored `email`, so the token's address replaces it.
  const user = parseStoredDocument('users', uid, {...data, ownerId: uid, email: token.email});
  if (!user) {
    throw new HttpsError('data-loss', `The document of user ${uid} is malformed`);
  }
  return user;
}
