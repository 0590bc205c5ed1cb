import {mergeDuplicates} from '../../src/services/duplicates/mergeDuplicates';
import {scheduleFollowUp} from '../../src/services/followUps/scheduleFollowUp';
import {createNote} from '../../src/services/notes/createNote';
import {createTemporaryDirectory} from '../support/cleanup';
import {createTestAccount} from '../support/server';
import {startTestClient, syncClients} from '../support/testClient';
import {buildTestEmail, createHeadlessAdapters, insertTestContact} from '../support/testContext';
import {
  buildDeviceRecords,
  createTwoPhones,
  importAddressBook,
  readLocalDocuments,
} from './support/documents';
import {syncUntilStable} from './support/runSequence';

const HOUR_MS = 60 * 60 * 1000;
const emails = [buildTestEmail('ana@reed.example')];

it('shows each person once after two offline phones import one address book', async () => {
  const {firstPhone, secondPhone} = await createTwoPhones();
  firstPhone.adapters.network.setOnline(false);
  secondPhone.adapters.network.setOnline(false);
  await importAddressBook(firstPhone, buildDeviceRecords(3, 'android-'));
  await importAddressBook(secondPhone, buildDeviceRecords(3, 'ios-'));

  await syncUntilStable([firstPhone, secondPhone]);

  const cards = (await readLocalDocuments(firstPhone, 'contacts')).filter(
    contact => !contact.mergedIntoId,
  );
  expect(cards.map(card => card.firstName).sort()).toEqual([
    'Ana',
    'Person 0',
    'Person 1',
    'Person 2',
  ]);
});

it('moves a note that was added offline to the survivor of a merge', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones({emails});
  secondPhone.adapters.network.setOnline(false);
  const olderContact = await insertTestContact(firstPhone, {emails, createdAt: 0});
  await mergeDuplicates(firstPhone);
  await createNote(secondPhone, contact.id, 'Wants a pilot');

  await syncUntilStable([firstPhone, secondPhone]);

  expect(await readLocalDocuments(firstPhone, 'notes')).toMatchObject([
    {body: 'Wants a pilot', contactId: olderContact.id},
  ]);
});

it('keeps the earlier of two follow-ups that were set on two phones', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();
  secondPhone.adapters.network.setOnline(false);
  await scheduleFollowUp(firstPhone, contact.id, {dueAt: Date.now() + HOUR_MS, note: 'Earlier'});
  await scheduleFollowUp(secondPhone, contact.id, {dueAt: Date.now() + 2 * HOUR_MS, note: 'Later'});

  await syncUntilStable([firstPhone, secondPhone]);

  expect(await readLocalDocuments(secondPhone, 'followUps', 'dueAt')).toMatchObject([
    {note: 'Earlier', state: 'scheduled'},
    {note: 'Later', state: 'reset'},
  ]);
});

describe('a new install before its first download ends', () => {
  async function startUnrestoredPhone() {
    const adapters = createHeadlessAdapters(createTemporaryDirectory());
    adapters.network.setOnline(false);
    return startTestClient(await createTestAccount(), {adapters});
  }

  it('refuses to import device contacts', async () => {
    const phone = await startUnrestoredPhone();

    await expect(importAddressBook(phone, buildDeviceRecords(1))).rejects.toMatchObject({
      name: 'InputError',
    });
  });

  it('postpones merging until the download has ended', async () => {
    const phone = await startUnrestoredPhone();
    await insertTestContact(phone, {emails});
    await insertTestContact(phone, {emails});
    await mergeDuplicates(phone);
    const mergesBeforeDownload = await readLocalDocuments(phone, 'merges');

    phone.adapters.network.setOnline(true);
    await syncClients(phone);

    expect(mergesBeforeDownload).toEqual([]);
    expect(await readLocalDocuments(phone, 'merges')).toHaveLength(1);
  });
});
