import {LOOPBACK_HOST, PORTS} from '../ports';
import type {RunningServer} from './jsonServer';
import {startProcessServer} from './processServer';

export function startMetroServer(): Promise<RunningServer> {
  return startProcessServer({
    name: 'metro',
    command: process.execPath,
    args: [require.resolve('./metro.js'), LOOPBACK_HOST, String(PORTS.metro)],
    readyPattern: /Metro is listening/,
  });
}
