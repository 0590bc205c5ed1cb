import {doc, setDoc, Timestamp, updateDoc} from 'firebase/firestore/lite';
import {buildContact} from '../../src/services/contacts/buildContact';
import {DOWNLOAD_PAGE_SIZE} from '../../src/sync/download';
import {MAX_COMMIT_DELAY_MS} from '../../src/sync/downloadState';
import {
  adminFirestore,
  createTestAccount,
  readServerDocument,
  type TestAccount,
  writeServerDocument,
} from '../support/server';
import {
  createTestClient,
  startTestClient,
  syncClients,
  type TestClient,
} from '../support/testClient';
import {buildTestDraft} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';
import {
  createTwoPhones,
  insertNumberedContacts,
  patchContact,
  readLocalContact,
  readLocalDocuments,
} from './support/documents';

describe('the first download of contacts that share one syncedAt', () => {
  const contactCount = DOWNLOAD_PAGE_SIZE + 20;
  let account: TestAccount;

  beforeAll(async () => {
    account = await createTestAccount();
    const phone = await createTestClient(account);
    await insertNumberedContacts(phone, contactCount);
    await syncClients(phone);
    await phone.close();
  });

  async function interruptAfterFirstPage() {
    const phone = await startTestClient(account);
    await new Promise(resolve => {
      phone.database.subscribe(tables => tables.has('contacts') && resolve(phone.close()));
    });
    phone.adapters.network.setOnline(false);
    return phone.restart();
  }

  it('counts its progress up to all documents, including the profile', async () => {
    const phone = await createTestClient(account);

    expect(phone.sync.getStatus().restoreProgress).toEqual({
      completedCount: contactCount + 1,
      totalCount: contactCount + 1,
    });
  });

  it('is not complete after an interruption at a page boundary', async () => {
    const phone = await interruptAfterFirstPage();

    expect(await readLocalDocuments(phone, 'contacts')).toHaveLength(DOWNLOAD_PAGE_SIZE);
    expect(phone.sync.getStatus().isRestored).toBe(false);
  });

  it('resumes after an interruption at a page boundary', async () => {
    const phone = await interruptAfterFirstPage();

    phone.adapters.network.setOnline(true);
    await waitUntil(() => phone.sync.getStatus().isRestored);

    expect(await readLocalDocuments(phone, 'contacts')).toHaveLength(contactCount);
  });
});

describe('download cursors', () => {
  function storeBackdatedContact(phone: TestClient, ageMs: number) {
    const {id, ...fields} = buildContact(phone, buildTestDraft());
    return setDoc(doc(adminFirestore, 'contacts', id), {
      ...fields,
      syncedAt: Timestamp.fromMillis(Date.now() - ageMs),
    });
  }

  it('finds a write that committed after a write with a later syncedAt', async () => {
    const {secondPhone} = await createTwoPhones();
    await storeBackdatedContact(secondPhone, MAX_COMMIT_DELAY_MS / 2);

    const restartedPhone = await secondPhone.restart();
    await syncClients(restartedPhone);

    expect(await readLocalDocuments(restartedPhone, 'contacts')).toHaveLength(2);
  });

  it('does not download an older contact again after a restart', async () => {
    const phone = await createTestClient(await createTestAccount());
    await storeBackdatedContact(phone, 2 * MAX_COMMIT_DELAY_MS);
    await syncClients(phone);
    const [contact] = await readLocalDocuments(phone, 'contacts');
    // This leaves syncedAt as it is, so only a repeated download can bring the title to the phone.
    await updateDoc(doc(adminFirestore, 'contacts', contact.id), {title: 'Downloaded again'});

    const restartedPhone = await phone.restart();
    await syncClients(restartedPhone);

    expect(await readLocalContact(restartedPhone, contact.id)).toMatchObject({title: null});
  });
});

describe('a malformed document', () => {
  async function corruptContact() {
    const phones = await createTwoPhones();
    await writeServerDocument('contacts', phones.contact.id, {phones: 'not a list'});
    await syncClients(phones.secondPhone);
    return phones;
  }

  it("leaves the phone's copy as it was", async () => {
    const {secondPhone, contact} = await corruptContact();

    expect(await readLocalContact(secondPhone, contact.id)).toEqual(contact);
  });

  it('is counted until the server has a readable version', async () => {
    const {secondPhone, contact} = await corruptContact();
    const countBeforeRepair = secondPhone.sync.getStatus().unreadableCount;

    await writeServerDocument('contacts', contact.id, {phones: []});
    await syncClients(secondPhone);

    expect([countBeforeRepair, secondPhone.sync.getStatus().unreadableCount]).toEqual([1, 0]);
  });

  it('does not stop later documents', async () => {
    const {firstPhone, secondPhone} = await corruptContact();

    await insertNumberedContacts(firstPhone, 2);
    await syncClients(firstPhone, secondPhone);

    expect(await readLocalDocuments(secondPhone, 'contacts')).toHaveLength(3);
  });
});

it('edits a document of a newer format without removing its unknown fields', async () => {
  const {secondPhone, contact} = await createTwoPhones();
  await writeServerDocument('contacts', contact.id, {org: 'Harborline', pronouns: 'she/her'});
  await syncClients(secondPhone);

  const editedContact = await patchContact(secondPhone, contact.id, {title: 'CFO'});
  await syncClients(secondPhone);

  expect(editedContact.org).toBe('Harborline');
  expect(await readServerDocument('contacts', contact.id)).toMatchObject({
    title: 'CFO',
    pronouns: 'she/her',
  });
});
