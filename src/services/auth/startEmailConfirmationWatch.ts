import {refreshEmailConfirmation} from '../../api/auth';
import {getErrorCode} from '../../api/errorCode';
import type {Unsubscribe} from '../../utils/emitter';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';

/** Detects a confirmation made on another phone: at start, on foreground and on reconnection. */
export function startEmailConfirmationWatch({adapters, firebase}: ServiceContext): Unsubscribe {
  function checkConfirmation(): void {
    if (!adapters.network.isOnline() || !adapters.foreground.isInForeground()) {
      return;
    }
    refreshEmailConfirmation(firebase).catch(error => {
      // An Auth error here is a lost connection or an ended session, which the sync status shows.
      if (!getErrorCode(error)?.startsWith('auth/')) {
        reportError('refreshEmailConfirmation', error);
      }
    });
  }

  checkConfirmation();
  const subscriptions = [
    adapters.foreground.subscribe(checkConfirmation),
    adapters.network.subscribe(checkConfirmation),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
