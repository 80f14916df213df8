import type { SshConnection } from '@/services/ssh-client';

import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/servers/ports';
import { waitUntil } from '../../dev/servers/wait-until';
import { getResourceCounts, waitForResourceRelease } from './support/resource-counts';
import { signInToScriptedServer, startTcpServer } from './support/scripted-ssh-server';
import { startSshServer, startTcpProxy } from './support/servers';
import {
  connectTo,
  createConnection,
  getCredential,
  signIn,
  startConnect,
  TestShell,
} from './support/ssh-connections';

const CANCELLED = { name: 'SshError', code: 'cancelled' };

describe('close', () => {
  it('cancels a connect that has just started', async () => {
    const { port } = await startTcpServer((socket) => socket.resume());
    const baseline = getResourceCounts();
    const connection = createConnection();
    const result = startConnect(connection, { address: 'localhost', port });
    connection.close();
    await expect(result).rejects.toMatchObject(CANCELLED);
    await waitForResourceRelease(baseline);
  });

  it.each([
    ['the banner', ''],
    ['the key exchange', 'SSH-2.0-Stalled\r\n'],
  ])('cancels a connect that waits for %s', async (_step, serverOutput) => {
    let receivedText = '';
    const endpoint = await startTcpServer((socket) => {
      socket.on('data', (bytes) => (receivedText += bytes.toString())).write(serverOutput);
    });
    const baseline = getResourceCounts();
    const connection = createConnection();
    const result = startConnect(connection, endpoint);
    await waitUntil(() => receivedText.includes(serverOutput === '' ? 'SSH-2.0' : 'curve25519'));
    connection.close();
    await expect(result).rejects.toMatchObject(CANCELLED);
    await waitForResourceRelease(baseline);
  });

  it('cancels a connect that waits for its tunnel, and frees the jump host for others', async () => {
    const onTunnelRequest = jest.fn();
    const jumpConnection = await signInToScriptedServer(
      (client) => client.on('tcpip', onTunnelRequest).on('session', (_accept, reject) => reject()),
      { stepTimeoutMs: 600_000 },
    );
    const target = { address: LOOPBACK_ADDRESS, port: await findFreePort() };
    const baseline = getResourceCounts();
    const connection = createConnection();
    const result = startConnect(connection, target, { jumpConnection });
    await waitUntil(() => onTunnelRequest.mock.calls.length > 0);
    connection.close();
    await expect(result).rejects.toMatchObject(CANCELLED);
    await waitForResourceRelease(baseline);
    await expect(TestShell.open(jumpConnection)).rejects.toMatchObject({ code: 'channelRefused' });
  });

  it.each([
    'listAuthMethods',
    'key',
    'password',
    'keyboardInteractive',
    'openShell',
    'runCommand',
  ] as const)('cancels the step %s while it waits for the server', async (step) => {
    const server = await startSshServer();
    const proxy = await startTcpProxy({ target: server });
    const baseline = getResourceCounts();
    const onClosed = jest.fn();
    const connection =
      step === 'openShell' || step === 'runCommand'
        ? await signIn(server, { endpoint: proxy, onClosed })
        : await connectTo(proxy, { onClosed });

    function startStep(stalledConnection: SshConnection): Promise<unknown> {
      switch (step) {
        case 'listAuthMethods':
          return stalledConnection.listAuthMethods(server.username);
        case 'openShell':
          return TestShell.open(stalledConnection);
        case 'runCommand':
          return stalledConnection.runCommand('true', '');
        default:
          return stalledConnection.authenticate(server.username, getCredential(server, step));
      }
    }

    proxy.stall();
    const result = startStep(connection);
    // Gives the connection's thread the time of a whole handshake to reach its wait.
    (await connectTo(server)).close();
    connection.close();

    await expect(result).rejects.toMatchObject(CANCELLED);
    proxy.cut();
    await waitForResourceRelease(baseline);
    expect(onClosed).not.toHaveBeenCalled();
  });

  it('cancels an unanswered challenge without sending an answer', async () => {
    const server = await startSshServer({ authMethods: ['keyboardInteractive'] });
    const baseline = getResourceCounts();
    const connection = await connectTo(server);
    const result = connection.authenticate(server.username, {
      method: 'keyboardInteractive',
      answerChallenge: () => new Promise(() => connection.close()),
    });
    await expect(result).rejects.toMatchObject(CANCELLED);
    await waitForResourceRelease(baseline);
    await waitUntil(() => server.readLog().includes('Connection closed by'));
    expect(server.readLog()).not.toContain('Failed keyboard-interactive');
  });

  it('ends an open shell with cancelled', async () => {
    const connection = await signIn(await startSshServer());
    const shell = await TestShell.open(connection);
    connection.close();
    expect(await shell.waitForEnd()).toEqual({ reason: 'error', code: 'cancelled' });
  });

  it('tells the server that the user disconnected', async () => {
    const server = await startSshServer();
    const connection = await signIn(server);
    await TestShell.open(connection);
    connection.close();
    await waitUntil(() => server.readLog().includes('closed by the user'));
  });

  it('releases the tunnel of a connection behind a jump host', async () => {
    const server = await startSshServer();
    const jumpConnection = await signIn(server);
    const baseline = getResourceCounts();
    for (let index = 0; index < 5; index += 1) {
      (await connectTo(server, { jumpConnection })).close();
    }
    await waitForResourceRelease(baseline);
  });

  it('is idempotent, and makes later calls reject with cancelled', async () => {
    const connection = await connectTo(await startSshServer());
    connection.close();
    connection.close();
    await expect(connection.verify()).rejects.toMatchObject(CANCELLED);
  });
});

describe('a rejected answerChallenge', () => {
  it('cancels authenticate', async () => {
    const server = await startSshServer({ authMethods: ['keyboardInteractive'] });
    const connection = await connectTo(server);
    const result = connection.authenticate(server.username, {
      method: 'keyboardInteractive',
      answerChallenge: () => Promise.reject(new Error('the prompt was dismissed')),
    });
    await expect(result).rejects.toMatchObject(CANCELLED);
  });
});
