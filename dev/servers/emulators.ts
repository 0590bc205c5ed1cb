import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {NO_METADATA_ENVIRONMENT} from '../emulatorEnvironment';
import {FUNCTION_SECRETS, FUNCTION_SETTINGS} from '../functionSettings';
import {getOutputPath, PROJECT_DIRECTORY} from '../paths';
import {EMULATOR_PROJECT_ID, PORTS, type Ports} from '../ports';
import {NOT_FOUND_RESPONSE, type RunningServer, startJsonServer} from './jsonServer';
import {startListenerHeartbeat} from './listenerHeartbeat';
import {startProcessServer} from './processServer';

export const EMULATOR_PORT_NAMES: (keyof Ports)[] = [
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'emulatorHub',
  'emulatorLogging',
  'eventarc',
  'tasks',
  'requestSink',
];

const CLI_ENVIRONMENT = {
  ...NO_METADATA_ENVIRONMENT,
  // A private configuration directory also hides the developer's Firebase login from the emulators.
  XDG_CONFIG_HOME: getOutputPath('config'),
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  VSCODE_WEBHOOK_PORT: String(PORTS.requestSink),
  // Discovery through a file opens no port.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Each concurrent invocation is a Node process.
  FUNCTIONS_EMULATOR_PARALLEL: '10',
};

function writeFunctionsFile(fileName: string, values: Record<string, string>): void {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(path.join(PROJECT_DIRECTORY, 'functions', fileName), lines.join(''));
}

/** The CLI requests its message of the day unless its configuration records a recent fetch. */
function writeCliConfiguration(): void {
  const directory = path.join(CLI_ENVIRONMENT.XDG_CONFIG_HOME, 'configstore');
  mkdirSync(directory, {recursive: true});
  const configuration = {motd: {fetched: Date.now()}, usage: false};
  writeFileSync(path.join(directory, 'firebase-tools.json'), JSON.stringify(configuration));
}

/**
 * Starts the Auth, Firestore and Functions emulators on the built functions. With `dataDirectory`
 * they load their data from it and save to it when closed.
 */
export async function startEmulators(dataDirectory?: string): Promise<RunningServer> {
  writeFunctionsFile('.env.local', FUNCTION_SETTINGS);
  writeFunctionsFile('.secret.local', FUNCTION_SECRETS);
  writeCliConfiguration();

  const requestSink = await startJsonServer(PORTS.requestSink, () => NOT_FOUND_RESPONSE);
  const emulators = await startProcessServer({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      `--project=${EMULATOR_PROJECT_ID}`,
      '--only=auth,firestore,functions',
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    environment: CLI_ENVIRONMENT,
    readyPattern: /All emulators ready/,
    // The second alternative is the prompt for a parameter that FUNCTION_SETTINGS lacks.
    failurePattern: /Failed to load function definition|Enter an? \w+ value for/,
  });
  const heartbeat = startListenerHeartbeat();
  return {
    async close() {
      await heartbeat.close();
      await emulators.close();
      await requestSink.close();
    },
  };
}
