import {getContactDetails} from '@pitchfolio/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {mergePossibleDuplicate} from '../../src/services/duplicates/reviewDuplicates';
import {createNote} from '../../src/services/notes/createNote';
import {
  buildDeviceRecord,
  FIRST_MOBILE,
  insertContactsInOrder,
  insertDuplicatePair,
  listReviewPairs,
  listStoredDocuments,
  listVisibleContacts,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
  SWITCHBOARD,
} from '../support/mergeFixtures';
import {openMenuEntry, openTab, pressButton, renderApp, typeText} from '../support/renderApp';
import {createTestClient, type TestClient} from '../support/testClient';
import {insertTestContact} from '../support/testContext';

function insertColleagues(client: TestClient) {
  return insertContactsInOrder(
    client,
    {phones: [SWITCHBOARD, FIRST_MOBILE]},
    {firstName: 'Ben', lastName: 'Cole', phones: [SWITCHBOARD, SECOND_MOBILE]},
  );
}

it('tells the user when an added contact is merged', async () => {
  await renderApp({prepare: client => insertTestContact(client, {emails: [PERSONAL_EMAIL]})});
  await openTab('Contacts');
  await pressButton('Add');
  await typeText('First name', 'Ana');
  await typeText('Email 1', 'ANA@example.com');

  await pressButton('Save');

  expect(await screen.findByText(/^Merged two contacts for Ana Reed/)).toBeOnTheScreen();
});

it('lists a merge with its reason, both originals and the days left', async () => {
  await renderApp({prepare: insertDuplicatePair});

  await openMenuEntry(/Duplicates/);

  for (const text of [
    'Same email address',
    'Buyer',
    '(415) 555-0101',
    'Director',
    '(415) 555-0102',
    '30 days left',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('keeps an undone merge apart when the app returns to the foreground', async () => {
  const records = [FIRST_MOBILE, SECOND_MOBILE].map((phone, index) =>
    buildDeviceRecord(String(index), {phones: [phone], emails: [PERSONAL_EMAIL]}),
  );
  const {adapters} = await renderApp({
    configureAdapters: ({deviceContacts}) => deviceContacts.setRecords(records),
  });
  await openTab('Contacts');
  await pressButton('Import from device');
  await pressButton('Import all contacts');
  await pressButton(/Review duplicates/);
  await pressButton(/^Undo merge/);
  await pressButton('Go to Contacts');

  adapters.deviceContacts.setRecords([records[0], {...records[1], title: 'Director'}]);
  adapters.foreground.setInForeground(false);
  adapters.foreground.setInForeground(true);

  await screen.findByText('Director');
  expect(screen.getAllByText('Ana Reed')).toHaveLength(2);
});

it('merges a possible duplicate on request', async () => {
  await renderApp({prepare: insertColleagues});
  await openMenuEntry(/Duplicates/);
  await openTab('To review');

  await pressButton('Merge: Ana Reed and Ben Cole');
  await pressButton('See recent merges');

  expect(await screen.findByText(/^Merged by you/)).toBeOnTheScreen();
});

it('removes a pair that is kept separate from review on every phone', async () => {
  const {account} = await renderApp({prepare: insertColleagues});
  const otherPhone = await createTestClient(account);
  expect(await listReviewPairs(otherPhone)).toHaveLength(1);
  await openMenuEntry(/Duplicates/);

  await pressButton('Keep separate: Ana Reed and Ben Cole');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  await waitFor(async () => expect(await listReviewPairs(otherPhone)).toEqual([]));
});

it('undoes a merge that another phone made, with its records', async () => {
  const {account} = await renderApp();
  const otherPhone = await createTestClient(account);
  const [ana, ben] = await insertColleagues(otherPhone);
  const note = await createNote(otherPhone, ben.id, 'Wants a pilot');
  await mergePossibleDuplicate(otherPhone, {firstId: ana.id, secondId: ben.id});
  await openMenuEntry(/Duplicates/);
  await openTab('Merged');

  await pressButton('Undo merge: Ana Reed and Ben Cole');

  await waitFor(async () => {
    expect((await listVisibleContacts(otherPhone)).map(getContactDetails)).toEqual(
      [ana, ben].map(getContactDetails),
    );
    expect(await listStoredDocuments(otherPhone, 'notes')).toEqual([note]);
  });
});
