import type {SendShareEmailRequest, Share} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';
import {selectCount} from '../documents';

export async function storeRequestedAttempt(
  transaction: Transaction,
  {shareId, attemptNumber}: SendShareEmailRequest,
): Promise<void> {
  await transaction.write(
    'requestedAttempts',
    `DELETE FROM requestedAttempts
     WHERE shareId = ? OR shareId NOT IN (SELECT id FROM shares WHERE status = 'queued')`,
    [shareId],
  );
  await transaction.write(
    'requestedAttempts',
    'INSERT INTO requestedAttempts (shareId, attemptNumber) VALUES (?, ?)',
    [shareId, attemptNumber],
  );
}

export function deleteRequestedAttempt(transaction: Transaction, shareId: string): Promise<void> {
  return transaction.write('requestedAttempts', 'DELETE FROM requestedAttempts WHERE shareId = ?', [
    shareId,
  ]);
}

/** Returns whether the server may have made an attempt that `share` does not show yet. */
export async function hasUnresolvedAttempt(source: Queryable, share: Share): Promise<boolean> {
  const attemptCount = await selectCount(
    source,
    'SELECT count(*) FROM requestedAttempts WHERE shareId = ? AND attemptNumber > ?',
    [share.id, share.attemptCount],
  );
  return attemptCount > 0;
}
