import type { Host } from '@/domain/host';
import { describeCloseReason } from '@/sessions/connection/close-text';
import { cancelSession, closeAllSessions } from '@/sessions/connection/session-lifecycle';
import type { SshServer, SshServerOptions } from '../../dev/servers/ssh-server';
import { waitUntil } from '../../dev/servers/wait-until';
import { waitForCredentialPrompt } from '../support/connection-prompts';
import { connectToHost, getFailureText, TestShellSession } from '../support/shell-sessions';
import { createLiveContext } from './support/live-context';
import { getResourceCounts, waitForResourceRelease } from './support/resource-counts';
import { storeServerHost } from './support/server-hosts';
import { startSshServer } from './support/servers';

/** Starts the servers and stores their hosts, each as the jump host of the next. */
async function startChain(...serverOptions: SshServerOptions[]) {
  const servers = await Promise.all(serverOptions.map((options) => startSshServer(options)));
  const context = createLiveContext();
  const jumpHosts: Host[] = [];
  for (const server of servers) {
    jumpHosts.push(await storeServerHost(context, server, { id: server.name, jumpHosts }));
  }
  return { context, servers };
}

function countSignIns(server: SshServer): number {
  return server.readLog().match(/Accepted publickey/g)?.length ?? 0;
}

describe('the pool', () => {
  it('signs in once per hop for two shells', async () => {
    const { context, servers } = await startChain({ name: 'bastion' }, { name: 'web' });

    const sessions = await Promise.all([1, 2].map(() => connectToHost(context, 'web')));

    expect(sessions.map(({ state }) => state)).toEqual(['open', 'open']);
    expect(servers.map(countSignIns)).toEqual([1, 1]);
  });

  it('opens a second connection to the last hop above MaxSessions', async () => {
    const { context, servers } = await startChain(
      { name: 'bastion' },
      { name: 'web', configLines: ['MaxSessions 2'] },
    );

    const sessions = await Promise.all([1, 2, 3].map(() => connectToHost(context, 'web')));

    expect(sessions.map(({ state }) => state)).toEqual(['open', 'open', 'open']);
    expect(servers.map(countSignIns)).toEqual([1, 2]);
  });

  it('releases every thread and descriptor when its sessions close', async () => {
    const { context } = await startChain({ name: 'bastion' }, { name: 'web' });
    const baseline = getResourceCounts();
    expect((await connectToHost(context, 'web')).state).toBe('open');

    closeAllSessions(context, { type: 'user' });

    await waitForResourceRelease(baseline);
  });

  it('releases every thread and descriptor when a prompt is cancelled', async () => {
    const { context } = await startChain(
      { name: 'bastion' },
      { name: 'web', authMethods: ['keyboardInteractive'] },
    );
    const baseline = getResourceCounts();
    const session = new TestShellSession(context, 'web');
    await waitForCredentialPrompt(context);

    cancelSession(context, session.id);

    expect((await session.waitForEnd()).closeReason).toEqual({ type: 'cancelled' });
    await waitForResourceRelease(baseline);
  });
});

describe('faults', () => {
  const HOP_NAMES = ['first', 'second', 'third', 'target'];

  it.each(HOP_NAMES)('names %s when its server is killed', async (killedName) => {
    const { context, servers } = await startChain(...HOP_NAMES.map((name) => ({ name })));
    const session = new TestShellSession(context, 'target');
    await waitUntil(() => session.output.includes('$ '));

    await servers.find(({ name }) => name === killedName)?.kill();

    const { closeReason, hops } = await session.waitForEnd();
    const hosts = hops.map(({ host }) => host);
    expect(closeReason && describeCloseReason(closeReason, hosts)).toBe(
      `The connection to ${killedName} was lost.`,
    );
  });

  it('names the jump host that refuses forwarding', async () => {
    const { context } = await startChain(
      { name: 'bastion', configLines: ['AllowTcpForwarding no'] },
      { name: 'web' },
    );

    expect(getFailureText(await connectToHost(context, 'web'))?.message).toMatch(
      /^bastion doesn’t allow forwarding/,
    );
  });

  it('names both hops when the jump host cannot reach the target', async () => {
    const { context, servers } = await startChain({ name: 'bastion' }, { name: 'web' });
    await servers[1]?.kill();

    expect(getFailureText(await connectToHost(context, 'web'))?.message).toMatch(
      /^bastion couldn’t connect to web/,
    );
  });
});
