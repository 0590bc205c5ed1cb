import type {Share, ShareFailureReason} from '@pitchfolio/domain';
import type {SendOutcome} from '../mail';

export const SEND_FUNCTION_TIMEOUT_SECONDS = 60;

// Longer than the function's timeout, so that a running attempt never expires.
const ATTEMPT_LEASE_MS = (SEND_FUNCTION_TIMEOUT_SECONDS + 30) * 1000;

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

export function buildAttemptChanges(share: Share, now: number): Partial<Share> {
  return {
    status: 'sending',
    attemptCount: share.attemptCount + 1,
    nextAttemptAt: now + ATTEMPT_LEASE_MS,
  };
}

export function buildFailureChanges(failureReason: ShareFailureReason): Partial<Share> {
  return {status: 'failed', failureReason, isFailureDismissed: false, nextAttemptAt: null};
}

export function buildOutcomeChanges(
  share: Share,
  outcome: SendOutcome,
  now: number,
): Partial<Share> {
  if (outcome === 'accepted') {
    return {status: 'sent', sentAt: now, nextAttemptAt: null};
  }
  const retryDelayMs: number | undefined = RETRY_DELAYS_MS[share.retryCount];
  if (outcome === 'temporaryFailure' && retryDelayMs !== undefined) {
    return {status: 'queued', retryCount: share.retryCount + 1, nextAttemptAt: now + retryDelayMs};
  }
  return buildFailureChanges(outcome);
}
