/** Estimates the server's time without the phone's calendar clock, which can be wrong. */
export interface ServerClock {
  /** Records a time that the server has already reached. */
  observeTime(serverTime: number): void;
  /** Returns a time that is not later than the server's. */
  getMinimumTime(): number;
}

declare const performance: {now(): number};

export function createServerClock(): ServerClock {
  let offsetMs = -Infinity;
  return {
    observeTime(serverTime) {
      offsetMs = Math.max(offsetMs, serverTime - performance.now());
    },
    getMinimumTime: () => performance.now() + offsetMs,
  };
}
