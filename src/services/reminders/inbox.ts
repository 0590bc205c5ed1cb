import {getTaskCollection, type Reminder, type Task, type TaskCollection} from '@pitchfolio/domain';
import {buildPage, type Page} from '../../database/pages';
import {getSurvivingContact} from '../../database/repositories/contacts';
import {
  findUnreadTaskIds,
  listFiredTasks,
  storeReadReminder,
  storeRemindersReadUntil,
} from '../../database/repositories/firedReminders';
import {findNotifiedTasks} from '../../database/repositories/reminderNotifications';
import type {TaskCursor} from '../../database/repositories/tasks';
import type {ReminderPress} from '../../platform';
import type {ServiceContext} from '../context';
import {loadTaskEntries} from '../tasks/taskEntries';
import {buildReminder} from './buildReminder';

export interface InboxItem extends Reminder {
  task: Task;
  isUnread: boolean;
}

/** The contact that a reminder opens, and the tab that lists its task. */
interface ReminderTarget {
  contactId: string;
  tab?: TaskCollection;
}

/** Returns a page of fired reminders, latest first. */
export async function listInboxItems(
  {adapters, database}: ServiceContext,
  cursor: TaskCursor | null,
): Promise<Page<InboxItem, TaskCursor>> {
  const now = adapters.clock.getTime();
  const tasks = await listFiredTasks(database, now, cursor);
  const unreadIds = await findUnreadTaskIds(
    database,
    tasks.map(task => task.id),
    now,
  );
  const entries = await loadTaskEntries(database, tasks);
  const items = entries.map(entry => ({
    ...buildReminder(entry),
    task: entry.task,
    isUnread: unreadIds.has(entry.task.id),
  }));
  return buildPage(items, ({dueAt, id}) => ({dueAt, id}));
}

export function markAllRemindersRead({adapters, database}: ServiceContext): Promise<void> {
  return database.runTransaction(transaction =>
    storeRemindersReadUntil(transaction, adapters.clock.getTime()),
  );
}

/** Marks a pressed reminder as read and returns its contact, following reassignments and merges. */
export async function openReminder(
  {adapters, database}: ServiceContext,
  press: ReminderPress,
): Promise<ReminderTarget> {
  const task = (await findNotifiedTasks(database, [press.id])).at(0);
  // Another phone can have postponed the task, whose next reminder must then start unread.
  if (task && task.dueAt <= adapters.clock.getTime()) {
    await database.runTransaction(transaction => storeReadReminder(transaction, task));
  }
  const contact = await getSurvivingContact(database, task?.contactId ?? press.contactId);
  return {contactId: contact.id, tab: task && getTaskCollection(task)};
}
