import {getErrorCode} from '../../api/errorCode';
import {resumeVcardRun} from '../../api/vcard';
import {getUser} from '../../database/repositories/users';
import type {Unsubscribe} from '../../utils/emitter';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';

const STALL_TIMEOUT_MS = 10 * 60 * 1000;

/** Asks the server to resume a vCard run that has made no progress for STALL_TIMEOUT_MS. */
export function startVcardRunWatch(context: ServiceContext): Unsubscribe {
  let lastRequestAt = 0;

  async function resumeStalledRun(): Promise<void> {
    const {vcardRun} = await getUser(context.database, context.userId);
    const now = context.adapters.clock.getTime();
    if (
      vcardRun?.isFinished === false &&
      now - Math.max(vcardRun.updatedAt, lastRequestAt) > STALL_TIMEOUT_MS
    ) {
      lastRequestAt = now;
      await resumeVcardRun(context.firebase);
    }
  }

  return context.sync.subscribeToCycles(() => {
    resumeStalledRun().catch(error => {
      const isConnectionLost = getErrorCode(error) === 'functions/internal';
      if (!isConnectionLost) {
        reportError('resumeStalledRun', error);
      }
    });
  });
}
