import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from './admin';
import {buildRefusal} from './buildRefusal';
import {hashText} from './hashText';

export interface RateLimit {
  /** Separates this limit's counters from those of other limits. */
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one request by `subject`, such as a user id or an email address, or throws
 * `rateLimited`. A window starts with its first request.
 */
export async function consumeRateLimit(limit: RateLimit, subject: string): Promise<void> {
  const reference = firestore.collection('rateLimits').doc(`${limit.name}-${hashText(subject)}`);
  await firestore.runTransaction(async transaction => {
    const counter = (await transaction.get(reference)).data();
    const now = Date.now();
    if (!counter || counter.expiresAt.toMillis() <= now) {
      transaction.set(reference, {count: 1, expiresAt: Timestamp.fromMillis(now + limit.windowMs)});
      return;
    }
    if (counter.count >= limit.maxCount) {
      throw buildRefusal(
        'rateLimited',
        `${limit.name} allows ${limit.maxCount} requests in ${limit.windowMs} ms`,
      );
    }
    transaction.update(reference, {count: counter.count + 1});
  });
}
