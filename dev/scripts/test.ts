import {assertTestFilesMatch, runJest} from './runJest';
import {runScript} from './runScript';
import {startTestBackend} from './startTestBackend';

void runScript(async addServer => {
  const jestArgs = process.argv.slice(2);
  assertTestFilesMatch(jestArgs);
  await startTestBackend(addServer);
  return runJest(addServer, jestArgs);
});
