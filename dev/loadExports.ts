import {readdirSync} from 'node:fs';
import path from 'node:path';

/** Returns the export named `exportName` of each TypeScript file in `directory`, by file name. */
export function loadExports<Value>(directory: string, exportName: string): Map<string, Value> {
  const fileNames = readdirSync(directory).filter(fileName => /^\w+\.ts$/.test(fileName));
  return new Map(
    fileNames.map(fileName => {
      const filePath = path.join(directory, fileName);
      const value: Value | undefined = require(filePath)[exportName];
      if (!value) {
        throw new Error(`${filePath} must export "${exportName}"`);
      }
      return [path.basename(fileName, '.ts'), value];
    }),
  );
}
