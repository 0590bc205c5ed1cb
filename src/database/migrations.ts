import type {SqliteConnection} from '../platform';
import {COMPANY_SCHEMA} from './schema/company';
import {CONTACTS_SCHEMA} from './schema/contacts';
import {DERIVED_COLUMNS_SCHEMA} from './schema/derivedColumns';
import {DEVICE_STATE_SCHEMA} from './schema/deviceState';
import {DUPLICATES_SCHEMA} from './schema/duplicates';
import {HISTORY_SCHEMA} from './schema/history';
import {LISTS_SCHEMA} from './schema/lists';
import {PLAYBOOKS_SCHEMA} from './schema/playbooks';
import {SHARING_SCHEMA} from './schema/sharing';
import {SYNC_SCHEMA} from './schema/sync';
import {TASKS_SCHEMA} from './schema/tasks';
import {TRIGRAMS_SCHEMA} from './schema/trigrams';
import {USERS_SCHEMA} from './schema/users';

/** The statements at index n migrate version n to n + 1. A released migration never changes. */
const MIGRATIONS: string[][] = [
  [
    ...SYNC_SCHEMA,
    ...DEVICE_STATE_SCHEMA,
    ...USERS_SCHEMA,
    ...CONTACTS_SCHEMA,
    ...HISTORY_SCHEMA,
    ...LISTS_SCHEMA,
    ...TASKS_SCHEMA,
    ...PLAYBOOKS_SCHEMA,
    ...SHARING_SCHEMA,
    ...DUPLICATES_SCHEMA,
    ...COMPANY_SCHEMA,
    ...TRIGRAMS_SCHEMA,
    ...DERIVED_COLUMNS_SCHEMA,
  ],
];

export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [{user_version: version}] = await connection.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
  if (version === MIGRATIONS.length) {
    return;
  }
  for (const statement of MIGRATIONS.slice(version).flat()) {
    await connection.execute(statement);
  }
  await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
