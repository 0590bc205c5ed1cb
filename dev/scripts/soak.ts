// Runs many more sync sequences than `npm test`. Set SYNC_SEED to repeat a run.
import {runJest} from './runJest';
import {runScript} from './runScript';

void runScript(addServer =>
  runJest(addServer, ['__tests__/sync/convergence.test.ts'], {SYNC_SEQUENCE_COUNT: '500'}),
);
