/** Android keeps at most 50 timestamp triggers for an app, and iOS 64. */
export const MAX_SCHEDULED_REMINDER_COUNT = 50;

/** The notification of an open action or follow-up. `id` is the id of that task. */
export interface Reminder {
  id: string;
  contactId: string;
  title: string;
  body: string;
  dueAt: number;
}

export interface NotificationState {
  /** The notifications that the system has not fired yet. */
  scheduledIds: ReadonlySet<string>;
  /** The notifications that were handed to the system and not cancelled, fired ones included. */
  registeredIds: ReadonlySet<string>;
  /** By id, the getReminderFingerprint value that each notification was last scheduled with. */
  fingerprints: ReadonlyMap<string, string>;
}

/** The steps that bring the system's notifications up to date. Cancellations run first. */
export interface ReminderPlan {
  idsToCancel: string[];
  remindersToDisplay: Reminder[];
  remindersToSchedule: Reminder[];
}

/** Returns a value that changes whenever `reminder` has to be scheduled again. */
export function getReminderFingerprint({contactId, title, body, dueAt}: Reminder): string {
  // iOS stores a trigger as local calendar components, so a new UTC offset moves its instant.
  return JSON.stringify([contactId, title, body, dueAt, new Date(dueAt).getTimezoneOffset()]);
}

/** Plans for the nearest upcoming `reminders` to be scheduled and for due ones to stay displayed. */
export function planReminders(
  reminders: Reminder[],
  {scheduledIds, registeredIds, fingerprints}: NotificationState,
  now: number,
): ReminderPlan {
  const dueReminders = reminders.filter(reminder => reminder.dueAt <= now);
  const nearestReminders = reminders
    .filter(reminder => reminder.dueAt > now)
    .sort((first, second) => first.dueAt - second.dueAt || (first.id < second.id ? -1 : 1))
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);

  // A postponed reminder that has already fired is cancelled, which removes it from the tray.
  const retainedIds = new Set(
    [...dueReminders, ...nearestReminders.filter(({id}) => scheduledIds.has(id))].map(({id}) => id),
  );

  return {
    idsToCancel: [...new Set([...registeredIds, ...scheduledIds])].filter(
      id => !retainedIds.has(id),
    ),
    // An inexact Android alarm can still be pending an hour after its time.
    remindersToDisplay: dueReminders.filter(({id}) => scheduledIds.has(id)),
    remindersToSchedule: nearestReminders.filter(
      reminder =>
        !scheduledIds.has(reminder.id) ||
        fingerprints.get(reminder.id) !== getReminderFingerprint(reminder),
    ),
  };
}
