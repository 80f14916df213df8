import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type WebSocket, WebSocketServer } from 'ws';

import { LOOPBACK_ADDRESS } from '../servers/ports';
import { ROOT_ID, RpcPeer } from './rpc-peer';

export interface Bridge {
  /** The query parameters that make the dev entry use this bridge. */
  searchParams: { bridgePort: string; bridgeToken: string };
  stop(): Promise<void>;
}

function closeObject(object: object): void {
  if ('close' in object && typeof object.close === 'function') {
    object.close();
  }
}

function servePage(socket: WebSocket, services: object): void {
  const peer = new RpcPeer('server', (frame) => socket.send(frame));
  peer.registerTarget(ROOT_ID, { getServices: () => services });
  socket.binaryType = 'arraybuffer';
  socket.on('message', (frame) => {
    try {
      peer.receiveFrame(frame as ArrayBuffer);
    } catch {
      socket.close(1002, 'Malformed frame');
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    // The services outlive the page. What the page created through them does not.
    const sharedObjects: unknown[] = Object.values(services);
    peer
      .close()
      .filter((object) => !sharedObjects.includes(object))
      .forEach(closeObject);
  });
}

/**
 * Serves `services`, a record of named objects, on loopback. They can open connections and files as
 * this user, so a page must come from `pageOrigin` and know this run's token.
 */
export async function startBridge(pageOrigin: string, services: object): Promise<Bridge> {
  const bridgeToken = randomBytes(16).toString('hex');
  const server = new WebSocketServer({
    host: LOOPBACK_ADDRESS,
    port: 0,
    verifyClient: ({ origin, req }: { origin: string; req: IncomingMessage }) =>
      origin === pageOrigin && req.url === `/${bridgeToken}`,
  });
  server.on('connection', (socket) => servePage(socket, services));
  await once(server, 'listening');

  return {
    searchParams: { bridgePort: String((server.address() as AddressInfo).port), bridgeToken },
    async stop() {
      server.clients.forEach((socket) => socket.terminate());
      server.close();
      await once(server, 'close');
    },
  };
}
