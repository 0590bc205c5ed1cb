import {deleteContact} from '../../src/services/contacts/deleteContact';
import {updateContact} from '../../src/services/contacts/updateContact';
import {addListMembers} from '../../src/services/lists/listMembers';
import {createList} from '../../src/services/lists/lists';
import {readServerDocument} from '../support/server';
import {syncClients, type TestClient} from '../support/testClient';
import {buildTestEmail, buildTestPhone, insertTestContact} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';
import {
  createTwoPhones,
  patchContact,
  readLocalContact,
  readLocalDocuments,
} from './support/documents';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Uploads the online phone's edits, then the offline phone's, and brings both up to date. */
async function reconnect(offlinePhone: TestClient, onlinePhone: TestClient) {
  await syncClients(onlinePhone);
  offlinePhone.adapters.network.setOnline(true);
  await syncClients(offlinePhone, onlinePhone);
}

it('delivers an edit to another phone without being asked', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();

  await patchContact(firstPhone, contact.id, {title: 'CFO'});

  const title = await waitUntil(
    async () => (await readLocalContact(secondPhone, contact.id))?.title,
  );
  expect(title).toBe('CFO');
});

it('keeps edits to different fields', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();
  secondPhone.adapters.network.setOnline(false);
  await updateContact(firstPhone, contact.id, {title: 'CFO'});
  await updateContact(secondPhone, contact.id, {org: 'Harborline'});

  await reconnect(secondPhone, firstPhone);

  expect(await readLocalContact(firstPhone, contact.id)).toMatchObject({
    title: 'CFO',
    org: 'Harborline',
  });
});

it.each([
  ['is right', 0],
  ['is a day behind', -DAY_MS],
  ['is a day ahead', DAY_MS],
])('lets the later upload of a field win when its clock %s', async (_, clockOffsetMs) => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();
  secondPhone.adapters.clock.advanceTime(clockOffsetMs);
  secondPhone.adapters.network.setOnline(false);
  await updateContact(secondPhone, contact.id, {title: 'COO'});
  await updateContact(firstPhone, contact.id, {title: 'CFO'});

  await reconnect(secondPhone, firstPhone);

  expect(await readLocalContact(firstPhone, contact.id)).toMatchObject({title: 'COO'});
});

it('downloads new changes on a phone whose clock is a day ahead', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();
  secondPhone.adapters.clock.advanceTime(DAY_MS);
  await updateContact(secondPhone, contact.id, {title: 'COO'});
  await syncClients(secondPhone, firstPhone);

  await updateContact(firstPhone, contact.id, {title: 'CFO'});
  await syncClients(firstPhone, secondPhone);

  expect(await readLocalContact(secondPhone, contact.id)).toMatchObject({title: 'CFO'});
});

it('keeps both values of a contested field in the history', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();
  secondPhone.adapters.network.setOnline(false);
  await updateContact(firstPhone, contact.id, {title: 'CFO'});
  await updateContact(secondPhone, contact.id, {title: 'COO'});

  await reconnect(secondPhone, firstPhone);

  const details = (await readLocalDocuments(firstPhone, 'history')).map(item => item.detail).sort();
  expect(details).toEqual([expect.stringContaining('CFO'), expect.stringContaining('COO')]);
});

it('keeps phone numbers that two phones add at once', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();
  secondPhone.adapters.network.setOnline(false);
  await updateContact(firstPhone, contact.id, {phones: [buildTestPhone('415 555 0111')]});
  await updateContact(secondPhone, contact.id, {phones: [buildTestPhone('415 555 0122')]});

  await reconnect(secondPhone, firstPhone);

  const numbers = (await readLocalContact(firstPhone, contact.id))?.phones.map(phone => phone.e164);
  expect(numbers?.sort()).toEqual(['+14155550111', '+14155550122']);
});

it('keeps an edited email address at its index', async () => {
  const secondEmail = buildTestEmail('second@reed.example');
  const {firstPhone, secondPhone, contact} = await createTwoPhones({
    emails: [buildTestEmail('frist@reed.example'), secondEmail],
  });
  const emails = [buildTestEmail('first@reed.example'), secondEmail];

  await updateContact(firstPhone, contact.id, {emails});
  await syncClients(firstPhone, secondPhone);

  expect((await readLocalContact(secondPhone, contact.id))?.emails).toEqual(emails);
});

it('keeps list members that two phones add at once', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();
  const list = await createList(firstPhone, 'Key accounts');
  await syncClients(firstPhone, secondPhone);
  secondPhone.adapters.network.setOnline(false);
  const otherContact = await insertTestContact(secondPhone, {firstName: 'Ben'});
  await addListMembers(firstPhone, list.id, [contact.id]);
  await addListMembers(secondPhone, list.id, [otherContact.id]);

  await reconnect(secondPhone, firstPhone);

  const [{memberIds}] = await readLocalDocuments(firstPhone, 'lists');
  expect(memberIds).toEqual([contact.id, otherContact.id]);
});

describe('an offline edit of a contact that another phone deleted', () => {
  let phones: Awaited<ReturnType<typeof createTwoPhones>>;

  beforeAll(async () => {
    phones = await createTwoPhones();
    const {firstPhone, secondPhone, contact} = phones;
    secondPhone.adapters.network.setOnline(false);
    await deleteContact(firstPhone, contact.id);
    await updateContact(secondPhone, contact.id, {title: 'CFO'});
    await reconnect(secondPhone, firstPhone);
  });

  it('leaves a tombstone without content', async () => {
    expect(await readServerDocument('contacts', phones.contact.id)).toEqual({
      ownerId: phones.account.userId,
      isDeleted: true,
      syncedAt: expect.anything(),
    });
  });

  it('is dropped with a notice', () => {
    expect(phones.secondPhone.notices).toEqual([
      {tone: 'info', message: 'Something you changed had been deleted on another phone.'},
    ]);
  });

  it('leaves no history item behind', async () => {
    expect(await readLocalDocuments(phones.firstPhone, 'history')).toEqual([]);
  });
});
