import {FirebaseError} from 'firebase/app';
import type {NetworkAdapter} from '../platform';

// Long enough for a full batch on a slow connection. Android's HTTP client has no timeout.
const RESPONSE_TIMEOUT_MS = 90_000;

/**
 * Resolves like `sendRequest`, or rejects with `unavailable` when the phone is offline, goes
 * offline or gets no response. The server may still apply an abandoned request.
 */
export function awaitResponse<Response>(
  network: NetworkAdapter,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const error = new FirebaseError('unavailable', 'The request got no response');
  if (!network.isOnline()) {
    return Promise.reject(error);
  }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(abandonRequest, RESPONSE_TIMEOUT_MS);
    const unsubscribe = network.subscribe(isOnline => isOnline || abandonRequest());

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
    }

    function abandonRequest(): void {
      stopWaiting();
      reject(error);
    }

    sendRequest().then(resolve, reject).finally(stopWaiting);
  });
}
