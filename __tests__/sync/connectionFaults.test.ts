import {randomUUID} from 'node:crypto';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {disableNetwork, doc, getDocFromServer} from 'firebase/firestore';
import {createEmulatorClient} from '../../dev/emulatorClient';
import {PORTS} from '../../dev/ports';
import {setFirestoreOnline} from '../../src/api/connection';
import {createSessionManager, type SessionManager} from '../../src/services/session/sessionManager';
import {createTemporaryDirectory, registerCleanup} from '../support/cleanup';
import {createTestAccount, readServerDocument, readServerDocuments} from '../support/server';
import {startTcpProxy} from '../support/tcpProxy';
import {
  connectFirebase,
  createTestClient,
  disconnectFirebase,
  syncClients,
} from '../support/testClient';
import {createHeadlessAdapters, insertTestContact} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';
import {
  createTwoPhones,
  insertNumberedContacts,
  patchContact,
  readLocalContact,
} from './support/documents';

describe('a connection cut in the middle of a batch', () => {
  async function cutBatch() {
    const proxy = await startTcpProxy(PORTS.firestore);
    const phone = await createTestClient(await createTestAccount(), {
      ports: {firestore: proxy.port},
    });
    const cut = proxy.setModeAtRequestText('Person 19', 'cut');
    await insertNumberedContacts(phone, 200);
    await cut;
    await waitUntil(() => phone.sync.getStatus().state === 'offline');
    return {proxy, phone};
  }

  it('applies none of the batch', async () => {
    const {phone} = await cutBatch();

    expect(await readServerDocuments('contacts', phone.userId)).toEqual([]);
  });

  it('reports the waiting changes', async () => {
    const {phone} = await cutBatch();

    expect(phone.sync.getStatus()).toMatchObject({state: 'offline', pendingCount: 200});
  });

  it('uploads all of the batch after reconnecting', async () => {
    const {proxy, phone} = await cutBatch();

    proxy.setMode('open');
    await waitUntil(() => phone.sync.getStatus().state === 'synced');

    expect(await readServerDocuments('contacts', phone.userId)).toHaveLength(200);
  });
});

describe("a connection cut after the server's commit", () => {
  /** The server has the first phone's title without the phone knowing, and then a newer title. */
  async function loseAcknowledgement() {
    const proxy = await startTcpProxy(PORTS.firestore);
    const {firstPhone, secondPhone, contact} = await createTwoPhones(
      {},
      {ports: {firestore: proxy.port}},
    );
    void proxy.setModeAtRequestText('Older title', 'requestsOnly');
    await patchContact(firstPhone, contact.id, {title: 'Older title'});
    await waitUntil(async () => (await readLocalContact(secondPhone, contact.id))?.title);
    await patchContact(secondPhone, contact.id, {title: 'Newer title'});
    await syncClients(secondPhone);
    return {proxy, firstPhone, contact};
  }

  it('does not let the repeated batch overwrite the newer edit', async () => {
    const {proxy, firstPhone, contact} = await loseAcknowledgement();

    proxy.setMode('open');
    await syncClients(firstPhone);

    expect(await readLocalContact(firstPhone, contact.id)).toMatchObject({title: 'Newer title'});
  });

  it('uploads only the later edits after a restart', async () => {
    const {proxy, firstPhone, contact} = await loseAcknowledgement();
    await patchContact(firstPhone, contact.id, {org: 'Harborline'});
    await firstPhone.close();

    proxy.setMode('open');
    await syncClients(await firstPhone.restart());

    expect(await readServerDocument('contacts', contact.id)).toMatchObject({
      title: 'Newer title',
      org: 'Harborline',
    });
  });
});

describe('a stalled network at start', () => {
  function findContext(sessionManager: SessionManager) {
    const session = sessionManager.getSession();
    return session.state === 'open' ? session.context : null;
  }

  it('opens the stored account while Auth is still loading', async () => {
    const account = await createTestAccount();
    const adapters = createHeadlessAdapters(createTemporaryDirectory());
    const proxy = await startTcpProxy(PORTS.auth);
    // The in-memory persistence keeps one session for each app name.
    const appName = randomUUID();
    function startApp() {
      const firebase = createEmulatorClient({
        persistence: inMemoryPersistence,
        appName,
        ports: {auth: proxy.port},
      });
      const sessionManager = createSessionManager({adapters, firebase, showNotice: jest.fn()});
      return {
        firebase,
        sessionManager,
        stop: () => sessionManager.stop().then(() => disconnectFirebase(firebase)),
      };
    }
    const firstRun = startApp();
    await firstRun.sessionManager.start();
    await signInWithEmailAndPassword(firstRun.firebase.auth, account.email, account.password);
    const contact = await insertTestContact(
      await waitUntil(() => findContext(firstRun.sessionManager)),
    );
    await firstRun.stop();
    proxy.setMode('stalled');

    const secondRun = startApp();
    registerCleanup(() => {
      proxy.setMode('open');
      return secondRun.stop();
    });
    await secondRun.sessionManager.start();

    expect(secondRun.firebase.auth.currentUser).toBeNull();
    expect(await readLocalContact(findContext(secondRun.sessionManager)!, contact.id)).toEqual(
      contact,
    );
  });
});

it('keeps downloading while only the listeners are disconnected', async () => {
  const {firstPhone, secondPhone, contact} = await createTwoPhones();
  await disableNetwork(secondPhone.firebase.firestore);

  await patchContact(firstPhone, contact.id, {title: 'CFO'});

  expect(
    await waitUntil(async () => (await readLocalContact(secondPhone, contact.id))?.title),
  ).toBe('CFO');
});

it('abandons no listener stream when a connected client is set online', async () => {
  const account = await createTestAccount();
  const proxy = await startTcpProxy(PORTS.firestore);
  const firebase = await connectFirebase(account, {firestore: proxy.port});
  await getDocFromServer(doc(firebase.firestore, 'users', account.userId));

  await setFirestoreOnline(firebase, true);
  await disconnectFirebase(firebase);

  await expect(waitUntil(() => !proxy.hasOpenConnection())).resolves.toBe(true);
});
