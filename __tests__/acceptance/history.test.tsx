import {screen, waitFor} from '@testing-library/react-native';
import {addDays, subDays} from 'date-fns';
import {BackHandler, Platform} from 'react-native';
import {scheduleFollowUp} from '../../src/services/followUps/scheduleFollowUp';
import {logInteraction} from '../../src/services/history/logInteraction';
import {createNote} from '../../src/services/notes/createNote';
import {openTab, pressButton, pressControl, renderApp, typeText} from '../support/renderApp';
import {createTestClient} from '../support/testClient';
import {buildTestEmail, insertTestContact} from '../support/testContext';

const SUMMARY_PATTERN = /^(Called mobile|Texted mobile|Site visit)$/;
const BEN = {firstName: 'Ben', lastName: 'Cole', emails: [buildTestEmail('ben@fern.example')]};

function renderAppWithHistory() {
  return renderApp({
    async prepare(client) {
      const ana = await insertTestContact(client);
      const ben = await insertTestContact(client, BEN);
      await logInteraction(client, ana.id, {
        type: 'call',
        summary: 'Called mobile',
        at: subDays(Date.now(), 1).getTime(),
      });
      await logInteraction(client, ben.id, {type: 'sms', summary: 'Texted mobile'});
      await createNote(client, ana.id, 'Site visit');
    },
  });
}

function expectSummaries(expectedSummaries: string[]) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByText(SUMMARY_PATTERN)
        .map(text => text.props.children)
        .sort(),
    ).toEqual(expectedSummaries),
  );
}

async function deleteItems(names: RegExp[]) {
  for (const name of names) {
    await pressControl('checkbox', name);
  }
  await pressButton(/^Delete \d item/);
  await pressButton('Delete');
  await screen.findByText(/^Deleted \d history item/);
}

afterEach(() => jest.restoreAllMocks());

it('removes two selected items from Recents and from the Dashboard (check 11)', async () => {
  await renderAppWithHistory();
  await expectSummaries(['Called mobile', 'Site visit', 'Texted mobile']);
  await openTab('Recents');
  await pressButton('Select items');

  await deleteItems([/Called mobile/, /Site visit/]);

  await expectSummaries(['Texted mobile']);
  await openTab('Dashboard');
  await expectSummaries(['Texted mobile']);
});

it('deletes an item from Contact detail', async () => {
  await renderAppWithHistory();
  await pressButton(/Called mobile/);
  await pressButton('Open contact');
  await pressButton('Select');

  await deleteItems([/Called mobile/]);

  await expectSummaries(['Site visit']);
});

it('leaves a follow-up in place when its history item is deleted', async () => {
  await renderApp({
    async prepare(client) {
      const contact = await insertTestContact(client);
      await scheduleFollowUp(client, contact.id, {
        dueAt: addDays(Date.now(), 2).getTime(),
        note: 'Ask about pricing',
      });
    },
  });
  await openTab('Recents');
  await pressButton('Select items');

  await deleteItems([/Follow-up/]);

  await screen.findByText('No history yet');
  await openTab('Dashboard');
  expect(await screen.findByText('Ask about pricing')).toBeOnTheScreen();
});

it("leaves selection mode on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderAppWithHistory();
  await openTab('Recents');
  await screen.findByRole('heading', {name: 'Today'});
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Select items');
  await waitFor(() => expect(addListenerSpy).toHaveBeenCalled());
  const [, handleBackPress] = addListenerSpy.mock.calls[0];

  const isConsumed = handleBackPress();

  expect(isConsumed).toBe(true);
  expect(await screen.findByRole('heading', {name: 'Recents'})).toBeOnTheScreen();
});

it('disables selection while no item is listed', async () => {
  await renderApp();

  await openTab('Recents');

  await screen.findByText('No history yet');
  expect(screen.getByRole('button', {name: 'Select items'})).toBeDisabled();
});

it('groups Recents by day', async () => {
  await renderAppWithHistory();

  await openTab('Recents');

  const headings = await screen.findAllByRole('heading', {name: /^(Today|Yesterday)$/});
  expect(headings.map(heading => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

it("finds an item by its note's text", async () => {
  await renderAppWithHistory();
  await openTab('Recents');

  await typeText('Search history and notes', 'visit');

  await expectSummaries(['Site visit']);
});

it('filters by type', async () => {
  await renderAppWithHistory();
  await openTab('Recents');

  await pressButton('All activity');
  await pressControl('radio', 'Calls');

  await expectSummaries(['Called mobile']);
});

it('filters by contact', async () => {
  await renderAppWithHistory();
  await openTab('Recents');

  await pressButton('Everyone');
  await pressButton(/Ben Cole/);

  await expectSummaries(['Texted mobile']);
});

it('moves the contact filter to the survivor of a merge', async () => {
  const {account} = await renderAppWithHistory();
  await openTab('Recents');
  await pressButton('Everyone');
  await pressButton(/Ben Cole/);

  await insertTestContact(await createTestClient(account), {...BEN, createdAt: 1});

  await screen.findByText(/^Merged with a duplicate/);
  await expectSummaries(['Texted mobile']);
});

it("opens Recents filtered to shares from the Dashboard's count", async () => {
  await renderAppWithHistory();

  await pressButton('Shared this week: 0');

  expect(await screen.findByRole('button', {name: 'Shares'})).toBeOnTheScreen();
});

it("clears an earlier search when the Dashboard's link opens Recents", async () => {
  await renderAppWithHistory();
  await openTab('Recents');
  await typeText('Search history and notes', 'visit');
  await openTab('Dashboard');

  await pressButton('Open Recents');

  await screen.findByRole('heading', {name: 'Recents'});
  await expectSummaries(['Called mobile', 'Site visit', 'Texted mobile']);
});
