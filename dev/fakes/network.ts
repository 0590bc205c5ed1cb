import type {NetworkAdapter} from '../../src/platform';
import {createEmitter} from '../../src/utils/emitter';

export interface FakeNetworkAdapter extends NetworkAdapter {
  /** Changes the reported state only. Requests still reach the emulators. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkAdapter(): FakeNetworkAdapter {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        changes.emit(isOnline);
      }
    },
  };
}
