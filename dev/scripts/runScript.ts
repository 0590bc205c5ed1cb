import {constants} from 'node:os';
import type {RunningServer} from '../servers/jsonServer';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Registers a server to be closed when the script ends. */
export type AddServer = (server: RunningServer) => void;

function waitForStopSignal(): Promise<number> {
  // The handlers stay installed, because npm and the terminal can each deliver the same Ctrl-C.
  return new Promise(resolve => {
    STOP_SIGNALS.forEach(signal =>
      process.on(signal, () => resolve(128 + constants.signals[signal])),
    );
  });
}

/**
 * Runs `main` until it returns an exit code, throws or is interrupted. Then closes its servers in
 * reverse order and exits.
 */
export async function runScript(main: (addServer: AddServer) => Promise<number>): Promise<never> {
  const servers: RunningServer[] = [];
  let exitCode = 1;
  try {
    exitCode = await Promise.race([waitForStopSignal(), main(server => servers.push(server))]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
  }
  while (servers.length > 0) {
    await servers.pop()?.close();
  }
  process.exit(exitCode);
}
