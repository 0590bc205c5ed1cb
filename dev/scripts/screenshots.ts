import {getOutputPath} from '../paths';
import {getLoopbackUrl, PORTS} from '../ports';
import {runScenes} from '../screenshots/runScenes';
import {createAccountProvider} from '../screenshots/sceneAccounts';
import {selectScenes} from '../screenshots/selectScenes';
import {seedAccounts} from '../seed/runner/seedAccounts';
import {buildPreview, startPreviewServer} from '../servers/previewServer';
import {assertPortsFree, findChromium} from './prerequisites';
import {runScript} from './runScript';
import {startTestBackend} from './startTestBackend';

const WORKER_COUNT = 3;

void runScript(async addServer => {
  const scenes = selectScenes(process.argv.slice(2));
  const buildDirectory = getOutputPath('preview');
  const outputDirectory = getOutputPath('screenshots');
  findChromium();
  await assertPortsFree(['preview']);
  await Promise.all([startTestBackend(addServer), buildPreview(buildDirectory)]);
  addServer(await startPreviewServer(PORTS.preview, buildDirectory));

  const failureCount = await runScenes(scenes, {
    previewUrl: getLoopbackUrl(PORTS.preview),
    outputDirectory,
    workerCount: WORKER_COUNT,
    getAccount: createAccountProvider(seedAccounts),
  });
  console.log(`${scenes.length - failureCount} of ${scenes.length} scenes passed.`);
  console.log(`The screenshots are in ${outputDirectory}.`);
  return failureCount > 0 ? 1 : 0;
});
