import type { SshConnection, SshErrorCode } from '@/services/ssh-client';

import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/servers/ports';
import { waitUntil } from '../../dev/servers/wait-until';
import { startFullListener } from './support/full-listener';
import { getResourceCounts, waitForResourceRelease } from './support/resource-counts';
import { signInToScriptedServer, startTcpServer } from './support/scripted-ssh-server';
import { startSshServer, startTcpProxy } from './support/servers';
import {
  connectTo,
  createCloseRecorder,
  IMPLEMENTATIONS,
  signIn,
  TestShell,
} from './support/ssh-connections';

/** Expects `operation` to reject with `code` and to leave no thread or descriptor behind. */
async function expectFailure(operation: () => Promise<unknown>, code: SshErrorCode): Promise<void> {
  const baseline = getResourceCounts();
  await expect(operation()).rejects.toMatchObject({ name: 'SshError', code });
  await waitForResourceRelease(baseline);
}

describe('connect', () => {
  it('rejects with refused when nothing listens', async () => {
    const port = await findFreePort();
    await expectFailure(() => connectTo({ address: LOOPBACK_ADDRESS, port }), 'refused');
  });

  it('rejects with timeout when the TCP handshake gets no answer', async () => {
    const endpoint = await startFullListener();
    await expectFailure(() => connectTo(endpoint, { stepTimeoutMs: 1_000 }), 'timeout');
  });

  // The resolver rejects these without sending a query.
  it.each(['empty..label', '', '127.0.0.1\0suffix'])(
    'rejects with nameNotResolved for the address %j',
    async (address) => {
      const port = await findFreePort();
      await expectFailure(() => connectTo({ address, port }), 'nameNotResolved');
    },
  );

  it.each([0, 65_536, 22.5, NaN])('rejects the port %p', async (port) => {
    await expect(connectTo({ address: LOOPBACK_ADDRESS, port })).rejects.toThrow(
      'port must be an integer in 1..65535',
    );
  });

  it('rejects with noBanner when the peer stays silent', async () => {
    const endpoint = await startTcpServer((socket) => socket.resume());
    await expectFailure(() => connectTo(endpoint, { stepTimeoutMs: 1_000 }), 'noBanner');
  });

  it('rejects with noBanner when the peer speaks another protocol', async () => {
    const endpoint = await startTcpServer((socket) =>
      socket.resume().end('HTTP/1.1 400 Bad Request\r\n\r\n'),
    );
    await expectFailure(() => connectTo(endpoint), 'noBanner');
  });

  it('rejects with timeout when the peer stalls after its banner', async () => {
    const endpoint = await startTcpServer((socket) => socket.resume().write('SSH-2.0-Stalled\r\n'));
    await expectFailure(() => connectTo(endpoint, { stepTimeoutMs: 2_000 }), 'timeout');
  });

  it('rejects with protocolError when the peer sends an invalid packet', async () => {
    const endpoint = await startTcpServer((socket) =>
      socket.resume().write('SSH-2.0-Invalid\r\nthis is not an SSH packet'),
    );
    await expectFailure(() => connectTo(endpoint), 'protocolError');
  });

  it.each([
    [['KexAlgorithms diffie-hellman-group14-sha1']],
    [['HostKeyAlgorithms ssh-rsa']],
    [['Ciphers aes128-cbc,3des-cbc']],
    [['Ciphers aes128-ctr', 'MACs hmac-sha1,hmac-md5']],
  ])('rejects with noCommonAlgorithm for a server restricted to %j', async (configLines) => {
    const server = await startSshServer({ configLines, hostKeyTypes: ['rsa'] });
    await expectFailure(() => connectTo(server), 'noCommonAlgorithm');
  });
});

describe.each(IMPLEMENTATIONS)('connect through a jump host that runs %s', (implementation) => {
  it('rejects with forwardingRefused when forwarding is disabled', async () => {
    const configLines = [implementation === 'openssh' ? 'AllowTcpForwarding no' : '-j'];
    const jumpConnection = await signIn(await startSshServer({ implementation, configLines }));
    const target = await startSshServer();
    await expectFailure(() => connectTo(target, { jumpConnection }), 'forwardingRefused');
  });

  it('rejects with forwardingFailed when nothing listens, and keeps the jump host', async () => {
    const jumpConnection = await signIn(await startSshServer({ implementation }));
    const target = { address: LOOPBACK_ADDRESS, port: await findFreePort() };
    await expectFailure(() => connectTo(target, { jumpConnection }), 'forwardingFailed');
    expect((await jumpConnection.runCommand('true', '')).exitStatus).toBe(0);
  });
});

describe('connect through a jump host', () => {
  it('rejects with timeout when the tunnel never opens, and opens later channels', async () => {
    const jumpConnection = await signInToScriptedServer(
      (client) => client.on('tcpip', () => {}).on('session', (_accept, reject) => reject()),
      { stepTimeoutMs: 2_000 },
    );
    const target = { address: LOOPBACK_ADDRESS, port: await findFreePort() };
    await expectFailure(() => connectTo(target, { jumpConnection }), 'timeout');
    await expect(TestShell.open(jumpConnection)).rejects.toMatchObject({ code: 'channelRefused' });
  });

  it('ignores a late reply to a tunnel request that timed out', async () => {
    const pendingRejections: (() => void)[] = [];
    const jumpConnection = await signInToScriptedServer(
      (client) =>
        client
          .on('session', (accept) => accept().on('exec', (acceptCommand) => acceptCommand()))
          .on('tcpip', (_accept, reject) => {
            pendingRejections.push(reject);
            if (pendingRejections.length === 2) {
              pendingRejections.forEach((rejectTunnel) => rejectTunnel());
            }
          }),
      { stepTimeoutMs: 2_000 },
    );
    // This command ends with another code than `cancelled` if the late reply ends the connection.
    const command = jumpConnection.runCommand('never ends', '');
    const target = { address: LOOPBACK_ADDRESS, port: await findFreePort() };

    await expectFailure(() => connectTo(target, { jumpConnection }), 'timeout');
    await expectFailure(() => connectTo(target, { jumpConnection }), 'forwardingFailed');
    jumpConnection.close();
    await expect(command).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('rejects with connectionLost when the jump connection is closed', async () => {
    const server = await startSshServer();
    const jumpConnection = await signIn(server);
    jumpConnection.close();
    await expectFailure(() => connectTo(server, { jumpConnection }), 'connectionLost');
  });
});

describe('a server killed in a chain of four', () => {
  it.each([0, 1, 2, 3])(
    'at index %i closes that hop and those behind it, in order',
    async (killedIndex) => {
      const servers = await Promise.all(
        [...IMPLEMENTATIONS, ...IMPLEMENTATIONS].map((implementation) =>
          startSshServer({ implementation }),
        ),
      );
      const baseline = getResourceCounts();
      const closeEvents: [number, SshErrorCode][] = [];
      const connections: SshConnection[] = [];
      for (const [index, server] of servers.entries()) {
        const jumpConnection = connections.at(-1);
        const onClosed = (code: SshErrorCode) => closeEvents.push([index, code]);
        connections.push(await signIn(server, { jumpConnection, onClosed }));
      }
      const shells = await Promise.all(connections.map((connection) => TestShell.open(connection)));

      await servers[killedIndex]?.kill();

      expect(await shells.at(-1)?.waitForEnd()).toEqual({
        reason: 'error',
        code: 'connectionLost',
      });
      expect(closeEvents).toEqual(
        [0, 1, 2, 3].slice(killedIndex).map((index) => [index, 'connectionLost']),
      );
      connections.slice(0, killedIndex).forEach((connection) => connection.close());
      await waitForResourceRelease(baseline);
    },
  );
});

describe.each(IMPLEMENTATIONS)('a dead link to %s', (implementation) => {
  it('ends the shell and the connection with keepaliveTimeout', async () => {
    const server = await startSshServer({ implementation });
    const proxy = await startTcpProxy({ target: server });
    const baseline = getResourceCounts();
    const { onClosed, closeCode } = createCloseRecorder();
    const connection = await signIn(server, {
      endpoint: proxy,
      keepaliveIntervalMs: 100,
      keepaliveTimeoutMs: 2_000,
      onClosed,
    });
    const shell = await TestShell.open(connection);

    proxy.stall();
    shell.channel.write(new Uint8Array(8 * 1024 * 1024));

    expect(await closeCode).toBe('keepaliveTimeout');
    expect(await shell.waitForEnd()).toEqual({ reason: 'error', code: 'keepaliveTimeout' });
    proxy.cut();
    await waitForResourceRelease(baseline);
  });
});

describe('a connection that is lost', () => {
  it('reports connectionLost while it waits for the host key to be trusted', async () => {
    const server = await startSshServer();
    const { onClosed, closeCode } = createCloseRecorder();
    await connectTo(server, { onClosed });
    await server.kill();
    expect(await closeCode).toBe('connectionLost');
  });

  it('rejects authenticate with connectionLost while a challenge is unanswered', async () => {
    const server = await startSshServer({ authMethods: ['keyboardInteractive'] });
    const connection = await connectTo(server);
    const answerChallenge = () => new Promise<string[]>(() => void server.kill());
    await expectFailure(
      () =>
        connection.authenticate(server.username, {
          method: 'keyboardInteractive',
          answerChallenge,
        }),
      'connectionLost',
    );
  });

  it('rejects later calls with the same code', async () => {
    const server = await startSshServer();
    const onClosed = jest.fn();
    const connection = await signIn(server, { onClosed });
    await TestShell.open(connection);
    await server.kill();
    await waitUntil(() => onClosed.mock.calls.length > 0);
    await expectFailure(() => TestShell.open(connection), 'connectionLost');
  });
});
