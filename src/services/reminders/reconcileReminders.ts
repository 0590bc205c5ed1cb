import {
  getReminderFingerprint,
  isOpenTask,
  MAX_SCHEDULED_REMINDER_COUNT,
  planReminders,
  type Reminder,
  type ReminderPlan,
} from '@pitchfolio/domain';
import {
  deleteNotificationIds,
  findNotifiedTasks,
  insertNotificationIds,
  listRegisteredNotificationIds,
} from '../../database/repositories/reminderNotifications';
import {listOpenTasks} from '../../database/repositories/tasks';
import type {ServiceContext} from '../context';
import {loadTaskEntries} from '../tasks/taskEntries';
import {buildReminder} from './buildReminder';

export interface SchedulerState {
  /** Starts empty, so a cold start recreates the alarms that a force-stop has cleared. */
  fingerprints: Map<string, string>;
  /** Whether the notifications in `fingerprints` were scheduled as exact alarms. */
  hasExactAlarms: boolean;
  hasRequestedPermission: boolean;
  /** Set when the account closes. A run in progress must not schedule after the sign-out. */
  isStopped: boolean;
}

/** Returns the nearest upcoming reminders, and the due ones among `notifiedIds`. */
async function loadReminders(
  {database}: ServiceContext,
  notifiedIds: string[],
  now: number,
): Promise<Reminder[]> {
  const notifiedTasks = await findNotifiedTasks(database, notifiedIds);
  const dueTasks = notifiedTasks.filter(task => isOpenTask(task) && task.dueAt <= now);
  const upcomingTasks = await listOpenTasks(database, {start: now}, MAX_SCHEDULED_REMINDER_COUNT);
  const entries = await loadTaskEntries(database, [...dueTasks, ...upcomingTasks]);
  return entries.map(buildReminder);
}

/** Asks the user for the notification permission when there first is something to remind of. */
async function obtainPermission(
  {adapters}: ServiceContext,
  state: SchedulerState,
  hasReminders: boolean,
): Promise<boolean> {
  const permission = await adapters.notifications.getPermission();
  const canAsk =
    hasReminders && !state.hasRequestedPermission && adapters.foreground.isInForeground();
  if (permission === 'undetermined' && canAsk) {
    state.hasRequestedPermission = true;
    return (await adapters.notifications.requestPermission()) === 'granted';
  }
  return permission === 'granted';
}

// An id is stored before it is scheduled and deleted after it is cancelled, so an interrupted run
// leaves no notification that a later run cannot find.
async function applyPlan(
  {adapters: {notifications}, database}: ServiceContext,
  state: SchedulerState,
  {idsToCancel, remindersToDisplay, remindersToSchedule}: ReminderPlan,
): Promise<void> {
  for (const id of idsToCancel) {
    await notifications.cancelNotification(id);
    state.fingerprints.delete(id);
  }
  if (idsToCancel.length > 0 || remindersToSchedule.length > 0) {
    await database.runTransaction(async transaction => {
      await deleteNotificationIds(transaction, idsToCancel);
      await insertNotificationIds(
        transaction,
        remindersToSchedule.map(({id}) => id),
      );
    });
  }

  for (const reminder of remindersToDisplay) {
    if (!state.isStopped) {
      await notifications.displayNotification(reminder);
    }
  }
  for (const reminder of remindersToSchedule) {
    if (!state.isStopped) {
      await notifications.scheduleNotification(reminder, reminder.dueAt);
      state.fingerprints.set(reminder.id, getReminderFingerprint(reminder));
    }
  }
}

/**
 * Makes the system's notifications match the open actions and follow-ups.
 * Returns the next due time, or null when nothing is upcoming.
 */
export async function reconcileReminders(
  context: ServiceContext,
  state: SchedulerState,
): Promise<number | null> {
  const {clock, notifications} = context.adapters;
  const now = clock.getTime();
  const registeredIds = await listRegisteredNotificationIds(context.database);
  const reminders = await loadReminders(context, registeredIds, now);
  const isPermitted = await obtainPermission(context, state, reminders.length > 0);

  // Android deletes exact alarms when their permission is revoked, and keeps inexact ones inexact.
  const hasExactAlarms = await notifications.hasExactAlarmPermission();
  if (hasExactAlarms !== state.hasExactAlarms) {
    state.hasExactAlarms = hasExactAlarms;
    state.fingerprints.clear();
  }

  const notificationState = {
    scheduledIds: new Set(await notifications.getScheduledIds()),
    registeredIds: new Set(registeredIds),
    fingerprints: state.fingerprints,
  };
  await applyPlan(
    context,
    state,
    planReminders(isPermitted ? reminders : [], notificationState, now),
  );
  return reminders.find(reminder => reminder.dueAt > now)?.dueAt ?? null;
}
