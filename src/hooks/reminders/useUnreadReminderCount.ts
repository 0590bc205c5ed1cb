import {countUnreadReminders} from '../../database/repositories/firedReminders';
import {TASK_TABLES} from '../../database/repositories/tasks';
import {useRefetchEachMinute} from '../useCurrentMinute';
import {useDatabaseQuery} from '../useDatabaseQuery';

/** Counting stops just past this value, which is shown as "99+". */
export const MAX_EXACT_UNREAD_COUNT = 99;

export function useUnreadReminderCount(): number {
  const query = useDatabaseQuery({
    key: ['unreadReminderCount'],
    tables: [...TASK_TABLES, 'readReminders'],
    read: ({adapters, database}) =>
      countUnreadReminders(database, adapters.clock.getTime(), MAX_EXACT_UNREAD_COUNT + 1),
  });
  useRefetchEachMinute(query);
  return query.data ?? 0;
}
