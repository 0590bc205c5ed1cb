import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import {LOOPBACK_HOST} from '../../dev/ports';
import {registerCleanup} from './cleanup';

/**
 * `cut` closes every connection. `stalled` keeps connections open and forwards nothing.
 * `requestsOnly` forwards requests and drops responses.
 */
export type ProxyMode = 'open' | 'cut' | 'stalled' | 'requestsOnly';

/** Starts a loopback proxy in front of the emulator at `targetPort`. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'open';
  let trigger: {text: string; mode: ProxyMode; resolve(): void} | null = null;

  function setMode(nextMode: ProxyMode) {
    // A connection that has lost bytes cannot continue.
    if (nextMode === 'cut' || (nextMode === 'open' && mode !== 'open')) {
      sockets.forEach(socket => socket.destroy());
    }
    mode = nextMode;
  }

  function trackSocket(socket: Socket, peer: Socket) {
    sockets.add(socket);
    socket.on('error', () => peer.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      peer.destroy();
    });
  }

  const server = createServer(clientSocket => {
    if (mode === 'cut') {
      clientSocket.destroy();
      return;
    }
    const targetSocket = connect(targetPort, LOOPBACK_HOST);
    trackSocket(clientSocket, targetSocket);
    trackSocket(targetSocket, clientSocket);
    clientSocket.on('data', chunk => {
      if (trigger && chunk.includes(trigger.text)) {
        setMode(trigger.mode);
        trigger.resolve();
        trigger = null;
      }
      if (mode === 'open' || mode === 'requestsOnly') {
        targetSocket.write(chunk);
      }
    });
    targetSocket.on('data', chunk => {
      if (mode === 'open') {
        clientSocket.write(chunk);
      }
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(() => {
    setMode('cut');
    server.close();
  });

  return {
    port: (server.address() as AddressInfo).port,
    setMode,
    hasOpenConnection: () => sockets.size > 0,
    /** Switches to `nextMode` just before forwarding request bytes that contain `text`. */
    setModeAtRequestText(text: string, nextMode: ProxyMode) {
      return new Promise<void>(resolve => {
        trigger = {text, mode: nextMode, resolve};
      });
    },
  };
}
