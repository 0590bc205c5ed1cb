import type {SqliteAdapter, SqliteConnection, SqlValue} from '../platform';
import {yieldToEventLoop} from '../utils/chunks';
import {createEmitter, type Unsubscribe} from '../utils/emitter';
import {createId} from '../utils/ids';
import {applyMigrations} from './migrations';
import {INITIAL_PRAGMAS, TRUNCATE_LOG_PRAGMA} from './pragmas';

export interface Queryable {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface TransactionOptions {
  /**
   * Drops the transaction's edits if the server denies them, and shows this text. Without it a
   * denied edit stays on the phone as "Not synced".
   */
  discardNotice?: string;
}

export interface Transaction extends Queryable, TransactionOptions {
  /** Groups the transaction's outbox entries, which upload in one batch. */
  id: string;
  /** Runs a statement that changes `table`. The commit refreshes the queries that read it. */
  write(table: string, sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Truncates the write-ahead log after the commit, so that removed text leaves the disk. */
  requestErasure(): void;
}

export interface Database extends Queryable {
  /** `work` must use only its `transaction`: a call on the database waits for the commit. */
  runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
  subscribe(listener: (changedTables: Set<string>) => void): Unsubscribe;
  /** Resolves once a turn of the event loop has queued no work, or after MAX_IDLE_WAIT_MS. */
  waitUntilIdle(): Promise<void>;
  /** Finishes the queued work. Later calls reject with DatabaseClosedError. */
  close(): Promise<void>;
}

export class DatabaseClosedError extends Error {
  name = 'DatabaseClosedError';
}

declare const performance: {now(): number};

const MAX_IDLE_WAIT_MS = 250;

async function runAtomically<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after a full disk, and ROLLBACK's error would hide the cause.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}

/** Opens and migrates `fileName`. All reads and transactions run one at a time, in call order. */
export async function openDatabase(sqlite: SqliteAdapter, fileName: string): Promise<Database> {
  const connection = await sqlite.openDatabase(fileName);
  try {
    for (const pragma of INITIAL_PRAGMAS) {
      await connection.execute(pragma);
    }
    await runAtomically(connection, () => applyMigrations(connection));
  } catch (error) {
    await connection.close();
    throw error;
  }

  const commits = createEmitter<Set<string>>();
  let lastTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (isClosed) {
      return Promise.reject(new DatabaseClosedError(`Database "${fileName}" is closed`));
    }
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  async function waitUntilIdle(): Promise<void> {
    const deadline = performance.now() + MAX_IDLE_WAIT_MS;
    let awaitedTask;
    while (awaitedTask !== lastTask && performance.now() < deadline) {
      awaitedTask = lastTask;
      await Promise.allSettled([awaitedTask]);
      await yieldToEventLoop();
    }
  }

  async function commitTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result> {
    const changedTables = new Set<string>();
    let isErasureRequested = false;
    const transaction: Transaction = {
      ...options,
      id: createId(),
      query: (sql, parameters) => connection.execute(sql, parameters),
      async write(table, sql, parameters) {
        await connection.execute(sql, parameters);
        changedTables.add(table);
      },
      requestErasure() {
        isErasureRequested = true;
      },
    };

    const result = await runAtomically(connection, () => work(transaction));
    if (changedTables.size > 0) {
      commits.emit(changedTables);
    }
    if (isErasureRequested) {
      await connection.execute(TRUNCATE_LOG_PRAGMA);
    }
    return result;
  }

  return {
    query: (sql, parameters) => enqueueTask(() => connection.execute(sql, parameters)),
    runTransaction: (work, options) => enqueueTask(() => commitTransaction(work, options)),
    subscribe: commits.subscribe,
    waitUntilIdle,
    close() {
      const closing = enqueueTask(() => connection.close());
      isClosed = true;
      return closing;
    },
  };
}
