import type {ShareSheetAdapter} from '../../src/platform';

type SharedContent = Parameters<ShareSheetAdapter['shareContent']>[0];

export interface FakeShareSheetAdapter extends ShareSheetAdapter {
  getSharedContent(): SharedContent[];
}

export function createFakeShareSheetAdapter(): FakeShareSheetAdapter {
  const sharedContent: SharedContent[] = [];
  return {
    async shareContent(content) {
      sharedContent.push(content);
    },
    getSharedContent: () => [...sharedContent],
  };
}
