import type {IncomingLinksAdapter} from '../../src/platform';
import {createEmitter} from '../../src/utils/emitter';

export interface FakeIncomingLinksAdapter extends IncomingLinksAdapter {
  /** Sets the link of a cold start. Call it before the app renders. */
  setInitialUrl(url: string | null): void;
  /** Delivers a link to the running app. */
  openUrl(url: string): void;
}

export function createFakeIncomingLinksAdapter(): FakeIncomingLinksAdapter {
  const urls = createEmitter<string>();
  let initialUrl: string | null = null;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: urls.subscribe,
    setInitialUrl(url) {
      initialUrl = url;
    },
    openUrl: urls.emit,
  };
}
