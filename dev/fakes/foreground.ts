import type {ForegroundAdapter} from '../../src/platform';
import {createObservable} from '../../src/utils/observable';

export interface FakeForegroundAdapter extends ForegroundAdapter {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeForegroundAdapter(): FakeForegroundAdapter {
  const isInForeground = createObservable(true);
  return {
    isInForeground: isInForeground.getValue,
    subscribe: isInForeground.subscribe,
    setInForeground: isInForeground.setValue,
  };
}
