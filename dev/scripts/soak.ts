// Runs the sync property on consecutive seeds, from SYNC_SEED or a random one.
import {randomInt} from 'node:crypto';
import {availableParallelism} from 'node:os';
import {runJest} from './runJest';
import {runScript} from './runScript';
import {startTestBackend} from './startTestBackend';

const SHARD_COUNT = 20;
const SEQUENCES_PER_SHARD = 25;

void runScript(async addServer => {
  const firstSeed = Number(process.env.SYNC_SEED ?? randomInt(1_000_000));
  const shardSeeds = Array.from(
    {length: SHARD_COUNT},
    (_, index) => firstSeed + index * SEQUENCES_PER_SHARD,
  );
  let failedShardCount = 0;

  async function runShards(): Promise<void> {
    while (shardSeeds.length > 0) {
      const exitCode = await runJest(addServer, ['__tests__/sync/convergence.test.ts'], {
        SYNC_SEED: String(shardSeeds.shift()),
        SYNC_SEQUENCE_COUNT: String(SEQUENCES_PER_SHARD),
      });
      failedShardCount += exitCode === 0 ? 0 : 1;
    }
  }

  await startTestBackend(addServer);
  await Promise.all(Array.from({length: availableParallelism()}, runShards));
  console.log(
    `Ran ${SHARD_COUNT * SEQUENCES_PER_SHARD} sequences from seed ${firstSeed}. ${failedShardCount} of ${SHARD_COUNT} shards failed.`,
  );
  return failedShardCount === 0 ? 0 : 1;
});
