import { setTimeout as sleep } from 'node:timers/promises';

import type { KeyboardInteractiveChallenge, SshConnectionOptions } from '@/services/ssh-client';

import { omitSignatureAlgorithms, startScriptedSshServer } from './support/scripted-ssh-server';
import { startSshServer } from './support/servers';
import { connectTo, getCredential, IMPLEMENTATIONS } from './support/ssh-connections';
import { runSshKeygen } from './support/ssh-keygen';

describe.each(IMPLEMENTATIONS)('authentication on %s', (implementation) => {
  it('lists the methods and returns the banner', async () => {
    const server = await startSshServer({ implementation, banner: 'Authorised use only\n' });
    const connection = await connectTo(server);
    expect(await connection.listAuthMethods(server.username)).toEqual({
      isAuthenticated: false,
      methods: ['key', 'password'],
      isPartialSuccess: false,
      banner: 'Authorised use only\n',
    });
  });

  it.each(['-t ed25519', '-t rsa -b 2048', '-t ecdsa -b 384', '-t rsa -b 2048 -m PEM'])(
    'accepts an encrypted key from ssh-keygen %s',
    async (options) => {
      const { privateKey, publicKey } = runSshKeygen(options, 'correct horse');
      const server = await startSshServer({ implementation, authorizedKeys: [publicKey] });
      const connection = await connectTo(server);
      await connection.listAuthMethods(server.username);
      const credential = { method: 'key', privateKey, passphrase: 'correct horse' } as const;
      expect(await connection.authenticate(server.username, credential)).toMatchObject({
        isAuthenticated: true,
        methods: [],
      });
    },
  );

  it('reports an unauthorised key as a rejection with the methods that remain', async () => {
    const server = await startSshServer({ implementation });
    const connection = await connectTo(server);
    const { privateKey } = runSshKeygen('-t ed25519');
    const credential = { method: 'key', privateKey, passphrase: null } as const;
    expect(await connection.authenticate(server.username, credential)).toMatchObject({
      isAuthenticated: false,
      isPartialSuccess: false,
      methods: ['key', 'password'],
    });
  });

  it('returns the banner with a key that is tried without listing the methods', async () => {
    const server = await startSshServer({ implementation, banner: 'Authorised use only\n' });
    const connection = await connectTo(server);
    expect(
      await connection.authenticate(server.username, getCredential(server, 'key')),
    ).toMatchObject({ isAuthenticated: true, banner: 'Authorised use only\n' });
  });

  it('accepts the password after rejecting a wrong one', async () => {
    const server = await startSshServer({ implementation });
    const connection = await connectTo(server);
    await connection.listAuthMethods(server.username);
    expect(
      await connection.authenticate(server.username, { method: 'password', password: 'wrong' }),
    ).toMatchObject({ isAuthenticated: false, isPartialSuccess: false });
    expect(
      await connection.authenticate(server.username, getCredential(server, 'password')),
    ).toMatchObject({ isAuthenticated: true });
  });

  it('continues with the password after a key', async () => {
    const server = await startSshServer({ implementation, authMethods: ['key', 'password'] });
    const connection = await connectTo(server);
    await connection.listAuthMethods(server.username);
    expect(
      await connection.authenticate(server.username, getCredential(server, 'key')),
    ).toMatchObject({ isPartialSuccess: true, methods: ['password'] });
    expect(
      await connection.authenticate(server.username, getCredential(server, 'password')),
    ).toMatchObject({ isAuthenticated: true });
  });
});

describe('authentication', () => {
  it('sends no request during connect and verify', async () => {
    const server = await startSshServer();
    const connection = await connectTo(server);
    await connection.verify();
    expect(server.countAuthRequests()).toBe(0);
  });

  it('opens channels after a key was offered to a server that requires no credential', async () => {
    const server = await startSshServer({
      configLines: ['AuthenticationMethods none', 'PermitEmptyPasswords yes'],
      password: '',
    });
    const connection = await connectTo(server);
    await connection.authenticate(server.username, getCredential(server, 'key'));
    expect((await connection.runCommand('true', '')).exitStatus).toBe(0);
  });

  it('reports a password as a partial success when a key has to follow', async () => {
    const server = await startSshServer({ authMethods: ['password', 'key'] });
    const connection = await connectTo(server);
    await connection.listAuthMethods(server.username);
    expect(
      await connection.authenticate(server.username, getCredential(server, 'password')),
    ).toMatchObject({ isPartialSuccess: true, methods: ['key'] });
  });

  it('rejects with keyUnusable for a wrong passphrase, and keeps the connection', async () => {
    const { privateKey } = runSshKeygen('-t ed25519', 'correct horse');
    const server = await startSshServer();
    const connection = await connectTo(server);
    await expect(
      connection.authenticate(server.username, { method: 'key', privateKey, passphrase: 'wrong' }),
    ).rejects.toMatchObject({ code: 'keyUnusable' });
    expect(
      await connection.authenticate(server.username, getCredential(server, 'key')),
    ).toMatchObject({ isAuthenticated: true });
  });

  it('reports a wrong password as a rejection when the server then disconnects', async () => {
    const server = await startSshServer({ configLines: ['MaxAuthTries 2'] });
    const connection = await connectTo(server);
    await connection.listAuthMethods(server.username);
    expect(
      await connection.authenticate(server.username, { method: 'password', password: 'wrong' }),
    ).toMatchObject({ isAuthenticated: false, isPartialSuccess: false, methods: [] });
  });
});

describe('keyboard-interactive authentication', () => {
  it('accepts a key and then a code that is answered after more than 15 s', async () => {
    const server = await startSshServer({ authMethods: ['key', 'keyboardInteractive'] });
    const connection = await connectTo(server, { stepTimeoutMs: 15_000 });
    await connection.listAuthMethods(server.username);
    expect(
      await connection.authenticate(server.username, getCredential(server, 'key')),
    ).toMatchObject({ isPartialSuccess: true, methods: ['keyboardInteractive'] });
    expect(
      await connection.authenticate(server.username, {
        method: 'keyboardInteractive',
        answerChallenge: () => sleep(16_000, [server.password]),
      }),
    ).toMatchObject({ isAuthenticated: true });
  });

  it('reports a wrong answer as a rejection', async () => {
    const server = await startSshServer({ authMethods: ['keyboardInteractive'] });
    const connection = await connectTo(server);
    await connection.listAuthMethods(server.username);
    expect(
      await connection.authenticate(server.username, {
        method: 'keyboardInteractive',
        answerChallenge: async () => ['wrong'],
      }),
    ).toMatchObject({ isAuthenticated: false, isPartialSuccess: false });
  });

  it('passes on a round with several prompts, and its answers in order', async () => {
    let receivedAnswers: string[] = [];
    const endpoint = await startScriptedSshServer((client) =>
      client.on('authentication', (request) => {
        if (request.method === 'keyboard-interactive') {
          const prompts = [
            { prompt: 'Token serial: ', echo: true },
            { prompt: 'Code: ', echo: false },
          ];
          request.prompt(prompts, 'Two-factor', 'Use your token', (answers) => {
            receivedAnswers = answers;
            request.accept();
          });
        }
      }),
    );
    const answerChallenge = jest.fn(async (_: KeyboardInteractiveChallenge) => ['A-17', '123456']);
    const connection = await connectTo(endpoint);
    await connection.authenticate('tester', { method: 'keyboardInteractive', answerChallenge });

    expect(answerChallenge).toHaveBeenCalledWith({
      name: 'Two-factor',
      instruction: 'Use your token',
      prompts: [
        { text: 'Token serial: ', echo: true },
        { text: 'Code: ', echo: false },
      ],
    });
    expect(receivedAnswers).toEqual(['A-17', '123456']);
  });

  describe('after an answer that the server has to approve', () => {
    async function authenticate(
      waitForApproval: () => Promise<void>,
      options: Partial<SshConnectionOptions>,
    ) {
      const endpoint = await startScriptedSshServer((client) =>
        client.on('authentication', (request) => {
          if (request.method === 'keyboard-interactive') {
            request.prompt('Option: ', () => void waitForApproval().then(() => request.accept()));
          }
        }),
      );
      const connection = await connectTo(endpoint, options);
      return connection.authenticate('tester', {
        method: 'keyboardInteractive',
        answerChallenge: async () => ['push'],
      });
    }

    it('waits beyond stepTimeoutMs', async () => {
      const status = await authenticate(() => sleep(4_000), { stepTimeoutMs: 3_000 });
      expect(status.isAuthenticated).toBe(true);
    });

    it('rejects with timeout after challengeReplyTimeoutMs', async () => {
      await expect(
        authenticate(() => new Promise(() => {}), { challengeReplyTimeoutMs: 100 }),
      ).rejects.toMatchObject({ code: 'timeout' });
    });
  });
});

describe('a server without server-sig-algs', () => {
  /** Signs in with a new key, and returns the algorithm of each signature that the server got. */
  async function listSignatureAlgorithms(keygenOptions: string): Promise<string[]> {
    const algorithms: string[] = [];
    const endpoint = await startScriptedSshServer((client) => {
      omitSignatureAlgorithms(client);
      client.on('authentication', (request) => {
        if (request.method !== 'publickey') {
          request.reject(['publickey']);
          return;
        }
        if (request.signature) {
          algorithms.push(request.key.algo);
        }
        request.accept();
      });
    });
    const connection = await connectTo(endpoint);
    const { privateKey } = runSshKeygen(keygenOptions);
    await connection.authenticate('tester', { method: 'key', privateKey, passphrase: null });
    return algorithms;
  }

  it.each(['-t rsa -b 2048', '-t rsa -b 2048 -m PEM'])(
    'gets no SHA-1 signature from a key from ssh-keygen %s',
    async (options) => {
      expect(await listSignatureAlgorithms(options)).toEqual([]);
    },
  );

  it('gets a signature from an Ed25519 key', async () => {
    expect(await listSignatureAlgorithms('-t ed25519')).toEqual(['ssh-ed25519']);
  });
});
