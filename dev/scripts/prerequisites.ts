import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {LOOPBACK_HOST, PORTS, type Ports} from '../ports';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findExecutable(commands: string[], instruction: string): string {
  for (const command of commands) {
    const executablePath = which.sync(command, {nothrow: true});
    if (executablePath) {
      return executablePath;
    }
  }
  throw new Error(`"${commands[0]}" is not on PATH. ${instruction}`);
}

export function assertEmulatorsInstalled(): void {
  findExecutable(['java'], 'Install Java 17 or later for the Firestore emulator.');
  findExecutable(
    ['firebase'],
    'Run: npm install -g firebase-tools@14 && firebase setup:emulators:firestore',
  );
}

export function findChromium(): string {
  return findExecutable(
    process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS,
    'Install Chromium, or set CHROMIUM_PATH to its executable.',
  );
}

async function isPortInUse(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      return true;
    }
    throw error;
  }
  await once(server.close(), 'close');
  return false;
}

export async function assertPortsFree(portNames: (keyof Ports)[]): Promise<void> {
  const busyPorts: string[] = [];
  for (const portName of portNames) {
    if (await isPortInUse(PORTS[portName])) {
      busyPorts.push(`${PORTS[portName]} (${portName})`);
    }
  }
  if (busyPorts.length > 0) {
    throw new Error(
      `Ports in use: ${busyPorts.join(', ')}. Stop the process that holds them. ` +
        'The dev, test and screenshots commands share ports and cannot run together.',
    );
  }
}
