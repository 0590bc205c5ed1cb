import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, mkdirSync, openSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {getOutputPath, PROJECT_DIRECTORY} from '../paths';
import type {RunningServer} from './jsonServer';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;
const LOG_TAIL_LINE_COUNT = 30;

interface ProcessServerOptions {
  /** Names the server in errors, and its log file under .dev/logs/. */
  name: string;
  command: string;
  args: string[];
  environment?: Record<string, string>;
  /** Output that shows the server is ready. */
  readyPattern: RegExp;
  /** Output that shows a failed start although the process keeps running. */
  failurePattern?: RegExp;
}

/** Starts a child process and resolves when its output matches `readyPattern`. */
export async function startProcessServer(options: ProcessServerOptions): Promise<RunningServer> {
  const logPath = getOutputPath('logs', `${options.name}.log`);
  mkdirSync(path.dirname(logPath), {recursive: true});
  const logDescriptor = openSync(logPath, 'w');
  // In its own process group the child gets exactly one SIGINT, from close(). A second one would
  // make the Firebase CLI exit without saving its data or stopping Java.
  const child = spawn(options.command, options.args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...options.environment},
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  function interruptChild(): void {
    if (!child.killed) {
      child.kill('SIGINT');
    }
  }

  async function close(): Promise<void> {
    interruptChild();
    await exit;
  }

  process.once('exit', interruptChild);

  const deadline = Date.now() + START_TIMEOUT_MS;
  let output = '';
  while (!options.readyPattern.test(output)) {
    await setTimeout(POLL_INTERVAL_MS);
    output = readFileSync(logPath, 'utf8');
    const hasExited = child.exitCode !== null || child.signalCode !== null;
    if (hasExited || options.failurePattern?.test(output) || Date.now() > deadline) {
      await close();
      const logTail = output.split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
      throw new Error(`Could not start ${options.name}. The end of ${logPath}:\n${logTail}`);
    }
  }

  child.once('exit', exitCode => {
    if (!child.killed) {
      console.error(`${options.name} exited with code ${exitCode}. See ${logPath}.`);
    }
  });
  return {close};
}
