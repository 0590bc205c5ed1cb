import {readFileSync} from 'node:fs';
import path from 'node:path';
import {COLLECTION_NAMES, COLLECTION_SCHEMAS} from '@pitchfolio/domain';
import BetterSqlite from 'better-sqlite3';
import {createNodeSqliteAdapter} from '../../dev/fakes/nodeSqlite';
import {type Database, openDatabase} from '../../src/database/database';
import {selectDocuments} from '../../src/database/documents';
import {readContactCardPage} from '../../src/database/repositories/contactCards';
import {readHistoryPage} from '../../src/database/repositories/history';
import {createTemporaryDirectory, registerCleanup} from '../support/cleanup';
import {createTestContext} from '../support/testContext';

describe('a database of schema version 1', () => {
  const storedRowsByTable = new Map<string, object[]>();
  let database: Database;

  beforeAll(async () => {
    const directory = createTemporaryDirectory();
    const fixture = new BetterSqlite(path.join(directory, 'fixture.sqlite'));
    fixture.exec(
      `BEGIN; ${readFileSync(path.join(__dirname, 'fixtures/schemaVersion1.sql'), 'utf8')} COMMIT;`,
    );
    const tables = fixture
      .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .pluck()
      .all();
    for (const table of tables) {
      storedRowsByTable.set(
        table,
        Array.from(fixture.prepare<[], object>(`SELECT * FROM ${table}`).all(), row => ({...row})),
      );
    }
    fixture.close();

    database = await openDatabase(createNodeSqliteAdapter(directory), 'fixture.sqlite');
    registerCleanup(() => database.close());
  });

  it('keeps the rows of every table', async () => {
    for (const [table, storedRows] of storedRowsByTable) {
      expect(storedRows).not.toHaveLength(0);
      expect(await database.query(`SELECT * FROM ${table}`)).toMatchObject(storedRows);
    }
  });

  it.each(COLLECTION_NAMES)('holds valid documents in %s', async collection => {
    const documents = await selectDocuments(database, collection, '');

    expect(documents.map(document => COLLECTION_SCHEMAS[collection].parse(document))).toEqual(
      documents,
    );
  });

  it('finds a merged contact by search', async () => {
    const page = await readContactCardPage(
      database,
      {userId: 'test-user', now: Date.now(), searchQuery: 'cfo harbor'},
      null,
    );

    expect(page.items).toMatchObject([{contact: {firstName: 'Ana', title: 'CFO'}}]);
  });

  it('finds a note by search', async () => {
    const page = await readHistoryPage(database, {searchQuery: 'depots'}, null);

    expect(page.items).toMatchObject([{type: 'note'}]);
  });

  it('migrates to the schema of a new database', async () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const newDatabase = (await createTestContext()).database;

    expect(await database.query(sql)).toEqual(await newDatabase.query(sql));
  });
});
