import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {LOOPBACK_HOST} from '../ports';
import type {RunningServer} from './jsonServer';

/** Makes the loopback server on `port` reachable at the same port of `address`. */
export async function startPortForwarder(address: string, port: number): Promise<RunningServer> {
  const server = createServer(socket => {
    // An error on either side closes both sockets, which is all that the client needs to see.
    pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => {});
  });
  await once(server.listen(port, address), 'listening');
  return {
    async close() {
      server.close();
    },
  };
}
