import {useEffect} from 'react';
import {useAdapters} from './useEnvironment';

/** Repeats a query whose result can change while the app is in the background. */
export function useRefetchOnForeground({refetch}: {refetch(): unknown}, isEnabled = true): void {
  const {foreground} = useAdapters();
  useEffect(
    () => foreground.subscribe(isInForeground => isEnabled && isInForeground && refetch()),
    [foreground, isEnabled, refetch],
  );
}
