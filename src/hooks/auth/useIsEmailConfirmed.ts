import {useCallback, useSyncExternalStore} from 'react';
import {isEmailConfirmed, subscribeToAuthUser} from '../../api/auth';
import {useEnvironment} from '../useEnvironment';

/** False only when Auth knows that the address is unconfirmed, so no prompt flashes at start. */
export function useIsEmailConfirmed(): boolean {
  const {firebase} = useEnvironment();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToAuthUser(firebase, listener),
    [firebase],
  );
  return useSyncExternalStore(subscribe, () => isEmailConfirmed(firebase) ?? true);
}
