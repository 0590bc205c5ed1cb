import {signInWithEmailAndPassword} from 'firebase/auth';
import {insertDocuments, updateDocument} from '../../src/database/writes';
import type {ServiceContext} from '../../src/services/context';
import {createId} from '../../src/utils/ids';
import {
  callAuthEmulator,
  createTestAccount,
  readServerDocument,
  readServerDocuments,
  writeServerDocument,
} from '../support/server';
import {createTestClient, syncClients, type TestClient} from '../support/testClient';
import {buildTestEmail, insertTestContact} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';
import {
  createTwoPhones,
  insertNumberedContacts,
  patchContact,
  readLocalContact,
  readLocalDocuments,
} from './support/documents';

/** The rules deny this list, because it is shared without a company. */
function insertDeniedList(context: ServiceContext) {
  const list = {
    id: createId(),
    ownerId: context.userId,
    name: 'Denied',
    sharedWithCompany: true,
    companyId: null,
    memberIds: [],
    createdAt: 0,
  };
  return context.database.runTransaction(transaction =>
    insertDocuments(transaction, 'lists', [list]),
  );
}

describe('one denied write among 400', () => {
  let phone: TestClient;

  beforeAll(async () => {
    phone = await createTestClient(await createTestAccount());
    phone.adapters.network.setOnline(false);
    await insertNumberedContacts(phone, 200);
    await insertDeniedList(phone);
    await insertNumberedContacts(phone, 199);
    phone.adapters.network.setOnline(true);
    await syncClients(phone);
  });

  it('uploads the other 399', async () => {
    expect(await readServerDocuments('contacts', phone.userId)).toHaveLength(399);
  });

  it('keeps the denied edit on the phone', async () => {
    expect(await readLocalDocuments(phone, 'lists')).toMatchObject([{name: 'Denied'}]);
  });

  it('reports the edit as not synced', () => {
    expect(phone.sync.getStatus()).toMatchObject({pendingCount: 0, deniedCount: 1});
  });
});

describe('a patch that passes the limit of 50 emails together with one from another phone', () => {
  const emails = Array.from({length: 49}, (_, index) => buildTestEmail(`ana${index}@reed.example`));
  const lateEmail = buildTestEmail('late@reed.example');

  async function denyPatch() {
    const phones = await createTwoPhones({emails});
    const {firstPhone, secondPhone, contact} = phones;
    secondPhone.adapters.network.setOnline(false);
    await patchContact(firstPhone, contact.id, {
      emails: [...emails, buildTestEmail('early@reed.example')],
    });
    await patchContact(secondPhone, contact.id, {
      title: 'Denied title',
      emails: [...emails, lateEmail],
    });
    await syncClients(firstPhone);
    secondPhone.adapters.network.setOnline(true);
    await syncClients(secondPhone);
    return phones;
  }

  it('is not overwritten by a download', async () => {
    const {firstPhone, secondPhone, contact} = await denyPatch();

    await patchContact(firstPhone, contact.id, {org: 'Harborline'});
    await syncClients(firstPhone, secondPhone);

    expect(await readLocalContact(secondPhone, contact.id)).toMatchObject({
      title: 'Denied title',
      org: 'Harborline',
    });
  });

  it('uploads on a retry once the cause is gone, without undoing a later edit', async () => {
    const {firstPhone, secondPhone, contact} = await denyPatch();
    await patchContact(firstPhone, contact.id, {emails});
    await syncClients(firstPhone, secondPhone);
    await patchContact(secondPhone, contact.id, {title: 'Later title'});

    await secondPhone.sync.retryDeniedChanges();

    expect(await readServerDocument('contacts', contact.id)).toMatchObject({
      title: 'Later title',
      emails: [...emails, lateEmail],
    });
  });
});

it('reverts a denied transaction that has a discard notice, and shows the notice', async () => {
  const phone = await createTestClient(await createTestAccount());
  const contact = await insertTestContact(phone);

  await phone.database.runTransaction(
    transaction => updateDocument(transaction, 'contacts', contact.id, {isDirectlyAssigned: true}),
    {discardNotice: 'Not assigned'},
  );
  await syncClients(phone);

  expect(await readLocalContact(phone, contact.id)).toEqual(contact);
  expect(phone.notices).toEqual([{tone: 'info', message: 'Not assigned'}]);
});

describe('a session that expires with a full outbox', () => {
  async function expireSession() {
    const account = await createTestAccount();
    const phone = await createTestClient(account);
    phone.adapters.network.setOnline(false);
    await insertNumberedContacts(phone, 250);
    await insertNumberedContacts(phone, 200);
    const sessionsValidAfter = Math.floor(Date.now() / 1000) + 1;
    await writeServerDocument('users', account.userId, {sessionsValidAfter});
    await callAuthEmulator('accounts:update', {
      localId: account.userId,
      validSince: String(sessionsValidAfter),
    });
    phone.adapters.network.setOnline(true);
    await waitUntil(() => phone.sync.getStatus().state === 'signInRequired');
    await waitUntil(() => Date.now() >= sessionsValidAfter * 1000);
    return {account, phone};
  }

  it('keeps every change waiting', async () => {
    const {phone} = await expireSession();

    expect(phone.sync.getStatus()).toMatchObject({pendingCount: 450, deniedCount: 0});
  });

  it('uploads every change after the next sign-in', async () => {
    const {account, phone} = await expireSession();

    await signInWithEmailAndPassword(phone.firebase.auth, account.email, account.password);
    await syncClients(phone);

    expect(await readServerDocuments('contacts', account.userId)).toHaveLength(450);
  });
});
