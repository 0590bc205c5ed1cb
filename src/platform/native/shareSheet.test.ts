import {shareSheetAdapter} from './shareSheet';

jest.mock('react-native-share', () => {
  require('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    open: async () => ({success: false, message: 'CANCELED'}),
  };
  return jest.requireActual('react-native-share');
});

it('resolves when the user dismisses the sheet', async () => {
  const result = shareSheetAdapter.shareContent({title: 'Demo', url: 'https://video.example'});

  await expect(result).resolves.toBeUndefined();
});
