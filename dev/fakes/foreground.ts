import type {ForegroundAdapter} from '../../src/platform';
import {createEmitter} from '../../src/utils/emitter';

export interface FakeForegroundAdapter extends ForegroundAdapter {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeForegroundAdapter(): FakeForegroundAdapter {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: changes.subscribe,
    setInForeground(nextIsInForeground) {
      if (nextIsInForeground !== isInForeground) {
        isInForeground = nextIsInForeground;
        changes.emit(isInForeground);
      }
    },
  };
}
