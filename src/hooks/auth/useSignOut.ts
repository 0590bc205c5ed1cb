import {authStrings} from '../../constants/strings/auth';
import {countUnsentWork, type UnsentWork} from '../../database/repositories/unsentWork';
import {type ConfirmationRequest, requestConfirmation} from '../../store/confirmations';
import {useEnvironment} from '../useEnvironment';
import {useServiceContext} from '../useServiceContext';

function buildConfirmation({changeCount, queuedEmailCount}: UnsentWork): ConfirmationRequest {
  const warnings = [
    changeCount > 0 && authStrings.formatUnsyncedMessage(changeCount),
    queuedEmailCount > 0 && authStrings.formatQueuedMessage(queuedEmailCount),
  ].filter(Boolean);
  if (warnings.length === 0) {
    return {
      title: authStrings.signOutTitle,
      message: authStrings.signOutMessage,
      confirmLabel: authStrings.signOut,
    };
  }
  return {
    title: authStrings.unsyncedTitle,
    message: warnings.join('\n\n'),
    confirmLabel: authStrings.signOut,
    isDestructive: true,
  };
}

/** Returns a function that asks, warns about unsynced work, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const {database} = useServiceContext();
  const {sessionManager} = useEnvironment();
  return async () => {
    if (await requestConfirmation(buildConfirmation(await countUnsentWork(database)))) {
      await sessionManager.signOutAndErase();
    }
  };
}
