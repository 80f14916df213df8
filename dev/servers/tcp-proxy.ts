import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { type Endpoint, listenOnFreePort, LOOPBACK_ADDRESS } from './ports';
import { SimulatedLink } from './simulated-link';

export interface TcpProxyOptions {
  target: Endpoint;
  /** Added to every round trip after the TCP handshake. */
  roundTripMs?: number;
  /** The limit of each direction of each connection. */
  bytesPerSecond?: number;
}

export interface TcpProxy extends Endpoint {
  /** Counts the connections accepted so far. */
  countConnections(): number;
  /** Stops delivering bytes and closes, as a dead link does. It also affects new connections. */
  stall(): void;
  resume(): void;
  /** Resets every open connection. New connections still work. */
  cut(): void;
  stop(): Promise<void>;
}

/** Starts a loopback proxy that simulates the network between a client and `target`. */
export async function startTcpProxy({
  target,
  roundTripMs = 0,
  bytesPerSecond = Infinity,
}: TcpProxyOptions): Promise<TcpProxy> {
  const socketOptions = { allowHalfOpen: true, noDelay: true };
  // Each socket, with the link that writes to it.
  const links = new Map<Socket, SimulatedLink>();
  let connectionCount = 0;
  let isStalled = false;

  const addLink = (source: Socket, destination: Socket): void => {
    const link = new SimulatedLink(source, destination, roundTripMs / 2, bytesPerSecond);
    link.setStalled(isStalled);
    links.set(destination, link);
    destination.on('close', () => links.delete(destination));
  };
  const setStalled = (value: boolean): void => {
    isStalled = value;
    links.forEach((link) => link.setStalled(value));
  };

  const server = createServer(socketOptions, (client) => {
    connectionCount += 1;
    const upstream = connect({ ...socketOptions, host: target.address, port: target.port });
    addLink(client, upstream);
    addLink(upstream, client);
  });

  return {
    address: LOOPBACK_ADDRESS,
    port: await listenOnFreePort(server),
    countConnections: () => connectionCount,
    stall: () => setStalled(true),
    resume: () => setStalled(false),
    cut: () => links.forEach((_, socket) => socket.resetAndDestroy()),
    async stop() {
      links.forEach((_, socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
