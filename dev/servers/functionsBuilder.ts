import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../paths';
import type {RunningServer} from './jsonServer';
import {startProcessServer} from './processServer';

const BUILD_SCRIPT_PATH = path.join(PROJECT_DIRECTORY, 'functions', 'build.js');

export function buildFunctions(): void {
  execFileSync(process.execPath, [BUILD_SCRIPT_PATH], {stdio: 'pipe'});
}

/** Builds the functions now and after each change. The emulator reloads the result. */
export function startFunctionsBuilder(): Promise<RunningServer> {
  return startProcessServer({
    name: 'functions-build',
    command: process.execPath,
    args: [BUILD_SCRIPT_PATH, '--watch'],
    readyPattern: /build finished/,
    failurePattern: /\[ERROR\]/,
  });
}
