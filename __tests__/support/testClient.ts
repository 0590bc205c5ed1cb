import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {terminate} from 'firebase/firestore';
import {createEmulatorClient, type EmulatorClientOptions} from '../../dev/emulatorClient';
import type {FakeAdapters} from '../../dev/fakes/createFakeAdapters';
import type {FirebaseClient} from '../../src/api/firebaseClient';
import type {Notice, ServiceContext} from '../../src/services/context';
import {openAccount} from '../../src/services/session/openAccount';
import {createTemporaryDirectory, registerCleanup} from './cleanup';
import type {TestAccount} from './server';
import {createHeadlessAdapters} from './testContext';
import {waitUntil} from './waitUntil';

// The Firestore emulator can corrupt a listener stream when a commit coincides with a new listener.
jest.retryTimes(1, {logErrorsBeforeRetry: true});

export interface TestClientOptions {
  ports?: EmulatorClientOptions['ports'];
  /** Reuses the database files of an earlier client. */
  databaseDirectory?: string;
  adapters?: FakeAdapters;
}

/** A phone without screens. It is a ServiceContext, so use cases take it directly. */
export interface TestClient extends ServiceContext {
  adapters: FakeAdapters;
  notices: Notice[];
  databaseDirectory: string;
  close(): Promise<void>;
  /** Ends the app and starts it again on the same files and adapters. */
  restart(): Promise<TestClient>;
}

/** Connects to the emulators, signed in to `account` unless it is null. */
export async function connectFirebase(
  account: TestAccount | null,
  ports?: TestClientOptions['ports'],
) {
  const firebase = createEmulatorClient({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    ports,
  });
  if (account) {
    await signInWithEmailAndPassword(firebase.auth, account.email, account.password);
  }
  return firebase;
}

export async function disconnectFirebase(firebase: FirebaseClient) {
  await terminate(firebase.firestore);
  await deleteApp(firebase.app);
}

/** Runs a complete sync cycle on each of `contexts`, in order. */
export async function syncClients(...contexts: ServiceContext[]) {
  for (const context of contexts) {
    await waitUntil(context.sync.syncNow).catch(cause => {
      throw new Error(`No sync cycle completed: ${JSON.stringify(context.sync.getStatus())}`, {
        cause,
      });
    });
  }
}

/** Opens `account` with real sync and background jobs, without waiting for a sync cycle. */
export async function startTestClient(
  account: TestAccount,
  options: TestClientOptions = {},
): Promise<TestClient> {
  const databaseDirectory = options.databaseDirectory ?? createTemporaryDirectory();
  const adapters = options.adapters ?? createHeadlessAdapters(databaseDirectory);
  const firebase = await connectFirebase(account, options.ports);
  const notices: Notice[] = [];
  const openedAccount = await openAccount(
    {adapters, firebase, showNotice: notice => notices.push(notice)},
    account.userId,
  );

  let closing: Promise<void> | undefined;
  function close() {
    closing ??= openedAccount.close().then(() => disconnectFirebase(firebase));
    return closing;
  }
  registerCleanup(close);

  async function restart() {
    await close();
    return startTestClient(account, {...options, databaseDirectory, adapters});
  }
  return {...openedAccount.context, adapters, notices, databaseDirectory, close, restart};
}

/** Opens `account` on a new phone, and waits for its first download. */
export async function createTestClient(account: TestAccount, options?: TestClientOptions) {
  const client = await startTestClient(account, options);
  await waitUntil(() => client.sync.getStatus().state === 'synced');
  return client;
}
