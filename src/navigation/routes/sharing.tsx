import {Stack} from '../stack';

export type SharingRoutes = {
  ShareComposer: {contactId: string; itemId?: string};
  ShareDetail: {shareId: string};
};

export const sharingScreens = <Stack.Group>{null}</Stack.Group>;
