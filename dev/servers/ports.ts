import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface Endpoint {
  address: string;
  port: number;
}

/** Starts `server` on a port that the system chooses, and returns that port. */
export async function listenOnFreePort(
  server: Server,
  address = LOOPBACK_ADDRESS,
): Promise<number> {
  await once(server.listen(0, address), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns a port on which nothing listens. */
export async function findFreePort(address = LOOPBACK_ADDRESS): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server, address);
  await once(server.close(), 'close');
  return port;
}
