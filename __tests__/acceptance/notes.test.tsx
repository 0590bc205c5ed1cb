import {screen, waitFor} from '@testing-library/react-native';
import {startOfMinute} from 'date-fns';
import {formatPickerInput} from '../../dev/fakes/FakeDateTimePicker';
import {createNote} from '../../src/services/notes/createNote';
import {findFilesContaining} from '../support/databaseFiles';
import {openTab, pressButton, pressControl, renderApp, typeText} from '../support/renderApp';
import {readServerDocuments} from '../support/server';
import {buildTestPhone, insertTestContact} from '../support/testContext';
import {DAY_MS} from '../support/testTasks';

const NOTE_FIELD = 'Note about Ana Reed';

function renderContact(noteBody?: string) {
  return renderApp({
    async prepare(client) {
      const contact = await insertTestContact(client, {phones: [buildTestPhone('415 555 0132')]});
      if (noteBody) {
        await createNote(client, contact.id, noteBody);
      }
    },
  });
}

async function openContactTab(name: string) {
  await openTab('Contacts');
  await pressButton('More for Ana Reed');
  await pressButton('Contact details');
  await openTab(name);
}

async function readServerText(userId: string) {
  return JSON.stringify([
    await readServerDocuments('notes', userId),
    await readServerDocuments('history', userId),
  ]);
}

it('restores a draft after the app was killed, and saves it', async () => {
  const app = await renderContact();
  await openContactTab('Notes');
  await pressButton('Add note');
  await screen.findByText('To dictate, tap the microphone on your keyboard.');
  await typeText(NOTE_FIELD, 'Wants a pilot\nin two clinics');
  await screen.findByText('Draft kept');

  await app.restart();
  await openContactTab('Notes');
  await pressButton('Finish draft');

  expect(await screen.findByLabelText(NOTE_FIELD)).toHaveProp(
    'value',
    'Wants a pilot\nin two clinics',
  );
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Add note'});
  expect(await screen.findByText(/Wants a pilot/)).toBeOnTheScreen();
});

it('leaves none of the old text of an edited note on the server or the phone', async () => {
  const {account, databaseDirectory} = await renderContact('Moving to Zanzibar');
  await openContactTab('Notes');
  await pressButton('Moving to Zanzibar');

  await typeText(NOTE_FIELD, 'Staying in Leeds');
  await pressButton('Save');

  await waitFor(async () => expect(await readServerText(account.userId)).toContain('Leeds'));
  expect(await readServerText(account.userId)).not.toContain('Zanzibar');
  expect(findFilesContaining(databaseDirectory, 'Zanzibar')).toEqual([]);
});

it('leaves no text of a deleted note on the server or the phone', async () => {
  const {account, databaseDirectory} = await renderContact('Moving to Zanzibar');
  await openContactTab('Notes');
  await pressButton('Moving to Zanzibar');

  await pressButton('Delete note');
  await pressButton('Delete');

  await screen.findByText('No notes yet');
  await waitFor(async () => expect(await readServerText(account.userId)).not.toContain('Zanzibar'));
  expect(findFilesContaining(databaseDirectory, 'Zanzibar')).toEqual([]);
});

it('offers a follow-up and a note on returning from a call', async () => {
  const {adapters} = await renderContact();
  await openTab('Contacts');
  await pressButton('Call Ana Reed');
  await waitFor(() => expect(adapters.handOff.getHandOffs()).toHaveLength(1));

  adapters.foreground.setInForeground(false);
  adapters.foreground.setInForeground(true);

  await screen.findByText('How did the call go?');
  await pressButton('Set follow-up');
  await pressButton('Save');
  expect(await screen.findByText(/^Follow-up: Tomorrow at/)).toBeOnTheScreen();
  await pressButton('Add note');
  expect(await screen.findByLabelText(NOTE_FIELD)).toBeOnTheScreen();
});

it('logs a reply with the time at which it arrived', async () => {
  const {account} = await renderContact();
  const at = startOfMinute(Date.now() - DAY_MS).getTime();
  await openContactTab('History');
  await pressButton('Log a call or reply');

  await pressControl('radio', 'Email');
  await pressButton(/^Received: /);
  await typeText('Received date and time', formatPickerInput(at));
  await typeText('What did they say?', 'Budget approved');
  await pressButton('Save');

  expect(await screen.findByText('Replied by email')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerDocuments('history', account.userId)).toMatchObject([
      {type: 'email', at, detail: 'Budget approved'},
    ]),
  );
});
