import { generateKeyPairSync } from 'node:crypto';
import { createServer, type Socket } from 'node:net';

import { type Connection, Server } from 'ssh2';

import type { SshConnection, SshConnectionOptions } from '@/services/ssh-client';

import { type Endpoint, listenOnFreePort, LOOPBACK_ADDRESS } from '../../../dev/servers/ports';
import { stopAfterTest } from './servers';
import { connectTo } from './ssh-connections';

/** Starts a TCP server that stops after the current test. */
export async function startTcpServer(onSocket: (socket: Socket) => void): Promise<Endpoint> {
  const server = createServer((socket) => {
    // A client that cancels resets the connection.
    socket.on('error', () => {});
    stopAfterTest(() => void socket.destroy());
    onSocket(socket);
  });
  stopAfterTest(() => void server.close());
  return { address: LOOPBACK_ADDRESS, port: await listenOnFreePort(server) };
}

/** Starts an SSH server for behaviour that OpenSSH and Dropbear cannot be configured to show. */
export function startScriptedSshServer(onClient: (client: Connection) => void): Promise<Endpoint> {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const hostKeys = [privateKey.export({ type: 'sec1', format: 'pem' })];
  const server = new Server({ hostKeys }, (client) => {
    client.on('error', () => {});
    onClient(client);
  });
  return startTcpServer((socket) => server.injectSocket(socket));
}

interface ProtocolInternals {
  _kex: { remoteExtInfoEnabled: boolean };
  _onHandshakeComplete: (...handshakeArguments: unknown[]) => void;
}

/** Stops the server from sending server-sig-algs to `client`. No available server has an option. */
export function omitSignatureAlgorithms(client: Connection): void {
  const protocol = (client as unknown as { _protocol: ProtocolInternals })._protocol;
  const completeHandshake = protocol._onHandshakeComplete;
  protocol._onHandshakeComplete = (...handshakeArguments) => {
    protocol._kex.remoteExtInfoEnabled = false;
    completeHandshake(...handshakeArguments);
  };
}

/** Returns an authenticated connection to a scripted server that requires no credential. */
export async function signInToScriptedServer(
  onClient: (client: Connection) => void,
  options: Partial<SshConnectionOptions> = {},
): Promise<SshConnection> {
  const endpoint = await startScriptedSshServer((client) => {
    client.on('authentication', (request) => request.accept());
    onClient(client);
  });
  const connection = await connectTo(endpoint, options);
  expect(await connection.listAuthMethods('tester')).toMatchObject({ isAuthenticated: true });
  return connection;
}
