import type { AppContext } from '@/state/app-context';
import { hostsAtom, keysAtom } from '@/state/collections';
import { readSecret } from '@/state/secrets';
import { createFakePrivateKey } from '../../../dev/key-tool.fake';
import { createChallengeRound, type FakeServerConfig } from '../../../dev/ssh-server.fake';
import {
  trustNewHostKeys,
  waitForCredentialPrompt,
} from '../../../test/support/connection-prompts';
import { connectToHost, TestShellSession } from '../../../test/support/shell-sessions';
import { storeHost, type HostSetup } from '../../../test/support/store-host';
import { createTestContext } from '../../../test/support/test-context';
import { connectSession } from './session-lifecycle';

const privateKey = createFakePrivateKey();
const encryptedKey = {
  privateKey: createFakePrivateKey({ passphrase: 'phrase' }),
  hasPassphrase: true,
};
const passwordRound = createChallengeRound('Password: ', 'secret');
const codeRound = createChallengeRound('Verification code: ', '424242');

async function createFixture(setup: HostSetup, server: Partial<FakeServerConfig> = {}) {
  const context = createTestContext();
  const { ssh } = context.services;
  ssh.configureAllServers({ password: 'secret', ...server });
  trustNewHostKeys(context);
  const host = await storeHost(context, { id: 'web', ...setup });
  const getTriedMethods = () =>
    ssh.authAttempts.map(({ method }) => method).filter((method) => method !== 'none');
  return { context, ssh, host, getTriedMethods };
}

async function startSignIn(setup: HostSetup, server: Partial<FakeServerConfig> = {}) {
  const fixture = await createFixture(setup, server);
  return { ...fixture, session: new TestShellSession(fixture.context, 'web') };
}

function readSavedPassword(context: AppContext): Promise<string | null> {
  return readSecret(context, context.store.get(hostsAtom).get('web')?.secretRef ?? null);
}

describe('method order', () => {
  it('starts with the authMethod of the host', async () => {
    const { session, getTriedMethods } = await startSignIn({
      privateKey,
      password: 'secret',
      authMethod: 'password',
    });

    await session.waitForOutcome();

    expect(getTriedMethods()).toEqual(['password']);
  });

  it('continues with the code that the server asks for after a key', async () => {
    const { context, session } = await startSignIn(
      { privateKey },
      { authSteps: [['key'], ['keyboardInteractive']], challengeRounds: [codeRound] },
    );

    (await waitForCredentialPrompt(context)).answer('424242');

    expect((await session.waitForOutcome()).hops[0]?.credentials).toEqual([
      { type: 'key', keyName: 'Work key' },
      { type: 'code' },
    ]);
  });

  it('sends the key again when the server asks for it after the password', async () => {
    const { session } = await startSignIn(
      { privateKey, password: 'secret' },
      { authSteps: [['password'], ['key']] },
    );

    expect((await session.waitForOutcome()).state).toBe('open');
  });

  it('names the rejected key in the password prompt that follows', async () => {
    const { context } = await startSignIn({ privateKey }, { acceptsKeys: false });

    expect(await waitForCredentialPrompt(context)).toMatchObject({
      question: { type: 'password' },
      rejectedKeyName: 'Work key',
    });
  });

  it('fails with keyRejected when the prompt after a rejected key is cancelled', async () => {
    const { context, session } = await startSignIn(
      { privateKey },
      { acceptsKeys: false, authSteps: [['key', 'keyboardInteractive']] },
    );

    (await waitForCredentialPrompt(context)).cancel();

    expect((await session.waitForOutcome()).failure?.code).toBe('keyRejected');
  });

  it.each<[string, HostSetup, Partial<FakeServerConfig>]>([
    ['keyRejected', { privateKey }, { authSteps: [['key']], acceptsKeys: false }],
    ['keyMissing', { authMethod: 'key' }, { authSteps: [['key']] }],
    ['keyUnusable', { privateKey: 'damaged' }, {}],
    ['noAuthMethod', {}, { authSteps: [[]] }],
  ])('fails with %s', async (code, setup, server) => {
    const { session } = await startSignIn(setup, server);

    expect((await session.waitForOutcome()).failure?.code).toBe(code);
  });
});

describe('username', () => {
  it('is asked for when the host has none', async () => {
    const { context, ssh, session } = await startSignIn({ username: '', privateKey });

    (await waitForCredentialPrompt(context)).answer('ana');
    await session.waitForOutcome();

    expect(ssh.authAttempts.at(-1)).toMatchObject({ username: 'ana', method: 'key' });
  });
});

describe('password', () => {
  it('fails after one attempt when it is wrong', async () => {
    const { session, getTriedMethods } = await startSignIn({ password: 'outdated' });

    expect((await session.waitForOutcome()).failure?.code).toBe('passwordRejected');
    expect(getTriedMethods()).toEqual(['password']);
  });

  it('replaces the saved one when it is entered again', async () => {
    const { context, session } = await startSignIn({ password: 'outdated' });
    await session.waitForOutcome();

    connectSession(context, session.id, { askPasswordHostId: 'web' });
    (await waitForCredentialPrompt(context)).answerAndSave('secret');
    await session.waitForOutcome();

    expect(await readSavedPassword(context)).toBe('secret');
  });

  it('is asked for when its keychain item is missing', async () => {
    const { context } = await startSignIn({ secretRef: 'secret.missing' });

    expect((await waitForCredentialPrompt(context)).question.type).toBe('password');
  });

  it('is not saved unless the user chose to', async () => {
    const { context, session } = await startSignIn({});

    (await waitForCredentialPrompt(context)).answer('secret');
    await session.waitForOutcome();

    expect(await readSavedPassword(context)).toBeNull();
  });

  it('is not saved when the server rejects it', async () => {
    const { context, session } = await startSignIn({});

    (await waitForCredentialPrompt(context)).answerAndSave('mistyped');
    await session.waitForOutcome();

    expect(await readSavedPassword(context)).toBeNull();
  });

  it('opens the session and reports the failure when it cannot be saved', async () => {
    const { context, session } = await startSignIn({});
    const prompt = await waitForCredentialPrompt(context);
    context.services.keyValueStore.isFailing = true;

    prompt.answerAndSave('secret');

    expect(await session.waitForOutcome()).toMatchObject({
      state: 'open',
      hops: [{ hasUnsavedSecret: true }],
    });
  });
});

describe('private key', () => {
  it('fails with keyUnreadable when its keychain item is missing', async () => {
    const { context } = await createFixture({ privateKey });
    const key = context.store.get(keysAtom).get('web-key');
    await context.services.keychain.removeItem(key?.privateRef ?? '');

    expect((await connectToHost(context, 'web')).failure?.code).toBe('keyUnreadable');
  });

  it('asks again for a wrong passphrase without an attempt on the server', async () => {
    const { context, getTriedMethods } = await startSignIn(encryptedKey);

    (await waitForCredentialPrompt(context)).answer('mistyped');

    expect((await waitForCredentialPrompt(context)).question).toMatchObject({ isRetry: true });
    expect(getTriedMethods()).toEqual([]);
  });

  it('saves the passphrase with the key', async () => {
    const { context, session } = await startSignIn(encryptedKey);

    (await waitForCredentialPrompt(context)).answerAndSave('phrase');
    await session.waitForOutcome();

    const key = context.store.get(keysAtom).get('web-key');
    expect(await readSecret(context, key?.passphraseRef ?? null)).toBe('phrase');
  });
});

describe('keyboard-interactive', () => {
  function startChallenge(setup: HostSetup, ...challengeRounds: (typeof codeRound)[]) {
    return startSignIn(setup, { authSteps: [['keyboardInteractive']], challengeRounds });
  }

  it('answers a password prompt with the saved password', async () => {
    const { session } = await startChallenge({ password: 'secret' }, passwordRound);

    expect((await session.waitForOutcome()).state).toBe('open');
  });

  it('uses the saved password for one prompt only', async () => {
    const { context } = await startChallenge({ password: 'secret' }, passwordRound, passwordRound);

    expect((await waitForCredentialPrompt(context)).question.type).toBe('challenge');
  });

  it('never answers a code prompt with the saved password', async () => {
    const { context } = await startChallenge({ password: 'secret' }, codeRound);

    expect((await waitForCredentialPrompt(context)).question).toEqual({
      type: 'challenge',
      challenge: codeRound.challenge,
    });
  });

  it('asks only for the code when one round holds a code and a password', async () => {
    const prompts = [...codeRound.challenge.prompts, ...passwordRound.challenge.prompts];
    const { context, session } = await startChallenge(
      { password: 'secret' },
      { challenge: { ...codeRound.challenge, prompts }, expectedAnswers: ['424242', 'secret'] },
    );

    (await waitForCredentialPrompt(context)).answer('424242');

    expect((await session.waitForOutcome()).state).toBe('open');
  });

  it('never stores a code', async () => {
    const { context, session } = await startChallenge({}, codeRound);

    (await waitForCredentialPrompt(context)).answerAndSave('424242');
    await session.waitForOutcome();

    expect(await readSavedPassword(context)).toBeNull();
  });

  it('shows the text of a round without prompts as a banner', async () => {
    const challenge = { name: '', instruction: 'Approve the request.', prompts: [] };
    const { session } = await startChallenge({}, { challenge, expectedAnswers: [] });

    expect((await session.waitForOutcome()).hops[0]?.banner).toBe('Approve the request.');
  });

  it('fails with answerRejected for a wrong code', async () => {
    const { context, session } = await startChallenge({}, codeRound);

    (await waitForCredentialPrompt(context)).answer('000000');

    expect((await session.waitForOutcome()).failure?.code).toBe('answerRejected');
  });

  it('closes the session when the prompt is cancelled', async () => {
    const { context, session } = await startChallenge({}, codeRound);

    (await waitForCredentialPrompt(context)).cancel();

    expect((await session.waitForOutcome()).closeReason).toEqual({ type: 'cancelled' });
  });
});

describe('sign-in banner', () => {
  it('is shown in the prompt', async () => {
    const { context } = await startSignIn({}, { banner: 'Authorised use only.\r\n' });

    expect((await waitForCredentialPrompt(context)).banner).toBe('Authorised use only.');
  });
});
