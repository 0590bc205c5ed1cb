import {subscribeToAuthUser} from '../../api/auth';
import type {Unsubscribe} from '../../utils/emitter';
import {createSerialRunner} from '../../utils/serialRunner';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';
import {sendQueuedShares, type SendPassResult} from './sendQueuedShares';

const MIN_PASS_DELAY_MS = 2_000;
const MAX_FAILED_CALL_DELAY_MS = 120_000;

/** Sends queued emails after each sync cycle, on address confirmation and when a backoff ends. */
export function startSendQueue(context: ServiceContext): Unsubscribe {
  let passTimer: ReturnType<typeof setTimeout> | undefined;
  let failedPassCount = 0;
  let isStopped = false;

  function scheduleNextPass({retryDelaysMs, hasFailedCall}: SendPassResult): void {
    const backoffMs = Math.min(MIN_PASS_DELAY_MS * 2 ** failedPassCount, MAX_FAILED_CALL_DELAY_MS);
    const delaysMs = hasFailedCall ? [...retryDelaysMs, backoffMs] : retryDelaysMs;
    failedPassCount = hasFailedCall ? failedPassCount + 1 : 0;

    clearTimeout(passTimer);
    if (delaysMs.length > 0 && !isStopped) {
      passTimer = setTimeout(requestPass, Math.max(MIN_PASS_DELAY_MS, Math.min(...delaysMs)));
    }
  }

  const requestPass = createSerialRunner(async () => {
    try {
      scheduleNextPass(await sendQueuedShares(context));
    } catch (error) {
      reportError('Send queue', error);
      scheduleNextPass({retryDelaysMs: [], hasFailedCall: true});
    }
  });

  const unsubscribers = [
    context.sync.subscribeToCycles(requestPass),
    subscribeToAuthUser(context.firebase, requestPass),
    // Timers do not run while the app is suspended.
    context.adapters.foreground.subscribe(isInForeground => isInForeground && requestPass()),
  ];
  return () => {
    isStopped = true;
    clearTimeout(passTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
