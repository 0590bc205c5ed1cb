import type {Task} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';
import {IN_LIST} from '../documents';
import {PAGE_SIZE} from '../pages';
import {findDeviceState, storeDeviceState} from './deviceState';
import {countTasks, selectTasks, type TaskCursor} from './tasks';

// Fired reminders are derived from due times, because iOS reports deliveries only in the
// foreground and a phone without the notification permission has none.

/** Reminders that were due up to this time are read, which bounds the search for unread ones. */
const READ_UNTIL_KEY = 'remindersReadUntil';

const UNREAD_CONDITION = `dueAt > ? AND dueAt <= ? AND NOT EXISTS (
  SELECT 1 FROM readReminders WHERE taskId = task.id AND readReminders.dueAt = task.dueAt
)`;

async function getReadUntil(source: Queryable): Promise<number> {
  return (await findDeviceState<number>(source, READ_UNTIL_KEY)) ?? 0;
}

/** Returns a page of the tasks that were still open at their due time, latest first. */
export function listFiredTasks(
  source: Queryable,
  now: number,
  cursor: TaskCursor | null,
): Promise<Task[]> {
  const {dueAt, id} = cursor ?? {dueAt: now + 1, id: ''};
  return selectTasks(
    source,
    {
      isOpenOnly: false,
      condition: 'hasReminder AND (dueAt, id) < (?, ?)',
      parameters: [dueAt, id],
      limit: PAGE_SIZE,
    },
    'DESC',
  );
}

/** Returns those of `taskIds` whose reminder is unread. The reminder of a closed task never is. */
export async function findUnreadTaskIds(
  source: Queryable,
  taskIds: string[],
  now: number,
): Promise<Set<string>> {
  const tasks = await selectTasks(source, {
    isOpenOnly: true,
    condition: `id ${IN_LIST} AND ${UNREAD_CONDITION}`,
    parameters: [JSON.stringify(taskIds), await getReadUntil(source), now],
    limit: taskIds.length,
  });
  return new Set(tasks.map(task => task.id));
}

export async function countUnreadReminders(
  source: Queryable,
  now: number,
  limit: number,
): Promise<number> {
  return countTasks(source, {
    isOpenOnly: true,
    condition: UNREAD_CONDITION,
    parameters: [await getReadUntil(source), now],
    limit,
  });
}

export function storeReadReminder(transaction: Transaction, task: Task): Promise<void> {
  return transaction.write(
    'readReminders',
    'INSERT OR REPLACE INTO readReminders (taskId, dueAt) VALUES (?, ?)',
    [task.id, task.dueAt],
  );
}

export async function storeRemindersReadUntil(
  transaction: Transaction,
  time: number,
): Promise<void> {
  await storeDeviceState(transaction, READ_UNTIL_KEY, time);
  await transaction.write('readReminders', 'DELETE FROM readReminders WHERE dueAt <= ?', [time]);
}
