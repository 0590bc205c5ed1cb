import {getPresetDueAt} from '@pitchfolio/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {formatPickerInput} from '../../dev/fakes/FakeDateTimePicker';
import {createNote} from '../../src/services/notes/createNote';
import {pressButton, pressControl, renderApp, typeText} from '../support/renderApp';
import {createTestAccount, readServerDocument, readServerDocuments} from '../support/server';
import {createTestClient, syncClients} from '../support/testClient';
import {insertTestContact} from '../support/testContext';
import {createTestAction, DAY_MS, scheduleTestFollowUp} from '../support/testTasks';

/** Opens the Dashboard with an overdue follow-up and an upcoming action, both for Ana Reed. */
async function renderDashboard() {
  const account = await createTestAccount();
  const otherPhone = await createTestClient(account);
  otherPhone.adapters.clock.advanceTime(-3 * DAY_MS);
  const ana = await insertTestContact(otherPhone);
  const ben = await insertTestContact(otherPhone, {firstName: 'Ben', lastName: 'Cole'});
  const followUp = await scheduleTestFollowUp(otherPhone, ana.id, DAY_MS);
  const action = await createTestAction(otherPhone, ana.id, {dueAt: Date.now() + 10 * DAY_MS});
  await syncClients(otherPhone);

  await renderApp({account});
  return {account, otherPhone, ben, taskIds: {followUps: followUp.id, actions: action.id}};
}

function expectServerDocument(collection: string, id: string, expectedFields: object) {
  return waitFor(async () =>
    expect(await readServerDocument(collection, id)).toMatchObject(expectedFields),
  );
}

it('prompts a new user to import or add a contact', async () => {
  await renderApp();

  expect(await screen.findByRole('button', {name: 'Import from device'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add a contact'})).toBeOnTheScreen();
});

it('opens the tasks behind a count', async () => {
  await renderDashboard();

  await pressButton('Overdue: 1');

  await screen.findByRole('heading', {name: 'Overdue'});
  expect(await screen.findByText('Ask about the budget')).toBeOnTheScreen();
  expect(screen.queryByText('Send the quote')).toBeNull();
});

it('deletes a history item from its sheet', async () => {
  const {otherPhone, ben} = await renderDashboard();
  const note = await createNote(otherPhone, ben.id, 'Wants a pilot');

  await pressButton(/Wants a pilot/);
  await pressButton(/^Delete/);
  await pressButton('Delete');

  await expectServerDocument('notes', note.id, {isDeleted: true});
  await waitFor(() => expect(screen.queryByText('Wants a pilot')).toBeNull());
});

describe.each([
  {
    collection: 'followUps',
    rowText: 'Ask about the budget',
    title: 'Ana Reed',
    section: 'Follow-ups',
  },
  {
    collection: 'actions',
    rowText: 'You owe Ana Reed',
    title: 'Send the quote',
    section: 'Open actions',
  },
] as const)('$collection', ({collection, rowText, title, section}) => {
  it('changes the due date', async () => {
    const {taskIds} = await renderDashboard();
    const dueAt = getPresetDueAt('tomorrow', Date.now());

    await pressButton(rowText);
    await pressButton(/^Due: /);
    await typeText('Due date and time', formatPickerInput(dueAt));
    await pressButton('Save');

    await expectServerDocument(collection, taskIds[collection], {dueAt});
    await waitFor(() =>
      expect(screen.getByRole('button', {name: rowText})).toHaveTextContent(/Tomorrow/),
    );
  });

  it('completes with one tap, and undoes that', async () => {
    const {taskIds} = await renderDashboard();

    await pressControl('checkbox', `Mark as done: ${title}`);
    await screen.findByText(`${section} (0)`);
    await pressButton('Undo');

    expect(await screen.findByText(`${section} (1)`)).toBeOnTheScreen();
    await expectServerDocument(collection, taskIds[collection], {closedAt: null});
  });

  it('completes from the sheet', async () => {
    const {taskIds} = await renderDashboard();

    await pressButton(rowText);
    await pressButton('Mark as done');

    expect(await screen.findByText(`${section} (0)`)).toBeOnTheScreen();
    await expectServerDocument(collection, taskIds[collection], {state: 'done'});
  });

  it('reassigns to another contact', async () => {
    const {taskIds, ben} = await renderDashboard();

    await pressButton(rowText);
    await pressButton('Reassign');
    await pressButton(/Ben Cole/);

    expect(await screen.findByText('Moved to Ben Cole')).toBeOnTheScreen();
    await expectServerDocument(collection, taskIds[collection], {
      contactId: ben.id,
      originalContactId: ben.id,
    });
  });

  it('deletes after a confirmation', async () => {
    const {taskIds} = await renderDashboard();

    await pressButton(rowText);
    await pressButton('Delete');
    await screen.findByText(/This can't be undone/);
    await pressButton('Delete');

    expect(await screen.findByText(`${section} (0)`)).toBeOnTheScreen();
    await expectServerDocument(collection, taskIds[collection], {isDeleted: true});
  });
});

it('cancels an action', async () => {
  const {taskIds} = await renderDashboard();

  await pressButton('You owe Ana Reed');
  await pressButton('Cancel action');

  await expectServerDocument('actions', taskIds.actions, {state: 'cancelled'});
});

it('adds an action that a contact owes', async () => {
  const {account, ben} = await renderDashboard();
  await pressButton('See all open actions');
  await pressButton('Add action');

  await pressControl('radio', 'They owe me');
  await pressButton('Contact: Choose a contact');
  await pressButton(/Ben Cole/);
  await typeText('What needs doing?', 'Return the NDA');
  await pressButton('Save');

  expect(await screen.findByText('Ben Cole owes you')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerDocuments('actions', account.userId)).toContainEqual(
      expect.objectContaining({direction: 'given', contactId: ben.id, title: 'Return the NDA'}),
    ),
  );
});
