import {PORTS} from '../ports';
import {EMULATOR_PORT_NAMES, startEmulators} from '../servers/emulators';
import {startFakeAiServer} from '../servers/fakeAiServer';
import {buildFunctions} from '../servers/functionsBuilder';
import {startTestMailServer} from '../servers/testMailServer';
import {assertEmulatorsInstalled, assertPortsFree} from './prerequisites';
import type {AddServer} from './runScript';

/** Builds the functions, and starts the scriptable SMTP server and the fake AI server. */
export async function startTestServers(addServer: AddServer): Promise<void> {
  assertEmulatorsInstalled();
  await assertPortsFree([...EMULATOR_PORT_NAMES, 'smtp', 'mailControl', 'ai']);
  console.log('Starting the emulators...');
  buildFunctions();
  addServer(await startTestMailServer({smtpPort: PORTS.smtp, controlPort: PORTS.mailControl}));
  addServer(await startFakeAiServer(PORTS.ai));
}

/** Starts the test servers and empty emulators. */
export async function startTestBackend(addServer: AddServer): Promise<void> {
  await startTestServers(addServer);
  addServer(await startEmulators());
}
