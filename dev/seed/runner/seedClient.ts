import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {openAccount} from '../../../src/services/session/openAccount';
import {createEmulatorClient} from '../../emulatorClient';
import {createFakeAdapters} from '../../fakes/createFakeAdapters';
import {createNodeSqliteAdapter} from '../../fakes/nodeSqlite';
import {TEST_PASSWORD} from '../../testLogins';
import type {SeededAccount} from './accounts';
import type {SeedClient} from './types';

const SYNC_TIMEOUT_MS = 60_000;
const SYNC_RETRY_DELAY_MS = 50;

/**
 * Rejects unless all of the client's edits reach the server. A client is offline between calls,
 * because the emulator reruns the query of every open listener after each write.
 */
export async function syncClient(client: SeedClient): Promise<void> {
  client.adapters.network.setOnline(true);
  const deadline = Date.now() + SYNC_TIMEOUT_MS;
  let isSynced = await client.sync.syncNow();
  while (!isSynced && Date.now() < deadline) {
    await setTimeout(SYNC_RETRY_DELAY_MS);
    isSynced = await client.sync.syncNow();
  }
  const {state, deniedCount} = client.sync.getStatus();
  client.adapters.network.setOnline(false);
  if (!isSynced || deniedCount > 0) {
    throw new Error(`Seeding ${client.email} failed: state ${state}, deniedCount ${deniedCount}`);
  }
}

export async function openSeedClient({userId, email}: SeededAccount): Promise<SeedClient> {
  const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'pitchfolio-seed-'));
  const adapters = createFakeAdapters({
    sqlite: createNodeSqliteAdapter(databaseDirectory),
    DateTimePicker: () => null,
    WebView: () => null,
  });
  const firebase = createEmulatorClient({persistence: inMemoryPersistence, appName: userId});
  await signInWithEmailAndPassword(firebase.auth, email, TEST_PASSWORD);
  const account = await openAccount({adapters, firebase, showNotice: () => {}}, userId);

  const client: SeedClient = {
    ...account.context,
    adapters,
    email,
    async close() {
      await account.close();
      await deleteApp(firebase.app);
      rmSync(databaseDirectory, {recursive: true});
    },
  };
  await syncClient(client);
  return client;
}
