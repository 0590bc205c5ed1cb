/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {
  getReminderFingerprint,
  type NotificationState,
  planReminders,
  type Reminder,
} from './reminderPlan';

declare function setTimeZone(timeZone: string): void;

const NOW = Date.parse('2027-01-08T10:00:00Z');
const EMPTY_PLAN = {idsToCancel: [], remindersToDisplay: [], remindersToSchedule: []};

function buildReminder(id: string, minutesFromNow: number): Reminder {
  return {id, contactId: 'ana', title: 'Ana', body: 'Call', dueAt: NOW + minutesFromNow * 60_000};
}

function buildState(scheduled: Reminder[], fired: Reminder[] = []): NotificationState {
  const registered = [...scheduled, ...fired];
  return {
    scheduledIds: new Set(scheduled.map(({id}) => id)),
    registeredIds: new Set(registered.map(({id}) => id)),
    fingerprints: new Map(registered.map(item => [item.id, getReminderFingerprint(item)])),
  };
}

describe('planReminders', () => {
  it('plans nothing when the system is up to date', () => {
    const upcoming = buildReminder('upcoming', 5);
    const fired = buildReminder('fired', -5);

    const plan = planReminders([upcoming, fired], buildState([upcoming], [fired]), NOW);

    expect(plan).toEqual(EMPTY_PLAN);
  });

  it('replaces the furthest of 50 scheduled reminders with a nearer one', () => {
    const scheduled = Array.from({length: 50}, (_, index) => buildReminder(`r${index}`, index + 2));
    const nearer = buildReminder('nearer', 1);

    const plan = planReminders([...scheduled, nearer], buildState(scheduled), NOW);

    expect(plan).toEqual({...EMPTY_PLAN, idsToCancel: ['r49'], remindersToSchedule: [nearer]});
  });

  it('cancels the scheduled and fired notifications of tasks that are no longer open', () => {
    const state = buildState([buildReminder('upcoming', 5)], [buildReminder('fired', -5)]);

    expect(planReminders([], state, NOW).idsToCancel).toEqual(['upcoming', 'fired']);
  });

  it('displays a due reminder that the system has not fired', () => {
    const late = buildReminder('late', 0);

    const plan = planReminders([late], buildState([late]), NOW);

    expect(plan).toEqual({...EMPTY_PLAN, remindersToDisplay: [late]});
  });

  it('removes a fired notification before scheduling its postponed reminder', () => {
    const postponed = buildReminder('task', 60);

    const plan = planReminders([postponed], buildState([], [buildReminder('task', -5)]), NOW);

    expect(plan).toEqual({...EMPTY_PLAN, idsToCancel: ['task'], remindersToSchedule: [postponed]});
  });

  it.each([{title: 'Ben'}, {body: 'Email'}, {contactId: 'ben'}, {dueAt: NOW + 1}])(
    'schedules a reminder again after the change %j',
    change => {
      const reminder = buildReminder('task', 5);
      const changedReminder = {...reminder, ...change};

      const plan = planReminders([changedReminder], buildState([reminder]), NOW);

      expect(plan).toEqual({...EMPTY_PLAN, remindersToSchedule: [changedReminder]});
    },
  );

  it('schedules a reminder again after a time zone change', () => {
    const reminder = buildReminder('task', 600);
    setTimeZone('Europe/London');
    const state = buildState([reminder]);

    setTimeZone('Asia/Tokyo');

    expect(planReminders([reminder], state, NOW).remindersToSchedule).toEqual([reminder]);
  });
});
