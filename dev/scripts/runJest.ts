import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {PROJECT_DIRECTORY} from '../paths';
import type {AddServer} from './runScript';

const JEST_PATH = require.resolve('jest/bin/jest');

export function assertTestFilesMatch(jestArgs: string[]): void {
  const testPaths = execFileSync(process.execPath, [JEST_PATH, ...jestArgs, '--listTests'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  if (testPaths.trim() === '') {
    throw new Error(`No test file matches "${jestArgs.join(' ')}".`);
  }
}

/** Runs Jest and returns its exit code. */
export async function runJest(
  addServer: AddServer,
  jestArgs: string[],
  environment: Record<string, string> = {},
): Promise<number> {
  const jest = spawn(process.execPath, [JEST_PATH, ...jestArgs], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...environment},
    stdio: 'inherit',
  });
  addServer({
    async close() {
      jest.kill();
    },
  });
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
}
