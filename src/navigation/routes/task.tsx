import type {TaskListName} from '../../hooks/tasks/useTasks';
import {NotificationsScreen} from '../../screens/notifications/NotificationsScreen';
import {ActionEditorScreen} from '../../screens/tasks/ActionEditorScreen';
import {NoteEditorScreen} from '../../screens/tasks/NoteEditorScreen';
import {TaskListScreen} from '../../screens/tasks/TaskListScreen';
import {Stack} from '../stack';

export type TaskRoutes = {
  NoteEditor: {contactId: string; noteId?: string};
  ActionEditor: {contactId?: string; actionId?: string};
  TaskList: {listName: TaskListName};
  Notifications: undefined;
};

export const taskScreens = (
  <Stack.Group>
    <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
    <Stack.Screen name="ActionEditor" component={ActionEditorScreen} />
    <Stack.Screen name="TaskList" component={TaskListScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
  </Stack.Group>
);
