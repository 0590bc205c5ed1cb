import {useCallback, useEffect, useRef, useSyncExternalStore} from 'react';
import type {PlatformAdapters} from '../platform';
import type {Unsubscribe} from '../utils/emitter';
import {useAdapters} from './useEnvironment';

const MINUTE_MS = 60_000;

function subscribeToMinutes(
  {clock, foreground}: PlatformAdapters,
  listener: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (clock.getTime() % MINUTE_MS));
  }

  function handleTick(): void {
    restartTimer();
    listener();
  }

  restartTimer();
  // Timers are suspended in the background.
  const unsubscribeFromForeground = foreground.subscribe(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
  };
}

/** Returns the time at which the current minute started, and renders again when it changes. */
export function useCurrentMinute(): number {
  const adapters = useAdapters();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToMinutes(adapters, listener),
    [adapters],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(adapters.clock.getTime() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Keeps a query whose result depends on the clock up to date. */
export function useRefetchEachMinute({refetch}: {refetch(): Promise<unknown>}): void {
  const currentMinute = useCurrentMinute();
  const fetchedMinute = useRef(currentMinute);

  useEffect(() => {
    if (fetchedMinute.current !== currentMinute) {
      fetchedMinute.current = currentMinute;
      void refetch();
    }
  }, [currentMinute, refetch]);
}
