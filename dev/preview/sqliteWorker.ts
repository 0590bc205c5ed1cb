import initializeSqlite, {type Database} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import type {SqlValue} from '../../src/platform';

// The worker's name is the directory, in the origin's private file system, of one phone's files.
const poolPromise = initializeSqlite().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({directory: globalThis.self.name}),
);
const databasesByFileName = new Map<string, Database>();

const sqliteWorker = {
  async openDatabase(fileName: string): Promise<void> {
    const database = new (await poolPromise).OpfsSAHPoolDb(`/${fileName}`);
    databasesByFileName.set(fileName, database);
  },
  executeStatement(fileName: string, sql: string, parameters: SqlValue[]): unknown[] {
    const database = databasesByFileName.get(fileName);
    if (!database) {
      throw new Error(`Database "${fileName}" is not open`);
    }
    return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  },
  closeDatabase(fileName: string): void {
    databasesByFileName.get(fileName)?.close();
    databasesByFileName.delete(fileName);
  },
  async deleteDatabase(fileName: string): Promise<void> {
    const pool = await poolPromise;
    pool.unlink(`/${fileName}`);
    pool.unlink(`/${fileName}-wal`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
