/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {type Contact, getPresetDueAt} from '@pitchfolio/domain';
import {registerCleanup} from '../../../__tests__/support/cleanup';
import {
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {
  createTestAction,
  DAY_MS,
  HOUR_MS,
  insertTestFollowUps,
  MINUTE_MS,
  scheduleTestFollowUp,
} from '../../../__tests__/support/testTasks';
import {deleteContact} from '../contacts/deleteContact';
import {updateContact} from '../contacts/updateContact';
import {scheduleFollowUp} from '../followUps/scheduleFollowUp';
import {completeTask} from '../tasks/closeTask';
import {deleteRecord} from '../tasks/deleteRecord';
import {startReminders} from './startReminders';

declare function setTimeZone(timeZone: string): void;

let context: TestContext;
let contact: Contact;
let stopReminders: () => void;

beforeEach(async () => {
  jest.useFakeTimers({now: Date.parse('2027-01-08T10:00:00Z')});
  context = await createTestContext();
  contact = await insertTestContact(context);
  stopReminders = startReminders(context);
  registerCleanup(() => stopReminders());
});

afterEach(() => jest.useRealTimers());

/** Runs the timers of the next `durationMs`, and the reconciliations that are pending. */
function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function getScheduledIds() {
  await advanceTime();
  return context.adapters.notifications.getScheduledNotifications().map(({id}) => id);
}

async function getDisplayedIds() {
  await advanceTime();
  return context.adapters.notifications.getDisplayedNotifications().map(({id}) => id);
}

function buildFollowUpIds(firstIndex: number, count: number) {
  return Array.from({length: count}, (_, index) => `followUp${firstIndex + index}`);
}

async function expectToFireAt(id: string, time: string) {
  await advanceTime(Date.parse(time) - Date.now() - 1);
  expect(await getDisplayedIds()).toEqual([]);
  await advanceTime(1);
  expect(await getDisplayedIds()).toEqual([id]);
}

describe('scheduling', () => {
  it('words the reminders of a follow-up and an action', async () => {
    await scheduleTestFollowUp(context, contact.id, MINUTE_MS);
    await createTestAction(context, contact.id, {direction: 'given'});

    await advanceTime();

    expect(context.adapters.notifications.getScheduledNotifications()).toMatchObject([
      {contactId: contact.id, title: 'Follow up with Ana Reed', body: 'Ask about the budget'},
      {contactId: contact.id, title: 'Send the quote', body: 'Ana Reed owes you'},
    ]);
  });

  it('schedules the nearest 50 of 200 reminders, and later ones as those pass', async () => {
    await insertTestFollowUps(
      context,
      Array.from({length: 200}, (_, index) => Date.now() + (index + 1) * HOUR_MS),
    );
    expect(await getScheduledIds()).toEqual(buildFollowUpIds(0, 50));

    await advanceTime(70 * HOUR_MS + MINUTE_MS);
    expect(await getScheduledIds()).toEqual(buildFollowUpIds(70, 50));

    await advanceTime(130 * HOUR_MS);
    expect(await getDisplayedIds()).toEqual(buildFollowUpIds(0, 200));
  });

  it('schedules the next reminders on returning to the foreground', async () => {
    await insertTestFollowUps(
      context,
      Array.from({length: 60}, (_, index) => Date.now() + (index + 1) * HOUR_MS),
    );
    await advanceTime();
    context.adapters.foreground.setInForeground(false);
    context.adapters.clock.advanceTime(10 * HOUR_MS);

    context.adapters.foreground.setInForeground(true);

    expect(await getScheduledIds()).toEqual(buildFollowUpIds(10, 50));
  });

  it('fires within a second in the foreground when the system alarm is inexact', async () => {
    const {notifications} = context.adapters;
    const {scheduleNotification} = notifications;
    notifications.scheduleNotification = (notification, fireAt) =>
      scheduleNotification(notification, fireAt + HOUR_MS);

    const {id} = await scheduleTestFollowUp(context, contact.id, MINUTE_MS);

    await expectToFireAt(id, '2027-01-08T10:01:01Z');
    expect(await getScheduledIds()).toEqual([]);
  });

  it('does not repeat a notification that the user has dismissed', async () => {
    const {id} = await scheduleTestFollowUp(context, contact.id, MINUTE_MS);
    await advanceTime(MINUTE_MS);
    context.adapters.notifications.pressNotification(id);

    stopReminders();
    stopReminders = startReminders(context);

    expect(await getDisplayedIds()).toEqual([]);
  });

  it('rewords a reminder when its contact is renamed', async () => {
    await scheduleTestFollowUp(context, contact.id);
    await advanceTime();

    await updateContact(context, contact.id, {lastName: 'Cole'});
    await advanceTime();

    expect(context.adapters.notifications.getScheduledNotifications()).toMatchObject([
      {title: 'Follow up with Ana Cole'},
    ]);
  });

  it('schedules only the new reminder after an edit', async () => {
    await scheduleTestFollowUp(context, contact.id);
    await advanceTime();
    const scheduleSpy = jest.spyOn(context.adapters.notifications, 'scheduleNotification');

    await createTestAction(context, contact.id);
    await advanceTime();

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('fires a reminder that is further away than the longest timer', async () => {
    const {id} = await scheduleTestFollowUp(context, contact.id, 90 * DAY_MS);

    await expectToFireAt(id, '2027-04-08T10:00:00Z');
  });
});

describe('time zones', () => {
  it('fires on the 24th at 09:00 local time at UTC+12', async () => {
    setTimeZone('Pacific/Auckland');
    jest.setSystemTime(Date.parse('2027-06-23T18:00:00+12:00'));
    const dueAt = new Date(2027, 5, 24, 9, 0).getTime();

    const {id} = await scheduleFollowUp(context, contact.id, {dueAt, note: ''});

    await expectToFireAt(id, '2027-06-24T09:00:00+12:00');
  });

  it('fires "Next week" at the same local hour across a daylight-saving change', async () => {
    setTimeZone('America/New_York');
    jest.setSystemTime(Date.parse('2027-03-10T10:00:00-05:00'));
    const dueAt = getPresetDueAt('nextWeek', Date.now());

    const {id} = await scheduleFollowUp(context, contact.id, {dueAt, note: ''});

    await expectToFireAt(id, '2027-03-17T10:00:00-04:00');
  });
});

describe('cancellation', () => {
  it.each([
    ['completed', (id: string) => completeTask(context, 'followUps', id)],
    ['reset', () => scheduleTestFollowUp(context, contact.id, DAY_MS)],
    ['deleted', (id: string) => deleteRecord(context, 'followUps', id)],
    ['deleted with its contact', () => deleteContact(context, contact.id)],
  ])('cancels the reminder of a follow-up that is %s', async (_, closeFollowUp) => {
    const {id} = await scheduleTestFollowUp(context, contact.id);
    expect(await getScheduledIds()).toContain(id);

    await Promise.all([closeFollowUp(id), advanceTime(MINUTE_MS)]);

    expect(await getScheduledIds()).not.toContain(id);
  });

  it('removes a notification that fired before a restart once its action is done', async () => {
    const {id} = await createTestAction(context, contact.id);
    await advanceTime();
    stopReminders();
    await advanceTime(HOUR_MS);
    stopReminders = startReminders(context);
    expect(await getDisplayedIds()).toEqual([id]);

    await completeTask(context, 'actions', id);

    expect(await getDisplayedIds()).toEqual([]);
  });

  it('schedules nothing once the account has closed during the permission prompt', async () => {
    jest.spyOn(context.adapters.notifications, 'requestPermission').mockImplementation(async () => {
      stopReminders();
      return 'granted';
    });

    await scheduleTestFollowUp(context, contact.id);

    expect(await getScheduledIds()).toEqual([]);
  });
});

describe('permission', () => {
  it('is requested when the first reminder is set, and not before', async () => {
    await advanceTime();
    expect(await context.adapters.notifications.getPermission()).toBe('undetermined');

    await scheduleTestFollowUp(context, contact.id);
    await advanceTime();

    expect(await context.adapters.notifications.getPermission()).toBe('granted');
  });

  it('for exact alarms schedules each reminder again when it changes', async () => {
    const {foreground, notifications} = context.adapters;
    await scheduleTestFollowUp(context, contact.id);
    await advanceTime();
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');

    foreground.setInForeground(false);
    notifications.setExactAlarmPermission(false);
    foreground.setInForeground(true);
    await advanceTime();

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('takes effect when it is granted later in the system settings', async () => {
    const {foreground, notifications} = context.adapters;
    notifications.setPromptResult('denied');
    const {id} = await scheduleTestFollowUp(context, contact.id);
    expect(await getScheduledIds()).toEqual([]);

    foreground.setInForeground(false);
    notifications.setPermission('granted');
    foreground.setInForeground(true);

    expect(await getScheduledIds()).toEqual([id]);
  });
});
