// Runs the sync property on consecutive seeds, from SYNC_SEED or a random one.
import {randomInt} from 'node:crypto';
import {availableParallelism} from 'node:os';
import {startEmulators} from '../servers/emulators';
import {runJest} from './runJest';
import {type AddServer, runScript} from './runScript';
import {startTestServers} from './startTestBackend';

const MIN_SEQUENCE_COUNT = 500;
const SEQUENCES_PER_SHARD = 25;

/** Runs one shard on each core. The emulator slows as it ages, so each round starts a new one. */
async function runRound(addServer: AddServer, firstSeed: number): Promise<number[]> {
  const emulators = await startEmulators();
  addServer(emulators);
  const exitCodes = await Promise.all(
    Array.from({length: availableParallelism()}, (_, shardIndex) =>
      runJest(addServer, ['__tests__/sync/convergence.test.ts'], {
        SYNC_SEED: String(firstSeed + shardIndex * SEQUENCES_PER_SHARD),
        SYNC_SEQUENCE_COUNT: String(SEQUENCES_PER_SHARD),
      }),
    ),
  );
  await emulators.close();
  return exitCodes;
}

void runScript(async addServer => {
  const firstSeed = Number(process.env.SYNC_SEED ?? randomInt(1_000_000));
  const exitCodes: number[] = [];
  await startTestServers(addServer);
  while (exitCodes.length * SEQUENCES_PER_SHARD < MIN_SEQUENCE_COUNT) {
    exitCodes.push(
      ...(await runRound(addServer, firstSeed + exitCodes.length * SEQUENCES_PER_SHARD)),
    );
  }

  const failedShardCount = exitCodes.filter(exitCode => exitCode !== 0).length;
  console.log(
    `Ran ${exitCodes.length * SEQUENCES_PER_SHARD} sequences from seed ${firstSeed}. ${failedShardCount} of ${exitCodes.length} shards failed.`,
  );
  return failedShardCount === 0 ? 0 : 1;
});
