import type {Database} from './database';
import {BULK_PRAGMAS, INTERACTIVE_PRAGMAS, TRUNCATE_LOG_PRAGMA} from './pragmas';

async function applyPragmas(database: Database, pragmas: string[]): Promise<void> {
  for (const pragma of pragmas) {
    await database.query(pragma);
  }
}

/** Runs `work`, which commits many transactions, with a larger cache and write-ahead log. */
export async function runBulkWrites(database: Database, work: () => Promise<void>): Promise<void> {
  await applyPragmas(database, BULK_PRAGMAS);
  try {
    await work();
  } finally {
    await applyPragmas(database, [...INTERACTIVE_PRAGMAS, TRUNCATE_LOG_PRAGMA]);
  }
}
