import { hostsAtom } from '@/state/collections';
import { deleteHost } from '@/state/hosts';
import { runTransaction } from '@/state/storage/transaction';
import { trustNewHostKeys } from '../../../test/support/connection-prompts';
import {
  connectToHost,
  getFailureText,
  TestShellSession,
} from '../../../test/support/shell-sessions';
import { storeHost } from '../../../test/support/store-host';
import { createTestContext } from '../../../test/support/test-context';
import { getSession, sessionsAtom } from './session-atoms';
import type { SessionAttempt } from './session-driver';
import {
  closeAllSessions,
  closeSession,
  connectSession,
  createSession,
  removeSession,
} from './session-lifecycle';

/** Stores the hosts so that each is the jump host of the next. */
async function createFixture(...hostIds: string[]) {
  const context = createTestContext();
  trustNewHostKeys(context);
  for (const [index, id] of hostIds.entries()) {
    await storeHost(context, { id, jumpHostId: hostIds[index - 1] ?? null, password: 'secret' });
  }
  return { context, ssh: context.services.ssh };
}

afterEach(() => jest.useRealTimers());

describe('connectSession', () => {
  it('moves through connecting, verifying and authenticating to open', async () => {
    const { context } = await createFixture('web');
    const states = new Set<string | undefined>();
    context.store.sub(sessionsAtom, () => states.add(context.store.get(sessionsAtom)[0]?.state));

    await connectToHost(context, 'web');

    expect([...states]).toEqual(['connecting', 'verifying', 'authenticating', 'open']);
  });

  it('signs in to three jump hosts in order, then to the target', async () => {
    const { context, ssh } = await createFixture('a', 'b', 'c', 'web');

    await connectToHost(context, 'web');

    const signIns = ssh.authAttempts.filter(({ method }) => method === 'password');
    expect(signIns.map(({ address }) => address.split('.')[0])).toEqual(['a', 'b', 'c', 'web']);
  });

  it('sets lastUsedAt of the target only', async () => {
    const { context } = await createFixture('bastion', 'web');

    await connectToHost(context, 'web');

    const hosts = await runTransaction(context, ({ get }) => [...get(hostsAtom).values()]);
    expect(hosts.map(({ lastUsedAt }) => lastUsedAt)).toEqual([null, expect.any(String)]);
  });

  it('ignores a second call while an attempt runs', async () => {
    const { context, ssh } = await createFixture('web');
    const session = new TestShellSession(context, 'web');

    connectSession(context, session.id);
    await session.waitForOutcome();

    expect(ssh.connections[0]?.shells.size).toBe(1);
  });

  it('reopens a closed session', async () => {
    const { context, ssh } = await createFixture('web');
    const session = new TestShellSession(context, 'web');
    await session.waitForOutcome();
    ssh.dropNetwork();

    connectSession(context, session.id);

    expect(await session.waitForOutcome()).toMatchObject({ state: 'open', closeReason: null });
  });

  it('fails with a timeout after 15 s', async () => {
    const { context, ssh } = await createFixture('web');
    ssh.configureAllServers({ fault: 'timeout' });
    jest.useFakeTimers();
    const { id } = new TestShellSession(context, 'web');

    await jest.advanceTimersByTimeAsync(14_999);
    expect(getSession(context, id)?.state).toBe('connecting');
    await jest.advanceTimersByTimeAsync(1);

    expect(getSession(context, id)?.failure?.code).toBe('timeout');
  });

  it('reports the index of the hop that failed', async () => {
    const { context, ssh } = await createFixture('a', 'b', 'web');
    ssh.configureServer('b.example.com', { password: 'other' });

    expect((await connectToHost(context, 'web')).failure).toEqual({
      code: 'passwordRejected',
      hopIndex: 1,
    });
  });
});

describe('a broken route', () => {
  it('never connects directly when the jump host was deleted', async () => {
    const { context, ssh } = await createFixture('bastion', 'web');
    await deleteHost(context, 'bastion');

    const session = await connectToHost(context, 'web');

    expect(getFailureText(session)?.hopStatus).toBe('Jump host missing');
    expect(ssh.connections).toEqual([]);
  });

  it('reports a cycle as "Jump chain loops"', async () => {
    const { context } = await createFixture('a', 'b');
    await storeHost(context, { id: 'a', jumpHostId: 'b' });

    expect(getFailureText(await connectToHost(context, 'b'))?.hopStatus).toBe('Jump chain loops');
  });

  it('reports a fourth jump host', async () => {
    const { context } = await createFixture('a', 'b', 'c', 'd', 'web');

    expect(getFailureText(await connectToHost(context, 'web'))?.hopStatus).toBe(
      'Too many jump hosts',
    );
  });

  it('names a deleted host on reconnect', async () => {
    const { context } = await createFixture('web');
    const session = new TestShellSession(context, 'web');
    await session.waitForOutcome();
    closeSession(context, session.id, { type: 'user' });
    await deleteHost(context, 'web');

    connectSession(context, session.id);

    expect(getFailureText(await session.waitForOutcome())?.message).toMatch(
      /^web has been deleted/,
    );
  });
});

describe('closing', () => {
  it('records the exit status of the shell', async () => {
    const { context } = await createFixture('web');
    const session = new TestShellSession(context, 'web');
    await session.waitForOutcome();

    session.writeLine('exit 3');

    expect((await session.waitForEnd()).closeReason).toMatchObject({ exitStatus: 3 });
  });

  it('keeps the first reason', async () => {
    const { context } = await createFixture('web');
    const { id } = await connectToHost(context, 'web');

    closeAllSessions(context, { type: 'networkLost' });
    closeAllSessions(context, { type: 'backgroundTimeEnded' });

    expect(getSession(context, id)?.closeReason).toEqual({ type: 'networkLost' });
  });

  it('closes every hop', async () => {
    const { context, ssh } = await createFixture('bastion', 'web');
    const { id } = await connectToHost(context, 'web');

    closeSession(context, id, { type: 'user' });

    expect(ssh.getOpenConnections()).toEqual([]);
  });
});

describe('a driver', () => {
  /** Starts a session whose driver never finishes connecting. */
  async function startPendingSession(...hostIds: string[]) {
    const { context, ssh } = await createFixture(...hostIds);
    const dispose = jest.fn();
    const connect = jest.fn((_attempt: SessionAttempt) => new Promise<void>(() => undefined));
    const id = createSession(context, { hostId: 'pc', kind: 'rdp', driver: { connect, dispose } });
    connectSession(context, id);
    const [attempt] = connect.mock.calls[0] as [SessionAttempt];
    return { context, ssh, id, attempt, dispose };
  }

  it('can lease the last jump host without connecting its own hop', async () => {
    const { ssh, attempt } = await startPendingSession('bastion', 'pc');

    const connection = await attempt.leaseJumpConnection();

    expect(ssh.connections).toEqual([connection]);
  });

  it('can report the step of its own hop', async () => {
    const { context, id, attempt } = await startPendingSession('bastion', 'pc');
    await attempt.leaseJumpConnection();

    attempt.reportProgress('verifying');

    expect(getSession(context, id)).toMatchObject({
      state: 'verifying',
      hops: [{ step: 'ready' }, { step: 'verifying' }],
    });
  });

  it('cannot affect the session from an attempt that has ended', async () => {
    const { context, id, attempt } = await startPendingSession('pc');
    closeSession(context, id, { type: 'user' });
    connectSession(context, id);

    attempt.reportFailed('timeout');

    expect(getSession(context, id)?.state).toBe('connecting');
  });

  it('is aborted and disposed when its session is removed', async () => {
    const { context, id, attempt, dispose } = await startPendingSession('pc');

    removeSession(context, id);

    expect(attempt.signal.aborted).toBe(true);
    expect(dispose).toHaveBeenCalledTimes(1);
  });
});
