import type {NetworkAdapter} from '../../src/platform';
import {createObservable} from '../../src/utils/observable';

export interface FakeNetworkAdapter extends NetworkAdapter {
  /** Changes the reported state only. Requests still reach the emulators. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkAdapter(): FakeNetworkAdapter {
  const isOnline = createObservable(true);
  return {isOnline: isOnline.getValue, subscribe: isOnline.subscribe, setOnline: isOnline.setValue};
}
