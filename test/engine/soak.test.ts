import { setTimeout as sleep } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import fc from 'fast-check';

import type { Host } from '@/domain/host';
import { isSessionActive } from '@/sessions/connection/session';
import { createSessionAtom } from '@/sessions/connection/session-atoms';
import { removeSession } from '@/sessions/connection/session-lifecycle';
import type { AppContext } from '@/state/app-context';

import { getSanitizer } from '../../dev/engine-host/sanitizers';
import type { TcpProxy } from '../../dev/servers/tcp-proxy';
import { waitUntil } from '../../dev/servers/wait-until';
import { TestShellSession } from '../support/shell-sessions';
import { MB } from './support/bytes';
import { createLiveContext } from './support/live-context';
import { getResourceCounts, waitForResourceRelease } from './support/resource-counts';
import { storeServerHost } from './support/server-hosts';
import { startSshServer, startTcpProxy } from './support/servers';

const HOP_NAMES = ['first', 'second', 'third', 'target'];
const HOP_STEPS = ['waiting', 'connecting', 'verifying', 'authenticating', 'ready'] as const;
const SEED = Number(process.env.FAIRLEAD_SOAK_SEED ?? 1);

jest.setTimeout(30 * 60_000);

/** Starts three jump hosts and a target, each behind a proxy if `hasProxies` is set. */
async function startChain({ hasProxies = false } = {}) {
  const servers = await Promise.all(HOP_NAMES.map((name) => startSshServer({ name })));
  const proxies: TcpProxy[] = hasProxies
    ? await Promise.all(servers.map((target) => startTcpProxy({ target })))
    : [];

  /** Each context has its own pool, so contexts share no connection. */
  async function createChainContext(): Promise<AppContext> {
    const context = createLiveContext();
    const jumpHosts: Host[] = [];
    for (const [index, server] of servers.entries()) {
      const { port } = proxies[index] ?? server;
      jumpHosts.push(await storeServerHost(context, server, { id: server.name, port, jumpHosts }));
    }
    return context;
  }

  return { proxies, createChainContext };
}

/** The expected output is computed by the server, so an echo of the command cannot match. */
async function expectWorkingShell(session: TestShellSession, operand = 1): Promise<void> {
  expect(await session.waitForOutcome()).toMatchObject({ state: 'open', failure: null });
  session.writeLine(`echo "<$((${operand} * 7))>"`);
  await waitUntil(() => session.output.includes(`<${operand * 7}>`));
}

async function runCycles(context: AppContext, cycleCount: number): Promise<void> {
  for (let index = 0; index < cycleCount; index += 1) {
    const session = new TestShellSession(context, 'target');
    await expectWorkingShell(session);
    removeSession(context, session.id);
  }
}

/** Returns the bytes in use by JavaScript and by native code, after garbage collection. */
async function measureMemory(): Promise<number> {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc') as () => void;
  // A hybrid object's finalizer runs after one collection, and releases callbacks for the next.
  for (let index = 0; index < 3; index += 1) {
    collectGarbage();
    await sleep(0);
  }
  const { rss, heapTotal, heapUsed } = process.memoryUsage();
  return rss - heapTotal + heapUsed;
}

/** A sanitizer retains freed memory, so the bound applies only without one. */
async function expectBoundedMemory(initialByteCount: number, maxGrowth: number): Promise<void> {
  const growth = (await measureMemory()) - initialByteCount;
  if (getSanitizer() === null) {
    expect(growth).toBeLessThan(maxGrowth);
  }
}

it('leaks nothing over 500 connect and close cycles through 3 jump hosts', async () => {
  const { createChainContext } = await startChain();
  const contexts = await Promise.all([1, 2, 3, 4].map(createChainContext));
  const baseline = getResourceCounts();

  // The first 100 cycles fill the allocator's arenas and the JIT's caches.
  await Promise.all(contexts.map((context) => runCycles(context, 25)));
  await waitForResourceRelease(baseline);
  const initialByteCount = await measureMemory();
  await Promise.all(contexts.map((context) => runCycles(context, 100)));

  await waitForResourceRelease(baseline);
  // 10 KB per connection. One libssh2 session alone takes 80 KB.
  await expectBoundedMemory(initialByteCount, 16 * MB);
});

it('runs 32 sessions at once, each with its own output', async () => {
  const context = await (await startChain()).createChainContext();
  const baseline = getResourceCounts();

  // Above OpenSSH's MaxSessions of 10, so the pool has to open further connections.
  const sessions = Array.from({ length: 32 }, () => new TestShellSession(context, 'target'));
  await Promise.all(sessions.map((session, index) => expectWorkingShell(session, index)));

  expect(sessions.map(({ output }) => output.match(/<\d+>/g))).toEqual(
    sessions.map((_, index) => [`<${index * 7}>`]),
  );
  sessions.forEach(({ id }) => removeSession(context, id));
  await waitForResourceRelease(baseline);
});

describe(`links cut at random steps (seed ${SEED})`, () => {
  const hopIndexes = fc.nat(HOP_NAMES.length - 1);
  const faults = fc.sample(
    fc.record({
      // The link is cut `delayMs` after hop `triggerHopIndex` reaches `triggerStep`.
      triggerHopIndex: hopIndexes,
      triggerStep: fc.constantFrom(...HOP_STEPS.slice(1)),
      delayMs: fc.nat(40),
      linkIndex: hopIndexes,
    }),
    { seed: SEED, numRuns: 120, unbiased: true },
  );

  async function runFault(
    context: AppContext,
    proxies: TcpProxy[],
    { triggerHopIndex, triggerStep, delayMs, linkIndex }: (typeof faults)[number],
  ): Promise<void> {
    // A link after the trigger's hop would not exist yet.
    const proxy = proxies[linkIndex % (triggerHopIndex + 1)];
    const session = new TestShellSession(context, 'target');
    const sessionAtom = createSessionAtom(session.id);
    await new Promise<void>((resolve) => {
      const checkTrigger = (): void => {
        const current = context.store.get(sessionAtom);
        const step = current?.hops[triggerHopIndex]?.step ?? 'waiting';
        const isDue = HOP_STEPS.indexOf(step) >= HOP_STEPS.indexOf(triggerStep);
        if (isDue || !current || !isSessionActive(current)) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = context.store.sub(sessionAtom, checkTrigger);
      checkTrigger();
    });
    await sleep(delayMs);
    proxy?.cut();

    // The cut missed if it came before the link's TCP handshake. That link is cut under load.
    if ((await session.waitForOutcome()).state === 'open') {
      session.writeLine('yes');
      await sleep(delayMs);
      proxy?.cut();
    }
    const { failure, closeReason } = await session.waitForEnd();
    const code = closeReason?.type === 'connectionError' ? closeReason.code : failure?.code;
    // A timeout would mean that the cut went unnoticed.
    expect(['connectionLost', 'noBanner', 'forwardingFailed', 'unreachable']).toContain(code);
    removeSession(context, session.id);
  }

  it('ends each session with a connection error, and leaks nothing', async () => {
    const { proxies, createChainContext } = await startChain({ hasProxies: true });
    const context = await createChainContext();
    const baseline = getResourceCounts();
    await runCycles(context, 10);
    const initialByteCount = await measureMemory();

    for (const fault of faults) {
      await runFault(context, proxies, fault);
    }

    await runCycles(context, 1);
    await waitForResourceRelease(baseline);
    await expectBoundedMemory(initialByteCount, 16 * MB);
  });
});
