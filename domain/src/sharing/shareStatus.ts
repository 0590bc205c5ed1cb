import type {Share, ShareStatus} from '../model';

export type ShareDisplayStatus = ShareStatus | 'unknown' | 'cancelled';

/** Separates the `failed` shares that may have been sent, and those that were never attempted. */
export function getDisplayStatus(
  share: Pick<Share, 'status' | 'failureReason'>,
): ShareDisplayStatus {
  switch (share.status === 'failed' && share.failureReason) {
    case 'unknownOutcome':
      return 'unknown';
    case 'optedOut':
    case 'contactDeleted':
    case 'contactWithdrawn':
      return 'cancelled';
    default:
      return share.status;
  }
}

export function isSharePending({status}: Pick<Share, 'status'>): boolean {
  return status === 'queued' || status === 'sending';
}
