import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {useIsEmailConfirmed} from '../auth/useIsEmailConfirmed';
import {useSyncStatus} from '../useSyncStatus';

/** Returns the sentence that says why queued emails are waiting, or null when nothing holds them. */
export function useQueueWaitReason(): string | null {
  const isEmailConfirmed = useIsEmailConfirmed();
  const {state} = useSyncStatus();
  if (!isEmailConfirmed) {
    return shareStatusStrings.waitReasons.unconfirmed;
  }
  return state === 'offline' || state === 'signInRequired'
    ? shareStatusStrings.waitReasons[state]
    : null;
}
