// Runs in a child process, which imports an address book and sends itself SIGKILL on the way.
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {createEmulatorClient} from '../../../dev/emulatorClient';
import {createFakeAdapters} from '../../../dev/fakes/createFakeAdapters';
import {createNodeSqliteAdapter} from '../../../dev/fakes/nodeSqlite';
import type {DeviceContactRecord, SqliteAdapter} from '../../../src/platform';
import {importDeviceContacts} from '../../../src/services/deviceContacts/importDeviceContacts';
import {openAccount} from '../../../src/services/session/openAccount';
import type {TestAccount} from '../../support/server';

export interface KillableAppOptions {
  account: TestAccount;
  databaseDirectory: string;
  records: DeviceContactRecord[];
  /** The process dies just before the second statement that starts with this text. */
  killStatement: string;
}

function createKillingSqliteAdapter({
  databaseDirectory,
  killStatement,
}: KillableAppOptions): SqliteAdapter {
  const sqlite = createNodeSqliteAdapter(databaseDirectory);
  let matchCount = 0;
  return {
    ...sqlite,
    async openDatabase(fileName) {
      const connection = await sqlite.openDatabase(fileName);
      return {
        ...connection,
        execute(sql, parameters) {
          if (sql.startsWith(killStatement) && ++matchCount === 2) {
            process.kill(process.pid, 'SIGKILL');
          }
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}

async function runApp(options: KillableAppOptions) {
  const {account, records} = options;
  const adapters = createFakeAdapters({
    sqlite: createKillingSqliteAdapter(options),
    DateTimePicker: () => null,
    WebView: () => null,
  });
  adapters.deviceContacts.setPermission('granted');
  adapters.deviceContacts.setRecords(records);
  const firebase = createEmulatorClient({persistence: inMemoryPersistence});
  await signInWithEmailAndPassword(firebase.auth, account.email, account.password);

  const {context} = await openAccount({adapters, firebase, showNotice() {}}, account.userId);
  await context.sync.syncNow();
  await importDeviceContacts(context, 'all');
  await context.sync.syncNow();
  process.exit(0);
}

process.once('message', runApp);
