import {screen, waitFor} from '@testing-library/react-native';
import {startOfMinute} from 'date-fns';
import type {FakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {formatPickerInput} from '../../dev/fakes/FakeDateTimePicker';
import {listScheduledFollowUps} from '../../src/database/repositories/followUps';
import {updateContact} from '../../src/services/contacts/updateContact';
import {completeTask} from '../../src/services/tasks/closeTask';
import {openMenuEntry, openTab, pressButton, renderApp, typeText} from '../support/renderApp';
import {createTestAccount, readServerDocuments} from '../support/server';
import {createTestClient, syncClients} from '../support/testClient';
import {buildTestEmail, insertTestContact} from '../support/testContext';
import {DAY_MS, HOUR_MS, MINUTE_MS, scheduleTestFollowUp} from '../support/testTasks';
import {waitUntil} from '../support/waitUntil';

/** Creates an account whose contact Ana Reed has a follow-up in an hour. */
async function prepareFollowUp() {
  const account = await createTestAccount();
  const otherPhone = await createTestClient(account);
  const contact = await insertTestContact(otherPhone, {
    emails: [buildTestEmail('ana@fern.example')],
  });
  const followUp = await scheduleTestFollowUp(otherPhone, contact.id, HOUR_MS);
  await syncClients(otherPhone);
  return {account, otherPhone, contact, followUp};
}

function waitForScheduledNotification({notifications}: FakeAdapters) {
  return waitUntil(() => notifications.getScheduledNotifications()[0]);
}

async function expectFollowUpsTab(contactName: string) {
  expect(await screen.findByRole('heading', {name: contactName})).toBeOnTheScreen();
  expect(await screen.findByText('Next follow-up')).toBeOnTheScreen();
}

it('fires a notification a minute later, which opens the contact (check 5)', async () => {
  const {adapters} = await renderApp({prepare: client => insertTestContact(client)});
  await pressButton('Set follow-up');
  await pressButton(/Ana Reed/);
  await pressButton(/^Due: /);
  const now = startOfMinute(Date.now()).getTime();
  adapters.clock.setTime(now);

  await typeText('Due date and time', formatPickerInput(now + MINUTE_MS));
  await pressButton('Save');
  const {id, fireAt} = await waitForScheduledNotification(adapters);
  adapters.clock.advanceTime(MINUTE_MS);

  expect(fireAt).toBe(now + MINUTE_MS);
  expect(adapters.notifications.getDisplayedNotifications()).toMatchObject([
    {title: 'Follow up with Ana Reed'},
  ]);
  adapters.notifications.pressNotification(id);
  await expectFollowUpsTab('Ana Reed');
});

it('resets the scheduled follow-up when a new one is set (check 6)', async () => {
  const {account} = await prepareFollowUp();
  const {adapters} = await renderApp({account});
  await pressButton('Ask about the budget');
  await pressButton('Open contact');
  await openTab('Follow-ups');

  await pressButton('Reset follow-up');
  await screen.findByText(/This resets the current follow-up/);
  await pressButton('Next week');
  await typeText('Note', 'Send pricing');
  await pressButton('Save');

  await screen.findByText('Past follow-ups');
  expect(await screen.findByRole('button', {name: 'Ask about the budget'})).toHaveTextContent(
    /Reset$/,
  );
  await waitFor(async () => {
    const followUps = await readServerDocuments('followUps', account.userId);
    expect(Object.fromEntries(followUps.map(({note, state}) => [note, state]))).toEqual({
      'Ask about the budget': 'reset',
      'Send pricing': 'scheduled',
    });
  });
  expect(adapters.notifications.getScheduledNotifications()).toMatchObject([
    {body: 'Send pricing'},
  ]);
});

it('refuses a time that has passed, and keeps the note', async () => {
  await renderApp({prepare: client => insertTestContact(client)});
  await pressButton('Set follow-up');
  await pressButton(/Ana Reed/);
  await typeText('Note', 'Send pricing');

  await pressButton(/^Due: /);
  await typeText('Due date and time', formatPickerInput(Date.now() - MINUTE_MS));
  await pressButton('Save');

  expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Send pricing');
});

it('opens the merged contact from a notification that started the app', async () => {
  const {account, otherPhone, contact, followUp} = await prepareFollowUp();
  const app = await renderApp({account});
  await waitForScheduledNotification(app.adapters);
  app.adapters.clock.advanceTime(HOUR_MS);
  const survivor = await insertTestContact(otherPhone, {emails: contact.emails, createdAt: 1});
  await waitUntil(async () => (await listScheduledFollowUps(otherPhone.database, survivor.id))[0]);
  await updateContact(otherPhone, survivor.id, {lastName: 'Reed-Cole'});
  await screen.findByRole('checkbox', {name: 'Mark as done: Ana Reed-Cole'});

  await app.restart();
  expect(screen.queryByRole('tab', {name: 'Dashboard'})).toBeNull();
  app.adapters.notifications.pressNotification(followUp.id);

  await expectFollowUpsTab('Ana Reed-Cole');
});

/** Returns to the app after the follow-up became due, with notifications denied. */
async function renderMissedReminder() {
  const {account} = await prepareFollowUp();
  const {adapters} = await renderApp({
    account,
    configureAdapters: ({notifications}) => notifications.setPermission('denied'),
  });
  await screen.findByRole('button', {name: 'Overdue: 0'});

  adapters.foreground.setInForeground(false);
  adapters.clock.advanceTime(2 * HOUR_MS);
  adapters.foreground.setInForeground(true);
}

it('lists a due reminder on the Dashboard and in the inbox when permission is denied', async () => {
  await renderMissedReminder();

  expect(await screen.findByRole('button', {name: 'Overdue: 1'})).toBeOnTheScreen();
  await pressButton('Notifications, 1 unread');
  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(await screen.findByText('Follow up with Ana Reed')).toBeOnTheScreen();
});

it('marks a reminder as read when it opens its contact from the inbox', async () => {
  await renderMissedReminder();
  await pressButton('Notifications, 1 unread');

  await pressButton('Follow up with Ana Reed');

  await expectFollowUpsTab('Ana Reed');
  await pressButton('Back');
  await screen.findByRole('heading', {name: 'Notifications'});
  expect(screen.queryByText('1 unread')).toBeNull();
});

it('cancels the reminder when another phone completes the follow-up', async () => {
  const {account, otherPhone, followUp} = await prepareFollowUp();
  const {adapters} = await createTestClient(account);
  await waitForScheduledNotification(adapters);

  await completeTask(otherPhone, 'followUps', followUp.id);

  await waitFor(() => expect(adapters.notifications.getScheduledNotifications()).toEqual([]));
});

it('cancels reminders on signing out', async () => {
  const {account} = await prepareFollowUp();
  const {adapters} = await renderApp({account});
  await waitForScheduledNotification(adapters);

  await openMenuEntry('Sign out');
  await screen.findByText(/^Sign out\?/);
  await pressButton('Sign out');

  await screen.findByRole('button', {name: 'Sign in'});
  expect(adapters.notifications.getScheduledNotifications()).toEqual([]);
});

it('keeps the earlier of the follow-ups that two offline phones have set', async () => {
  const {account, otherPhone, contact} = await prepareFollowUp();
  const phones = [await createTestClient(account), otherPhone];
  phones.forEach(phone => phone.adapters.network.setOnline(false));
  const {id} = await scheduleTestFollowUp(phones[0], contact.id, DAY_MS);
  await scheduleTestFollowUp(phones[1], contact.id, 2 * DAY_MS);

  phones.forEach(phone => phone.adapters.network.setOnline(true));
  await syncClients(...phones, ...phones);

  for (const {adapters, database} of phones) {
    expect(await listScheduledFollowUps(database, contact.id)).toMatchObject([{id}]);
    await waitFor(() =>
      expect(adapters.notifications.getScheduledNotifications()).toMatchObject([{id}]),
    );
  }
});
