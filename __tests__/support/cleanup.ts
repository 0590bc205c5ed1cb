import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

type Cleanup = () => unknown;

const testCleanups: Cleanup[] = [];
const fileCleanups: Cleanup[] = [];
let activeCleanups = fileCleanups;

async function runCleanups(cleanups: Cleanup[]) {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
}

beforeEach(() => {
  activeCleanups = testCleanups;
});
afterEach(() => {
  activeCleanups = fileCleanups;
  return runCleanups(testCleanups);
});
afterAll(() => runCleanups(fileCleanups));

/** Runs `cleanup` after the current test or, when called from `beforeAll`, after the file. */
export function registerCleanup(cleanup: Cleanup) {
  activeCleanups.push(cleanup);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'pitchfolio-'));
  registerCleanup(() => rmSync(directory, {recursive: true, force: true}));
  return directory;
}
