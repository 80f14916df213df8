import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/servers/ports';
import { waitUntil } from '../../dev/servers/wait-until';
import { CREDENTIAL, LAYOUT, openDesktop, TestDesktop } from './support/rdp-connections';
import { getResourceCounts, waitForResourceRelease } from './support/resource-counts';
import { startScriptedRdpServer } from './support/scripted-rdp-server';
import { startRdpServer, startSshServer, startTcpProxy } from './support/servers';
import { signIn } from './support/ssh-connections';

const HANDSHAKE_STEPS = ['negotiation', 'tls', 'nla'] as const;

describe('connecting', () => {
  it('reports a closed port as refused', async () => {
    const endpoint = { address: LOOPBACK_ADDRESS, port: await findFreePort() };

    await expect(new TestDesktop().connect(endpoint)).rejects.toMatchObject({ code: 'refused' });
  });

  it('reports an SSH server as a protocol error', async () => {
    await expect(new TestDesktop().connect(await startSshServer())).rejects.toMatchObject({
      code: 'protocolError',
    });
  });

  it.each(HANDSHAKE_STEPS)('times out when the server stalls at %s', async (stallsAt) => {
    const server = await startScriptedRdpServer({ stallsAt });

    await expect(new TestDesktop({ stepTimeoutMs: 1000 }).signIn(server)).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it.each(HANDSHAKE_STEPS)('cancels when the server stalls at %s', async (stallsAt) => {
    const server = await startScriptedRdpServer({ stallsAt });
    const desktop = new TestDesktop({ stepTimeoutMs: 600_000 });
    const signInResult = desktop.signIn(server);
    await waitUntil(() => server.hasStalled());
    desktop.connection.close();

    await expect(signInResult).rejects.toMatchObject({ code: 'cancelled' });
    await waitUntil(() => server.countOpenSockets() === 0);
  });

  it('rejects authenticate after close', async () => {
    const desktop = new TestDesktop();
    await desktop.connect(await startRdpServer());
    desktop.connection.close();

    await expect(desktop.connection.authenticate(CREDENTIAL, LAYOUT)).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

describe('an open desktop', () => {
  it('reports a server that is killed', async () => {
    const { server, desktop } = await openDesktop();
    await server.kill();

    expect(await desktop.waitForClose()).toEqual(['connectionLost']);
  });

  it('reports a dead link once heartbeats stop', async () => {
    const server = await startRdpServer();
    const desktop = new TestDesktop({ keepaliveTimeoutMs: 1000 });
    await desktop.signIn(server);
    server.sendCommand('sendHeartbeat', 1);

    expect(await desktop.waitForClose()).toEqual(['keepaliveTimeout']);
  });

  it('disconnects from the server on close, without an event', async () => {
    const { server, desktop, connection } = await openDesktop();
    connection.close();
    await waitUntil(() => server.getEvents('closed').length > 0);

    expect(desktop.closeCodes).toEqual([]);
  });

  it('releases its threads and descriptors on close', async () => {
    // FreeRDP starts a shared thread pool for its first desktop, and keeps it.
    const { server } = await openDesktop();
    const baseline = getResourceCounts();
    const desktop = new TestDesktop();
    await desktop.signIn(server);
    await desktop.waitForPicture();
    desktop.connection.close();

    await expect(waitForResourceRelease(baseline)).resolves.toBeUndefined();
  });
});

describe('through an SSH jump host', () => {
  it('shows the desktop', async () => {
    const [jumpServer, server] = [await startSshServer(), await startRdpServer()];
    const desktop = new TestDesktop();
    await desktop.signIn(server, await signIn(jumpServer));
    await desktop.waitForPicture();

    expect(jumpServer.listForwardedTargets()).toContainEqual({
      address: server.address,
      port: server.port,
    });
  });

  it('reports a jump host that refuses forwarding', async () => {
    const jumpServer = await startSshServer({ configLines: ['AllowTcpForwarding no'] });

    await expect(
      new TestDesktop().connect(await startRdpServer(), await signIn(jumpServer)),
    ).rejects.toMatchObject({ code: 'forwardingRefused' });
  });

  it('closes when the link to the jump host is cut', async () => {
    const jumpServer = await startSshServer();
    const proxy = await startTcpProxy({ target: jumpServer });
    const desktop = new TestDesktop();
    await desktop.signIn(await startRdpServer(), await signIn(jumpServer, { endpoint: proxy }));
    proxy.cut();

    expect(await desktop.waitForClose()).toEqual(['connectionLost']);
  });
});
