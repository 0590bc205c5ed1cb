import {existsSync, rmSync, writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {getOutputPath} from '../paths';
import {getLoopbackUrl, PORTS} from '../ports';
import {seedAccounts} from '../seed/runner/seedAccounts';
import {EMULATOR_PORT_NAMES, startEmulators} from '../servers/emulators';
import {startFakeAiServer} from '../servers/fakeAiServer';
import {startFunctionsBuilder} from '../servers/functionsBuilder';
import {startMailInbox} from '../servers/mailInbox';
import {startMetroServer} from '../servers/metroServer';
import {startPortForwarder} from '../servers/portForwarder';
import {startPreviewServer} from '../servers/previewServer';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins';
import {assertEmulatorsInstalled, assertPortsFree} from './prerequisites';
import {type AddServer, runScript} from './runScript';

const DATA_DIRECTORY = getOutputPath('emulator-data');
const SEED_MARKER_PATH = getOutputPath('seed-complete');
const PHONE_PORTS = [PORTS.metro, PORTS.auth, PORTS.firestore, PORTS.functions];

async function startSeededEmulators(addServer: AddServer): Promise<void> {
  // The marker tells complete data from what an interrupted first run saved.
  const isSeeded = existsSync(DATA_DIRECTORY) && existsSync(SEED_MARKER_PATH);
  if (!isSeeded) {
    rmSync(SEED_MARKER_PATH, {force: true});
    rmSync(DATA_DIRECTORY, {recursive: true, force: true});
  }
  addServer(await startEmulators(DATA_DIRECTORY));
  if (!isSeeded) {
    console.log('Seeding the test logins...');
    await seedAccounts();
    writeFileSync(SEED_MARKER_PATH, '');
  }
}

function printInstructions(): void {
  const loginLines = Object.entries(TEST_LOGINS).map(
    ([loginName, {email}]) => `  ${loginName.padEnd(12)}${email}`,
  );
  console.log(`
Pitchfolio is running.
  Preview     ${getLoopbackUrl(PORTS.preview)}
  Mail inbox  ${getLoopbackUrl(PORTS.mailInbox)}
  Metro       ${getLoopbackUrl(PORTS.metro)}, for "npm run android" and "npm run ios"

Test logins, with the password ${TEST_PASSWORD}:
${loginLines.join('\n')}

Logs are in .dev/logs. Ctrl-C stops everything and saves the data; delete .dev to start afresh.`);
}

void runScript(async addServer => {
  // An iPhone cannot forward ports over USB, so it needs this computer's address on the network.
  const {values} = parseArgs({options: {'lan-address': {type: 'string'}}});
  assertEmulatorsInstalled();
  await assertPortsFree([...EMULATOR_PORT_NAMES, 'smtp', 'mailInbox', 'ai', 'metro', 'preview']);

  console.log('Starting the servers...');
  addServer(await startFakeAiServer(PORTS.ai));
  addServer(await startMailInbox());
  addServer(await startFunctionsBuilder());
  addServer(await startPreviewServer(PORTS.preview));
  await startSeededEmulators(addServer);
  addServer(await startMetroServer());
  printInstructions();

  if (values['lan-address']) {
    for (const port of PHONE_PORTS) {
      addServer(await startPortForwarder(values['lan-address'], port));
    }
    console.log(
      `Metro and the emulators are open to anyone who can reach ${values['lan-address']}.`,
    );
  }
  return new Promise(() => {});
});
