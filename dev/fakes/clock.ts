import type {Clock} from '../../src/platform';
import {createEmitter, type Unsubscribe} from '../../src/utils/emitter';

/** Runs at real speed, at an offset from real time. */
export interface FakeClock extends Clock {
  setTime(time: number): void;
  advanceTime(durationMs: number): void;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export function createFakeClock(): FakeClock {
  const changes = createEmitter();
  let offsetMs = 0;

  function setOffset(nextOffsetMs: number): void {
    offsetMs = nextOffsetMs;
    changes.emit();
  }

  return {
    getTime: () => Date.now() + offsetMs,
    setTime: time => setOffset(time - Date.now()),
    advanceTime: durationMs => setOffset(offsetMs + durationMs),
    subscribeToChanges: changes.subscribe,
  };
}
