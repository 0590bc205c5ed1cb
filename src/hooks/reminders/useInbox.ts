import {StackActions, useNavigation} from '@react-navigation/native';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {TASK_TABLES, type TaskCursor} from '../../database/repositories/tasks';
import type {ReminderPress} from '../../platform';
import {
  type InboxItem,
  listInboxItems,
  markAllRemindersRead,
  openReminder,
} from '../../services/reminders/inbox';
import {useRefetchEachMinute} from '../useCurrentMinute';
import {useDatabasePages} from '../useDatabaseQuery';
import {useServiceMutation} from '../useServiceMutation';

export type {InboxItem};

export function useInbox(): UseInfiniteQueryResult<InboxItem[]> {
  const query = useDatabasePages<InboxItem, TaskCursor>({
    key: ['inbox'],
    tables: [...TASK_TABLES, 'contacts', 'readReminders'],
    read: listInboxItems,
  });
  useRefetchEachMinute(query);
  return query;
}

export function useMarkAllRemindersRead(): () => void {
  return useServiceMutation(markAllRemindersRead).mutate;
}

/** Returns a function that marks a reminder as read and opens its contact. */
export function useOpenReminder(): (press: ReminderPress) => void {
  const navigation = useNavigation();
  const {mutate} = useServiceMutation(openReminder);
  // Pushing leaves another contact's open form, and its unsaved edits, underneath.
  return useCallback(
    press =>
      mutate(press, {
        onSuccess: target => navigation.dispatch(StackActions.push('ContactDetail', target)),
      }),
    [mutate, navigation],
  );
}
