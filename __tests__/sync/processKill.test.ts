import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createTemporaryDirectory, registerCleanup} from '../support/cleanup';
import {createTestAccount, readServerDocuments} from '../support/server';
import {createTestClient, syncClients} from '../support/testClient';
import {buildDeviceRecords, importAddressBook, readLocalDocuments} from './support/documents';

const records = buildDeviceRecords(450);
const expectedNames = records.map(record => record.firstName).sort();

/** Runs an import in a process that is killed at `killStatement`, and starts the app again. */
async function restartAfterKill(killStatement: string) {
  const account = await createTestAccount();
  const databaseDirectory = createTemporaryDirectory();
  const child = fork(path.join(__dirname, 'support/killableApp.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  registerCleanup(() => child.kill());
  child.send({account, databaseDirectory, records, killStatement});

  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
  return createTestClient(account, {databaseDirectory});
}

async function readServerNames(userId: string) {
  return (await readServerDocuments('contacts', userId)).map(contact => contact.firstName).sort();
}

it('stores each contact once when an import is repeated after the process was killed', async () => {
  const phone = await restartAfterKill('INSERT INTO contactIndex');
  const countAfterKill = (await readLocalDocuments(phone, 'contacts')).length;

  const {addedCount} = await importAddressBook(phone, records);
  await syncClients(phone);

  expect(countAfterKill).toBeGreaterThan(0);
  expect(addedCount).toBe(records.length - countAfterKill);
  expect(await readServerNames(phone.userId)).toEqual(expectedNames);
});

it('finishes an upload after the process was killed before recording an acknowledgement', async () => {
  const phone = await restartAfterKill('DELETE FROM outbox');

  expect(phone.sync.getStatus()).toMatchObject({pendingCount: 0, deniedCount: 0});
  expect(await readServerNames(phone.userId)).toEqual(expectedNames);
});
