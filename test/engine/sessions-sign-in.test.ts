import { closeAllSessions } from '@/sessions/connection/session-lifecycle';
import type { SshServerOptions } from '../../dev/servers/ssh-server';
import { waitUntil } from '../../dev/servers/wait-until';
import {
  connectToHost,
  TestShellSession,
  trustNewHostKeys,
  waitForCredentialPrompt,
  waitForHostKeyPrompt,
} from '../support/shell-sessions';
import { createLiveContext, storeServerHost } from './support/live-context';
import { startSshServer } from './support/servers';

describe.each(['openssh', 'dropbear'] as const)('trust on %s', (implementation) => {
  it('sends no authentication request before Trust', async () => {
    const server = await startSshServer({ implementation });
    const context = createLiveContext();
    await storeServerHost(context, server);
    const session = new TestShellSession(context, server.name);

    const prompt = await waitForHostKeyPrompt(context);
    expect(prompt.hostKey).toEqual(server.getHostKey());
    expect(server.countAuthRequests()).toBe(0);

    prompt.trust();
    expect((await session.waitForOutcome()).state).toBe('open');
    await waitUntil(() => server.countAuthRequests() > 0);
  });

  it('sends no authentication request after the host key changed', async () => {
    const server = await startSshServer({ implementation });
    const context = createLiveContext();
    trustNewHostKeys(context);
    await storeServerHost(context, server);
    await connectToHost(context, server.name);
    closeAllSessions(context, { type: 'user' });
    await server.replaceHostKey();
    const requestCount = server.countAuthRequests();
    const session = new TestShellSession(context, server.name);

    (await waitForHostKeyPrompt(context)).cancel();

    expect((await session.waitForOutcome()).failure?.code).toBe('hostKeyChanged');
    expect(server.countAuthRequests()).toBe(requestCount);
  });
});

describe('host key types', () => {
  it('treats a server that offers only another type as changed', async () => {
    const server = await startSshServer();
    const context = createLiveContext();
    trustNewHostKeys(context);
    await storeServerHost(context, server);
    await connectToHost(context, server.name);
    closeAllSessions(context, { type: 'user' });
    await server.replaceHostKey(['ecdsa']);

    new TestShellSession(context, server.name);

    expect((await waitForHostKeyPrompt(context)).verdict.status).toBe('changed');
  });
});

describe('sign-in', () => {
  async function createFixture(options?: SshServerOptions) {
    const server = await startSshServer(options);
    const context = createLiveContext();
    trustNewHostKeys(context);
    return { server, context };
  }

  it('passes three jump hosts that each use another method', async () => {
    const [first, second, third, target] = await Promise.all([
      startSshServer({ name: 'first', authMethods: ['key'] }),
      startSshServer({ name: 'second', implementation: 'dropbear' }),
      startSshServer({ name: 'third', authMethods: ['keyboardInteractive'] }),
      startSshServer({ name: 'target', authMethods: ['key', 'password'] }),
    ]);
    const context = createLiveContext();
    trustNewHostKeys(context);
    const { password } = target;
    await storeServerHost(context, first);
    await storeServerHost(context, second, {
      jumpHostId: 'first',
      authMethod: 'password',
      password,
    });
    await storeServerHost(context, third, { jumpHostId: 'second', password });
    await storeServerHost(context, target, { jumpHostId: 'third', password });
    const session = new TestShellSession(context, 'target');

    const { hops } = await session.waitForOutcome();

    expect(hops.map(({ credentials }) => credentials.map(({ type }) => type))).toEqual([
      ['key'],
      ['password'],
      ['password'],
      ['key', 'password'],
    ]);
    await waitUntil(() => session.output.includes(target.prompt));
  });

  it('prompts for the second factor after a key, with the banner', async () => {
    const { server, context } = await createFixture({
      authMethods: ['key', 'keyboardInteractive'],
      banner: 'Authorised use only.\n',
    });
    await storeServerHost(context, server);
    const session = new TestShellSession(context, server.name);

    const prompt = await waitForCredentialPrompt(context);
    prompt.answer(server.password);

    expect(prompt).toMatchObject({ banner: 'Authorised use only.', rejectedKeyName: null });
    expect((await session.waitForOutcome()).state).toBe('open');
  });

  it('tries a wrong password once', async () => {
    const { server, context } = await createFixture();
    await storeServerHost(context, server, { authMethod: 'password', password: 'outdated' });

    expect((await connectToHost(context, server.name)).failure?.code).toBe('passwordRejected');
    expect(server.readLog().match(/Failed password/g)).toHaveLength(1);
  });

  it('fails with keyRejected for a key that is not authorised', async () => {
    const { server, context } = await createFixture({ authMethods: ['key'] });
    const { privateKey } = await context.services.keyTool.generateKey('ed25519');
    await storeServerHost(context, server, { privateKey });

    expect((await connectToHost(context, server.name)).failure?.code).toBe('keyRejected');
  });

  it('unlocks an encrypted key after a mistyped passphrase', async () => {
    const { server, context } = await createFixture();
    const privateKey = server.runScript(
      'ssh-keygen -q -t ed25519 -N phrase -f key; cat key.pub >> .ssh/authorized_keys; cat key',
    );
    await storeServerHost(context, server, { privateKey, hasPassphrase: true });
    const session = new TestShellSession(context, server.name);

    (await waitForCredentialPrompt(context)).answer('mistyped');
    (await waitForCredentialPrompt(context)).answer('phrase');

    expect((await session.waitForOutcome()).state).toBe('open');
  });

  it('leaves no secret in the key-value store', async () => {
    const { server, context } = await createFixture({ authMethods: ['key', 'password'] });
    await storeServerHost(context, server);
    const session = new TestShellSession(context, server.name);

    (await waitForCredentialPrompt(context)).answerAndSave(server.password);
    await session.waitForOutcome();

    const storedText = [...context.services.keyValueStore.values].join();
    expect([...context.services.keychain.items.values()]).toContain(server.password);
    expect(storedText).not.toContain(server.password);
    expect(storedText).not.toContain('PRIVATE KEY');
  });
});
