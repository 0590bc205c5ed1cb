import {screen, waitFor} from '@testing-library/react-native';
import {addDays, subDays} from 'date-fns';
import {scheduleFollowUp} from '../../src/services/followUps/scheduleFollowUp';
import {logInteraction} from '../../src/services/history/logInteraction';
import {createNote} from '../../src/services/notes/createNote';
import {openTab, pressButton, pressControl, renderApp, typeText} from '../support/renderApp';
import {insertTestContact} from '../support/testContext';

const SUMMARY_PATTERN = /^(Called mobile|Texted mobile|Site visit)$/;

function renderAppWithHistory() {
  return renderApp({
    async prepare(client) {
      const ana = await insertTestContact(client);
      const ben = await insertTestContact(client, {firstName: 'Ben', lastName: 'Cole'});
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

it('removes two selected items from Recents and from the Dashboard', async () => {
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
