import type {SnapshotObserver} from '../../api/companyListeners';
import type {Unsubscribe} from '../../utils/emitter';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Keeps the listener of `openListener` open: after each error it reopens with a growing delay. */
export function listenWithRetry<Snapshot>(
  openListener: (observer: SnapshotObserver<Snapshot>) => Unsubscribe,
  observer: SnapshotObserver<Snapshot>,
): Unsubscribe {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeListener: Unsubscribe;

  function startAttempt(): void {
    closeListener = openListener({
      onNext(snapshot) {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        observer.onNext(snapshot);
      },
      onError(error) {
        retryTimer = setTimeout(startAttempt, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        observer.onError(error);
      },
    });
  }

  startAttempt();
  return () => {
    clearTimeout(retryTimer);
    closeListener();
  };
}
