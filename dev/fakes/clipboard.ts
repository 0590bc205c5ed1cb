import type {ClipboardAdapter} from '../../src/platform';

export interface FakeClipboardAdapter extends ClipboardAdapter {
  getText(): string;
}

export function createFakeClipboardAdapter(): FakeClipboardAdapter {
  let copiedText = '';
  return {
    copyText(text) {
      copiedText = text;
    },
    getText: () => copiedText,
  };
}
