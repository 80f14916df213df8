import type { Host } from '@/domain/host';
import { saveHostPassword } from '@/state/hosts';
import type { SshServer, SshServerOptions } from '../../dev/servers/ssh-server';
import { waitUntil } from '../../dev/servers/wait-until';
import {
  trustNewHostKeys,
  waitForCredentialPrompt,
  waitForHostKeyPrompt,
} from '../support/connection-prompts';
import { connectToHost, TestShellSession } from '../support/shell-sessions';
import { storeHost } from '../support/store-host';
import { createLiveContext } from './support/live-context';
import { storeServerHost } from './support/server-hosts';
import { startSshServer } from './support/servers';

async function createFixture(options?: SshServerOptions) {
  return { server: await startSshServer(options), context: createLiveContext() };
}

function getLogin({ address, port, username }: SshServer) {
  return { address, port, username };
}

describe.each(['openssh', 'dropbear'] as const)('trust on %s', (implementation) => {
  it('sends no authentication request before Trust', async () => {
    const { server, context } = await createFixture({ implementation });
    const host = await storeServerHost(context, server, { isTrusted: false });
    const session = new TestShellSession(context, host.id);

    const prompt = await waitForHostKeyPrompt(context);
    expect(prompt.hostKey).toEqual(server.getHostKey());
    expect(server.countAuthRequests()).toBe(0);

    prompt.trust();
    expect((await session.waitForOutcome()).state).toBe('open');
    await waitUntil(() => server.countAuthRequests() > 0);
  });

  it('sends no authentication request after the host key changed', async () => {
    const { server, context } = await createFixture({ implementation });
    const host = await storeServerHost(context, server);
    await server.replaceHostKey();
    const session = new TestShellSession(context, host.id);

    (await waitForHostKeyPrompt(context)).cancel();

    expect((await session.waitForOutcome()).failure?.code).toBe('hostKeyChanged');
    expect(server.countAuthRequests()).toBe(0);
  });
});

describe('host key types', () => {
  it('negotiates the stored type when the server also offers a preferred one', async () => {
    const { server, context } = await createFixture({ hostKeyTypes: ['ecdsa', 'ed25519'] });
    const host = await storeServerHost(context, server);

    expect((await connectToHost(context, host.id)).state).toBe('open');
  });

  it('treats a server that offers only another type as changed', async () => {
    const { server, context } = await createFixture();
    const host = await storeServerHost(context, server);
    await server.replaceHostKey(['ecdsa']);

    new TestShellSession(context, host.id);

    expect((await waitForHostKeyPrompt(context)).verdict.status).toBe('changed');
  });
});

describe('sign-in', () => {
  it('passes three jump hosts that each use another method', async () => {
    const context = createLiveContext();
    const hopSetups: [SshServerOptions, Host['authMethod']][] = [
      [{ authMethods: ['key'] }, 'key'],
      [{ implementation: 'dropbear' }, 'password'],
      [{ authMethods: ['keyboardInteractive'] }, 'keyboardInteractive'],
      [{ authMethods: ['key', 'password'], name: 'target' }, 'key'],
    ];
    const jumpHosts: Host[] = [];
    for (const [index, [options, authMethod]] of hopSetups.entries()) {
      const server = await startSshServer(options);
      const id = `hop-${index}`;
      jumpHosts.push(await storeServerHost(context, server, { id, jumpHosts, authMethod }));
      await saveHostPassword(context, id, server.password);
    }
    const session = new TestShellSession(context, 'hop-3');

    const { hops } = await session.waitForOutcome();

    expect(hops.map(({ credentials }) => credentials.map(({ type }) => type))).toEqual([
      ['key'],
      ['password'],
      ['password'],
      ['key', 'password'],
    ]);
    await waitUntil(() => session.output.includes('@target$ '));
  });

  it('prompts for the second factor after a key, with the banner', async () => {
    const { server, context } = await createFixture({
      authMethods: ['key', 'keyboardInteractive'],
      banner: 'Authorised use only.\n',
    });
    const session = new TestShellSession(context, (await storeServerHost(context, server)).id);

    const prompt = await waitForCredentialPrompt(context);
    prompt.answer(server.password);

    expect(prompt).toMatchObject({ banner: 'Authorised use only.', rejectedKeyName: null });
    expect((await session.waitForOutcome()).state).toBe('open');
  });

  it('tries a wrong password once', async () => {
    const { server, context } = await createFixture();
    const host = await storeServerHost(context, server, { authMethod: 'password' });
    await saveHostPassword(context, host.id, 'outdated');

    expect((await connectToHost(context, host.id)).failure?.code).toBe('passwordRejected');
    expect(server.readLog().match(/Failed password/g)).toHaveLength(1);
  });

  it('fails with keyRejected for a key that is not authorised', async () => {
    const { server, context } = await createFixture({ authMethods: ['key'] });
    const host = await storeServerHost(context, server);
    server.runScript(': > .ssh/authorized_keys');

    expect((await connectToHost(context, host.id)).failure?.code).toBe('keyRejected');
  });

  it('unlocks an encrypted key after a mistyped passphrase', async () => {
    const { server, context } = await createFixture();
    const privateKey = server.runScript(
      'ssh-keygen -q -t ed25519 -N phrase -f key; cat key.pub >> .ssh/authorized_keys; cat key',
    );
    const host = await storeHost(context, { ...getLogin(server), privateKey, hasPassphrase: true });
    trustNewHostKeys(context);
    const session = new TestShellSession(context, host.id);

    (await waitForCredentialPrompt(context)).answer('mistyped');
    (await waitForCredentialPrompt(context)).answer('phrase');

    expect((await session.waitForOutcome()).state).toBe('open');
  });

  it('stores secrets in the keychain only', async () => {
    const { server, context } = await createFixture({ authMethods: ['key', 'password'] });
    const session = new TestShellSession(context, (await storeServerHost(context, server)).id);

    (await waitForCredentialPrompt(context)).answerAndSave(server.password);
    await session.waitForOutcome();

    const storedText = [...context.services.keyValueStore.values].join();
    expect([...context.services.keychain.items.values()]).toContain(server.password);
    expect(storedText).not.toContain(server.password);
    expect(storedText).not.toContain('PRIVATE KEY');
  });
});
