import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** Returns the names of the files in `databaseDirectory` whose bytes contain `text` in any case. */
export function findFilesContaining(databaseDirectory: string, text: string) {
  return readdirSync(databaseDirectory).filter(fileName =>
    readFileSync(path.join(databaseDirectory, fileName), 'latin1')
      .toLowerCase()
      .includes(text.toLowerCase()),
  );
}
