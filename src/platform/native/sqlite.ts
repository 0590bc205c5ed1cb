import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {NitroSQLite, type NitroSQLiteConnection, open} from 'react-native-nitro-sqlite';
import type {SqliteAdapter, SqlValue} from '../sqlite';
import {deletePath} from './fileSystem';

// nitro-sqlite resolves `location` against the document directory on both systems.
const LOCATION = 'databases';
const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/${LOCATION}`;
// The main file goes last, so an interrupted deletion leaves no log for a new database to replay.
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];
// The library's JavaScript check reports a second open in one runtime without this error type.
const STALE_CONNECTION_PATTERN = /\[DatabaseCannotBeOpened\].* is already open/;

/** A native connection outlives a reload of the JavaScript runtime, and blocks the next open. */
function openConnection(fileName: string): NitroSQLiteConnection {
  const options = {name: fileName, location: LOCATION};
  try {
    return open(options);
  } catch (error) {
    if (!STALE_CONNECTION_PATTERN.test(String(error))) {
      throw error;
    }
    NitroSQLite.native.close(fileName);
    return open(options);
  }
}

export const sqliteAdapter: SqliteAdapter = {
  async openDatabase(fileName) {
    // A restored copy would share its install id and outbox sequence with the original.
    await mkdir(DATABASE_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    const connection = openConnection(fileName);
    return {
      async execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
        const {rows} = await connection.executeAsync(sql, parameters);
        return rows._array as Row[];
      },
      close: async () => connection.close(),
    };
  },
  // nitro-sqlite's own delete() throws for a missing file and leaves the write-ahead log.
  async deleteDatabase(fileName) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      await deletePath(`${DATABASE_DIRECTORY}/${fileName}${suffix}`);
    }
  },
};
