import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type {SqliteAdapter, SqlValue} from '../../src/platform';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

// better-sqlite3 binds every number as REAL and a bigint as INTEGER. The phone's driver binds
// whole numbers as INTEGER.
function convertParameter(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;
}

function runStatement<Row>(
  database: BetterSqlite.Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  const statement = database.prepare(sql);
  const values = parameters.map(convertParameter);
  if (statement.reader) {
    return Array.from(statement.all(...values) as Row[], row => ({...row}));
  }
  statement.run(...values);
  return [];
}

/**
 * Keeps its database files in `directory`. Rows and errors are copied, because under Jest the
 * addon creates them in another realm, where `instanceof` and strict equality fail.
 */
export function createNodeSqliteAdapter(directory: string): SqliteAdapter {
  return {
    async openDatabase(fileName) {
      mkdirSync(directory, {recursive: true});
      const database = new BetterSqlite(path.join(directory, fileName));
      // Matches the default of the phone's driver.
      database.pragma('foreign_keys = OFF');
      return {
        async execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
          try {
            return runStatement<Row>(database, sql, parameters);
          } catch (error) {
            throw new Error((error as Error).message, {cause: error});
          }
        },
        async close() {
          database.close();
        },
      };
    },
    async deleteDatabase(fileName) {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        rmSync(path.join(directory, fileName + suffix), {force: true});
      }
    },
  };
}
