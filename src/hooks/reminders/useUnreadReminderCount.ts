import {countUnreadReminders} from '../../database/repositories/firedReminders';
import {TASK_TABLES} from '../../database/repositories/tasks';
import {useRefetchEachMinute} from '../useCurrentMinute';
import {useDatabaseQuery} from '../useDatabaseQuery';

/** A count badge shows "99+" from here on. */
const COUNT_LIMIT = 100;

export function useUnreadReminderCount(): number {
  const query = useDatabaseQuery({
    key: ['unreadReminderCount'],
    tables: [...TASK_TABLES, 'readReminders'],
    read: ({adapters, database}) =>
      countUnreadReminders(database, adapters.clock.getTime(), COUNT_LIMIT),
  });
  useRefetchEachMinute(query);
  return query.data ?? 0;
}
