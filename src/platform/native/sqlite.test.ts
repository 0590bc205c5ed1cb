import {readdirSync, writeFileSync} from 'node:fs';
import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {NitroSQLite} from 'react-native-nitro-sqlite';
import {openDatabase} from '../../database/database';
import {sqliteAdapter} from './sqlite';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../__tests__/support/nativeFileSystem'),
);

// Only the C++ object is replaced, so the library's own queue and checks run.
jest.mock('react-native-nitro-modules', () => {
  const {createNodeSqliteAdapter} = require('../../../dev/fakes/nodeSqlite');
  const fileSystem = require('@dr.pogodin/react-native-fs');
  const connections = new Map();
  const hybridObject = {
    open(name: string, location: string) {
      if (connections.has(name)) {
        throw new Error(`[DatabaseCannotBeOpened] Database ${name} is already open.`);
      }
      const directory = `${fileSystem.DocumentDirectoryPath}/${location}`;
      connections.set(name, createNodeSqliteAdapter(directory).openDatabase(name));
    },
    async close(name: string) {
      const connection = connections.get(name);
      connections.delete(name);
      await (await connection).close();
    },
    executeAsync: async (name: string, sql: string, parameters: unknown[]) => ({
      results: await (await connections.get(name)).execute(sql, parameters),
    }),
  };
  return {NitroModules: {createHybridObject: () => hybridObject}};
});

const FILE_NAME = 'account.sqlite';
const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/databases`;

afterEach(() => sqliteAdapter.deleteDatabase(FILE_NAME));

it('returns the rows of a parameterised statement', async () => {
  const connection = await sqliteAdapter.openDatabase(FILE_NAME);

  const rows = await connection.execute('SELECT ? AS name, ? AS note', ['Ana', null]);

  await connection.close();
  expect(rows).toEqual([{name: 'Ana', note: null}]);
});

it('rolls back a transaction that is made of plain statements', async () => {
  const database = await openDatabase(sqliteAdapter, FILE_NAME);

  const result = database.runTransaction(async transaction => {
    await transaction.query('CREATE TABLE discarded (id)');
    await transaction.query('SELECT * FROM missing');
  });

  await expect(result).rejects.toThrow('no such table: missing');
  const tables = await database.query("SELECT name FROM sqlite_schema WHERE name = 'discarded'");
  await database.close();
  expect(tables).toEqual([]);
});

it('closes behind a queued query, although the library refuses to close while busy', async () => {
  const database = await openDatabase(sqliteAdapter, FILE_NAME);

  const [rows] = await Promise.all([database.query('SELECT 1 AS value'), database.close()]);

  expect(rows).toEqual([{value: 1}]);
});

it('replaces the native connection that a reloaded JavaScript runtime left open', async () => {
  NitroSQLite.native.open(FILE_NAME, 'databases');

  const connection = await sqliteAdapter.openDatabase(FILE_NAME);

  const rows = await connection.execute('SELECT 1 AS value');
  await connection.close();
  expect(rows).toEqual([{value: 1}]);
});

it('refuses to replace a connection that is in use', async () => {
  const connection = await sqliteAdapter.openDatabase(FILE_NAME);

  await expect(sqliteAdapter.openDatabase(FILE_NAME)).rejects.toThrow('is already open');

  await connection.close();
});

it('keeps the database in a directory that iOS does not back up', async () => {
  await (await sqliteAdapter.openDatabase(FILE_NAME)).close();

  expect(readdirSync(DATABASE_DIRECTORY)).toEqual([FILE_NAME]);
  expect(mkdir).toHaveBeenCalledWith(DATABASE_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
});

it('deletes a write-ahead log that a crash left behind', async () => {
  await (await sqliteAdapter.openDatabase(FILE_NAME)).close();
  writeFileSync(`${DATABASE_DIRECTORY}/${FILE_NAME}-wal`, 'private text');

  await sqliteAdapter.deleteDatabase(FILE_NAME);

  expect(readdirSync(DATABASE_DIRECTORY)).toEqual([]);
});

it('deletes a missing database without an error', async () => {
  await expect(sqliteAdapter.deleteDatabase('missing.sqlite')).resolves.toBeUndefined();
});
