import Share from 'react-native-share';
import type {ShareSheetAdapter} from '../adapters';

export const shareSheetAdapter: ShareSheetAdapter = {
  async shareContent(content) {
    await Share.open({...content, subject: content.title, failOnCancel: false});
  },
};
