import { getTrustScope } from '@/domain/trust';
import { knownHostCollection, knownHostsAtom } from '@/state/collections';
import { loadState } from '@/state/load-state';
import { getStorageKey } from '@/state/storage/collection';
import { saveKnownHost } from '@/state/trust';
import { getFakeHostKey } from '../../../dev/ssh-server.fake';
import { trustNewHostKeys, waitForHostKeyPrompt } from '../../../test/support/connection-prompts';
import { connectToHost, TestShellSession } from '../../../test/support/shell-sessions';
import { storeHost } from '../../../test/support/store-host';
import { createTestContext } from '../../../test/support/test-context';
import { closeAllSessions } from './session-lifecycle';

const ADDRESS = 'web.example.com';

async function createFixture() {
  const context = createTestContext();
  await loadState(context, 'dark');
  await storeHost(context, { id: 'web', password: 'secret' });
  const getKnownHosts = () => [...context.store.get(knownHostsAtom).values()];
  return { context, ssh: context.services.ssh, getKnownHosts };
}

async function createTrustedFixture() {
  const fixture = await createFixture();
  const trustPrompts = trustNewHostKeys(fixture.context);
  await connectToHost(fixture.context, 'web');
  closeAllSessions(fixture.context, { type: 'user' });
  fixture.ssh.authAttempts.length = 0;
  return { ...fixture, trustPrompts };
}

describe('an unknown host key', () => {
  it('is shown before any authentication request', async () => {
    const { context, ssh } = await createFixture();
    new TestShellSession(context, 'web');

    const prompt = await waitForHostKeyPrompt(context);

    expect(prompt.hostKey).toEqual(getFakeHostKey(ADDRESS, 22));
    expect(ssh.authAttempts).toEqual([]);
  });

  it('is not stored when the prompt is cancelled', async () => {
    const { context, getKnownHosts } = await createFixture();
    const session = new TestShellSession(context, 'web');

    (await waitForHostKeyPrompt(context)).cancel();

    expect((await session.waitForOutcome()).closeReason).toEqual({ type: 'cancelled' });
    expect(getKnownHosts()).toEqual([]);
  });

  it('blocks the sign-in when it cannot be stored', async () => {
    const { context, ssh } = await createFixture();
    const session = new TestShellSession(context, 'web');
    const prompt = await waitForHostKeyPrompt(context);
    context.services.keyValueStore.isFailing = true;

    prompt.trust();

    expect((await session.waitForOutcome()).failure?.code).toBe('trustNotSaved');
    expect(ssh.authAttempts).toEqual([]);
  });

  it('blocks the sign-in while a trust record is unreadable', async () => {
    const { context, ssh } = await createFixture();
    await context.services.keyValueStore.writeValues([
      [getStorageKey(knownHostCollection, 'damaged'), '{'],
    ]);
    await loadState(context, 'dark');

    expect((await connectToHost(context, 'web')).failure?.code).toBe('trustUnreadable');
    expect(ssh.authAttempts).toEqual([]);
  });

  it('does not replace a key that was stored while its prompt was open', async () => {
    const { context } = await createFixture();
    new TestShellSession(context, 'web');
    const prompt = await waitForHostKeyPrompt(context);
    const scope = getTrustScope(prompt.route.host, []);
    await saveKnownHost(context, scope, getFakeHostKey('other.example.com', 22));

    prompt.trust();

    expect((await waitForHostKeyPrompt(context)).verdict.status).toBe('changed');
  });

  it('is stored with its jump chain', async () => {
    const { context, getKnownHosts } = await createFixture();
    await storeHost(context, { id: 'db', address: '10.0.0.5', jumpHostId: 'web', password: 'x' });
    trustNewHostKeys(context);

    await connectToHost(context, 'db');

    expect(getKnownHosts()).toMatchObject([
      { hostPattern: 'web.example.com:22', jumpChain: [] },
      { hostPattern: '10.0.0.5:22', jumpChain: ['web.example.com:22'] },
    ]);
  });
});

describe('a trusted host key', () => {
  it('needs no second prompt', async () => {
    const { context, trustPrompts } = await createTrustedFixture();

    expect((await connectToHost(context, 'web')).state).toBe('open');
    expect(trustPrompts).toHaveLength(1);
  });

  it('is the preferred key type of the next connection', async () => {
    const { context, ssh } = await createTrustedFixture();

    await connectToHost(context, 'web');

    expect(ssh.connections.map(({ preferredKeyType }) => preferredKeyType)).toEqual([
      null,
      'ssh-ed25519',
    ]);
  });
});

describe('a changed host key', () => {
  it('fails the session without an authentication request when it is not replaced', async () => {
    const { context, ssh } = await createTrustedFixture();
    ssh.configureServer(ADDRESS, { hostKeyVersion: 1 });
    const session = new TestShellSession(context, 'web');

    (await waitForHostKeyPrompt(context)).cancel();

    expect((await session.waitForOutcome()).failure?.code).toBe('hostKeyChanged');
    expect(ssh.authAttempts).toEqual([]);
  });

  it('becomes the only stored key when it is replaced', async () => {
    const { context, ssh, getKnownHosts } = await createTrustedFixture();
    ssh.configureServer(ADDRESS, { hostKeyVersion: 1 });
    const session = new TestShellSession(context, 'web');

    const prompt = await waitForHostKeyPrompt(context);
    prompt.trust();

    expect((await session.waitForOutcome()).state).toBe('open');
    expect(getKnownHosts()).toMatchObject([prompt.hostKey]);
  });
});
