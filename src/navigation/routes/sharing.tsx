import type {ComposerStart} from '../../hooks/sharing/useShareDraft';
import {ShareComposerScreen} from '../../screens/sharing/ShareComposerScreen';
import {ShareDetailScreen} from '../../screens/sharing/ShareDetailScreen';
import {UnsentSharesScreen} from '../../screens/sharing/UnsentSharesScreen';
import {Stack} from '../stack';

export type SharingRoutes = {
  ShareComposer: {contactId: string} & ComposerStart;
  ShareDetail: {shareId: string};
  UnsentShares: undefined;
};

export const sharingScreens = (
  <Stack.Group>
    <Stack.Screen name="ShareComposer" component={ShareComposerScreen} />
    <Stack.Screen name="ShareDetail" component={ShareDetailScreen} />
    <Stack.Screen name="UnsentShares" component={UnsentSharesScreen} />
  </Stack.Group>
);
