import {wrap} from 'comlink';
import type {SqliteAdapter, SqlValue} from '../../src/platform';
import type {ActivityMonitor} from './activityMonitor';
import type {SqliteWorker} from './sqliteWorker';

/** Runs SQLite in a worker, on files under `directory` that survive a reload. */
export function createWasmSqliteAdapter(
  directory: string,
  {trackTask}: ActivityMonitor,
): SqliteAdapter {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqliteWorker.ts', import.meta.url), {name: directory, type: 'module'}),
  );
  return {
    async openDatabase(fileName) {
      await trackTask(worker.openDatabase(fileName));
      return {
        execute: <Row>(sql: string, parameters: SqlValue[] = []) =>
          trackTask(worker.executeStatement(fileName, sql, parameters) as Promise<Row[]>),
        close: () => worker.closeDatabase(fileName),
      };
    },
    deleteDatabase: fileName => worker.deleteDatabase(fileName),
  };
}
