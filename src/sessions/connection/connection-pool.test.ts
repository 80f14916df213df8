import type { AppContext } from '@/state/app-context';
import { knownHostsAtom } from '@/state/collections';
import { saveHostPassword, setHostPinned } from '@/state/hosts';
import { removeKnownHost } from '@/state/trust';
import { createFakePrivateKey } from '../../../dev/key-tool.fake';
import {
  trustNewHostKeys,
  waitForCredentialPrompt,
} from '../../../test/support/connection-prompts';
import { connectToHost, TestShellSession } from '../../../test/support/shell-sessions';
import { storeHost } from '../../../test/support/store-host';
import { createTestContext } from '../../../test/support/test-context';
import { storeTestRecords } from '../../../test/support/test-records';
import { connectionPrompts } from './connection-prompts';
import { withDedicatedConnection } from './dedicated-connection';
import { getSession } from './session-atoms';
import { cancelSession, removeSession } from './session-lifecycle';

/** web and db are behind bastion. kiosk is too, and has no saved password. */
async function createFixture() {
  const context = createTestContext();
  const { ssh } = context.services;
  const trustPrompts = trustNewHostKeys(context);
  await storeHost(context, { id: 'bastion', password: 'secret' });
  const web = await storeHost(context, { id: 'web', jumpHostId: 'bastion', password: 'secret' });
  await storeHost(context, { id: 'db', jumpHostId: 'bastion', password: 'secret' });
  await storeHost(context, { id: 'kiosk', jumpHostId: 'bastion' });
  const getOpenHostNames = () =>
    ssh
      .getOpenConnections()
      .map(({ address }) => address.split('.')[0])
      .sort();
  return { context, ssh, web, trustPrompts, getOpenHostNames };
}

describe('sharing', () => {
  it('opens a second shell on the same connection', async () => {
    const { context, getOpenHostNames } = await createFixture();

    await connectToHost(context, 'web');
    await connectToHost(context, 'web');

    expect(getOpenHostNames()).toEqual(['bastion', 'web']);
  });

  it('shares a jump host between its dependents', async () => {
    const { context, getOpenHostNames } = await createFixture();

    await connectToHost(context, 'web');
    await connectToHost(context, 'db');

    expect(getOpenHostNames()).toEqual(['bastion', 'db', 'web']);
  });

  it('prompts once per hop for two sessions that start together', async () => {
    const { context, trustPrompts } = await createFixture();

    await Promise.all([connectToHost(context, 'web'), connectToHost(context, 'web')]);

    expect(trustPrompts.map(({ route }) => route.host.id)).toEqual(['bastion', 'web']);
  });

  it('reuses a connection whose sign-in saved the password', async () => {
    const { context, getOpenHostNames } = await createFixture();
    const first = new TestShellSession(context, 'kiosk');
    (await waitForCredentialPrompt(context)).answerAndSave('secret');
    await first.waitForOutcome();

    await connectToHost(context, 'kiosk');

    expect(getOpenHostNames()).toEqual(['bastion', 'kiosk']);
  });
});

describe('reference counting', () => {
  it('keeps opening a connection when one of two sessions is cancelled', async () => {
    const { context } = await createFixture();
    const first = new TestShellSession(context, 'kiosk');
    const second = new TestShellSession(context, 'kiosk');
    const prompt = await waitForCredentialPrompt(context);

    cancelSession(context, first.id);
    prompt.answer('secret');

    expect((await second.waitForOutcome()).state).toBe('open');
  });

  it('dismisses the prompt when the last session is cancelled', async () => {
    const { context } = await createFixture();
    const session = new TestShellSession(context, 'kiosk');
    await waitForCredentialPrompt(context);

    cancelSession(context, session.id);

    expect(context.store.get(connectionPrompts.currentAtom)).toBeNull();
  });

  it('closes every hop when the last session is cancelled', async () => {
    const { context, getOpenHostNames } = await createFixture();
    const session = new TestShellSession(context, 'kiosk');
    await waitForCredentialPrompt(context);

    cancelSession(context, session.id);

    expect(getOpenHostNames()).toEqual([]);
  });

  it('keeps a jump host open while another host uses it', async () => {
    const { context, getOpenHostNames } = await createFixture();
    const web = await connectToHost(context, 'web');
    await connectToHost(context, 'db');

    removeSession(context, web.id);

    expect(getOpenHostNames()).toEqual(['bastion', 'db']);
  });
});

describe('records edited during a sign-in', () => {
  async function connectWithEdit(edit: (context: AppContext) => Promise<unknown>) {
    const fixture = await createFixture();
    const session = new TestShellSession(fixture.context, 'kiosk');
    const prompt = await waitForCredentialPrompt(fixture.context);
    await edit(fixture.context);
    prompt.answerAndSave('secret');
    await session.waitForOutcome();
    return fixture;
  }

  it('verifies a host again when its trust record was removed', async () => {
    const { context, trustPrompts } = await connectWithEdit((context) => {
      const knownHosts = [...context.store.get(knownHostsAtom).values()];
      const kiosk = knownHosts.find(({ hostPattern }) => hostPattern.startsWith('kiosk'));
      return removeKnownHost(context, kiosk?.id ?? '');
    });

    await connectToHost(context, 'kiosk');

    expect(trustPrompts.map(({ route }) => route.host.id)).toEqual(['bastion', 'kiosk', 'kiosk']);
  });

  it('signs in to a jump host again when its password was changed', async () => {
    const { context, getOpenHostNames } = await connectWithEdit((context) =>
      saveHostPassword(context, 'bastion', 'new secret'),
    );

    await connectToHost(context, 'kiosk');

    expect(getOpenHostNames()).toEqual(['bastion', 'bastion', 'kiosk', 'kiosk']);
  });
});

describe('edited records', () => {
  it('stop reuse when the username changes', async () => {
    const { context, web, getOpenHostNames } = await createFixture();
    await connectToHost(context, 'web');

    await storeTestRecords(context, { hosts: [{ ...web, username: 'root' }] });
    await connectToHost(context, 'web');

    expect(getOpenHostNames()).toEqual(['bastion', 'web', 'web']);
  });

  it('stop reuse of every later hop when a jump host changes', async () => {
    const { context, getOpenHostNames } = await createFixture();
    await connectToHost(context, 'web');

    await saveHostPassword(context, 'bastion', 'rotated');
    await connectToHost(context, 'web');

    expect(getOpenHostNames()).toEqual(['bastion', 'bastion', 'web', 'web']);
  });

  it('prompt again after the trust record is removed', async () => {
    const { context, trustPrompts } = await createFixture();
    await connectToHost(context, 'bastion');

    const [knownHostId = ''] = context.store.get(knownHostsAtom).keys();
    await removeKnownHost(context, knownHostId);
    await connectToHost(context, 'bastion');

    expect(trustPrompts).toHaveLength(2);
  });

  it('allow reuse when the edit does not affect the sign-in', async () => {
    const { context, getOpenHostNames } = await createFixture();
    await connectToHost(context, 'web');

    await setHostPinned(context, 'web', true);
    await connectToHost(context, 'web');

    expect(getOpenHostNames()).toEqual(['bastion', 'web']);
  });
});

describe('MaxSessions', () => {
  it('opens another connection when the shared one is full', async () => {
    const { context, ssh, getOpenHostNames } = await createFixture();
    ssh.configureAllServers({ maxSessions: 2 });

    const sessions = await Promise.all([1, 2, 3].map(() => connectToHost(context, 'web')));

    expect(sessions.map(({ state }) => state)).toEqual(['open', 'open', 'open']);
    expect(getOpenHostNames()).toEqual(['bastion', 'web', 'web']);
  });

  it('fails every session when the server allows no channel', async () => {
    const { context, ssh } = await createFixture();
    ssh.configureAllServers({ maxSessions: 0 });

    const sessions = await Promise.all([1, 2].map(() => connectToHost(context, 'web')));

    expect(sessions.map(({ failure }) => failure?.code)).toEqual([
      'channelRefused',
      'channelRefused',
    ]);
  });
});

describe('a lost jump host', () => {
  it('closes every session behind it and names its hop', async () => {
    const { context, ssh } = await createFixture();
    const sessions = [await connectToHost(context, 'web'), await connectToHost(context, 'db')];

    ssh.killServer('bastion.example.com');

    const expectedReason = { type: 'connectionError', code: 'connectionLost', hopIndex: 0 };
    expect(sessions.map(({ id }) => getSession(context, id)?.closeReason)).toEqual([
      expectedReason,
      expectedReason,
    ]);
  });

  it('fails a session that is signing in to the next hop', async () => {
    const { context, ssh } = await createFixture();
    const session = new TestShellSession(context, 'kiosk');
    await waitForCredentialPrompt(context);

    ssh.killServer('bastion.example.com');

    expect((await session.waitForOutcome()).failure).toEqual({
      code: 'connectionLost',
      hopIndex: 0,
    });
  });

  it('dismisses the prompt of the next hop', async () => {
    const { context, ssh } = await createFixture();
    new TestShellSession(context, 'kiosk');
    await waitForCredentialPrompt(context);

    ssh.killServer('bastion.example.com');

    expect(context.store.get(connectionPrompts.currentAtom)).toBeNull();
  });
});

describe('withDedicatedConnection', () => {
  const { signal } = new AbortController();

  it('signs in to the last hop anew and shares the jump host', async () => {
    const { context, web, getOpenHostNames } = await createFixture();
    await connectToHost(context, 'web');

    const namesDuringTask = await withDedicatedConnection(context, web, { signal }, () =>
      Promise.resolve(getOpenHostNames()),
    );

    expect(namesDuringTask).toEqual(['bastion', 'web', 'web']);
  });

  it('disconnects when the task rejects', async () => {
    const { context, web, getOpenHostNames } = await createFixture();

    await expect(
      withDedicatedConnection(context, web, { signal }, () => Promise.reject(new Error('task'))),
    ).rejects.toThrow('task');

    expect(getOpenHostNames()).toEqual([]);
  });

  it('uses the password of a key host when requiredMethod is password', async () => {
    const { context } = await createFixture();
    const privateKey = createFakePrivateKey();
    const host = await storeHost(context, { id: 'app', privateKey, password: 'secret' });

    await expect(
      withDedicatedConnection(context, host, { signal, requiredMethod: 'password' }, () =>
        Promise.resolve('signed in'),
      ),
    ).resolves.toBe('signed in');
  });

  it('does not fall back to the saved password when requiredMethod is key', async () => {
    const { context, ssh } = await createFixture();
    const privateKey = createFakePrivateKey();
    const host = await storeHost(context, { id: 'app', privateKey, password: 'secret' });
    ssh.configureAllServers({ acceptsKeys: false });

    await expect(
      withDedicatedConnection(context, host, { signal, requiredMethod: 'key' }, () =>
        Promise.resolve(),
      ),
    ).rejects.toMatchObject({ code: 'keyRejected' });
  });
});
