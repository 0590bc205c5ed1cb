import type {PlaybookItem} from '@pitchfolio/domain';
import {LoadPlaybookScreen} from '../../screens/playbooks/LoadPlaybookScreen';
import {MediaViewerScreen} from '../../screens/playbooks/MediaViewerScreen';
import {PlaybookDetailScreen} from '../../screens/playbooks/PlaybookDetailScreen';
import {PlaybookImportScreen} from '../../screens/playbooks/PlaybookImportScreen';
import {PlaybookItemEditorScreen} from '../../screens/playbooks/PlaybookItemEditorScreen';
import {Stack} from '../stack';

export type PlaybookRoutes = {
  PlaybookDetail: {playbookId: string};
  /** `item` is a snapshot, so that a download cannot reset or remove the form while it is open. */
  PlaybookItemEditor: {playbookId: string; item?: PlaybookItem};
  LoadPlaybook: undefined;
  PlaybookImport: undefined;
  MediaViewer: {url: string; title: string};
};

export const playbookScreens = (
  <Stack.Group>
    <Stack.Screen name="PlaybookDetail" component={PlaybookDetailScreen} />
    <Stack.Screen name="PlaybookItemEditor" component={PlaybookItemEditorScreen} />
    <Stack.Screen name="LoadPlaybook" component={LoadPlaybookScreen} />
    <Stack.Screen name="PlaybookImport" component={PlaybookImportScreen} />
    <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
  </Stack.Group>
);
