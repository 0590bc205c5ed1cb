import {Stack} from '../stack';

export type TaskRoutes = {
  NoteEditor: {contactId: string; noteId?: string};
  ActionEditor: {contactId?: string; actionId?: string};
  Notifications: undefined;
};

export const taskScreens = <Stack.Group>{null}</Stack.Group>;
