import {Stack} from '../stack';

export type PlaybookRoutes = {
  PlaybookDetail: {playbookId: string};
  MediaViewer: {url: string; title: string};
};

export const playbookScreens = <Stack.Group>{null}</Stack.Group>;
