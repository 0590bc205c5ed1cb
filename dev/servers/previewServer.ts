import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {getExecutablePath, PROJECT_DIRECTORY} from '../paths';
import {LOOPBACK_HOST} from '../ports';
import type {RunningServer} from './jsonServer';
import {startProcessServer} from './processServer';

const VITE_PATH = getExecutablePath('vite');
const CONFIG_ARGUMENT = '--config=dev/preview/vite.config.mts';

export async function buildPreview(buildDirectory: string): Promise<void> {
  await promisify(execFile)(
    VITE_PATH,
    ['build', CONFIG_ARGUMENT, `--outDir=${buildDirectory}`, '--emptyOutDir', '--logLevel=error'],
    {cwd: PROJECT_DIRECTORY},
  );
}

/** Serves `buildDirectory`, or without it the source files, which reload when they change. */
export function startPreviewServer(port: number, buildDirectory?: string): Promise<RunningServer> {
  return startProcessServer({
    name: 'preview',
    command: VITE_PATH,
    args: [
      ...(buildDirectory ? ['preview', `--outDir=${buildDirectory}`] : []),
      CONFIG_ARGUMENT,
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--strictPort',
    ],
    readyPattern: /Local.*http:/,
  });
}
