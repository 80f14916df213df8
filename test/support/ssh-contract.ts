import type {
  ShellEnd,
  SshAuthMethod,
  SshClient,
  SshConnection,
  SshErrorCode,
  SshHostKey,
} from '@/services/ssh-client';
import { CONNECTION_TIMEOUTS } from '@/sessions/connection/connect-hop';
import type { Endpoint } from '../../dev/servers/ports';
import { waitUntil } from '../../dev/servers/wait-until';

export interface ContractServerOptions {
  /** All required, in this order. By default either a key or the password signs in. */
  authMethods?: SshAuthMethod[];
  banner?: string;
  maxSessions?: number;
  allowsForwarding?: boolean;
}

export interface ContractServer extends Endpoint {
  username: string;
  /** Also the answer to the keyboard-interactive prompt. */
  password: string;
  privateKey: string;
  getHostKey(): SshHostKey;
  countAuthRequests(): number;
  replaceHostKey(): Promise<void>;
  kill(): Promise<void>;
}

export interface ContractEnvironment {
  client: SshClient;
  startServer(options?: ContractServerOptions): Promise<ContractServer>;
  /** An endpoint where nothing listens. */
  createRefusingEndpoint(): Promise<Endpoint>;
  /** An endpoint that accepts the connection and sends nothing. */
  createSilentEndpoint(): Promise<Endpoint>;
}

const SHORT_TIMEOUT_MS = 500;

/** The behaviour of `SshClient` that the app relies on. Every implementation must pass it. */
export function describeSshContract(createEnvironment: () => ContractEnvironment): void {
  let environment: ContractEnvironment;
  let closeCodes: Map<SshConnection, SshErrorCode[]>;

  beforeEach(() => {
    environment = createEnvironment();
    closeCodes = new Map();
  });
  afterEach(() => [...closeCodes.keys()].forEach((connection) => connection.close()));

  function createConnection(stepTimeoutMs: number = CONNECTION_TIMEOUTS.stepTimeoutMs) {
    const codes: SshErrorCode[] = [];
    const connection = environment.client.createConnection({
      ...CONNECTION_TIMEOUTS,
      stepTimeoutMs,
      onClosed: (code) => codes.push(code),
    });
    closeCodes.set(connection, codes);
    return connection;
  }

  async function connectTo(
    { address, port }: Endpoint,
    jumpConnection: SshConnection | null = null,
    connection = createConnection(),
  ) {
    await connection.connect({ address, port, jumpConnection, preferredKeyType: null });
    return connection;
  }

  async function beginSignIn(server: ContractServer, jumpConnection: SshConnection | null = null) {
    const connection = await connectTo(server, jumpConnection);
    await connection.verify();
    return { connection, status: await connection.listAuthMethods(server.username) };
  }

  function sendKey(connection: SshConnection, { username, privateKey }: ContractServer) {
    return connection.authenticate(username, { method: 'key', privateKey, passphrase: null });
  }

  async function signIn(server: ContractServer, jumpConnection: SshConnection | null = null) {
    const { connection } = await beginSignIn(server, jumpConnection);
    await sendKey(connection, server);
    return connection;
  }

  async function openShell(connection: SshConnection) {
    const events = { output: '', ends: [] as ShellEnd[] };
    const channel = await connection.openShell(
      { columns: 91, rows: 27 },
      {
        onData: (bytes) => (events.output += new TextDecoder().decode(bytes)),
        onClosed: (end) => events.ends.push(end),
      },
    );
    await waitUntil(() => events.output.includes('$ '));
    return {
      channel,
      writeLine: (line: string) => channel.write(new TextEncoder().encode(`${line}\r`)),
      waitForMatch: async (pattern: RegExp) => {
        await waitUntil(() => pattern.test(events.output));
        return pattern.exec(events.output)?.[0];
      },
      waitForEnd: async () => {
        await waitUntil(() => events.ends.length > 0);
        return events.ends;
      },
    };
  }

  async function waitForCloseCodes(connection: SshConnection) {
    await waitUntil(() => closeCodes.get(connection)?.length !== 0);
    return closeCodes.get(connection);
  }

  describe('connect and verify', () => {
    it('return the host key without an authentication request', async () => {
      const server = await environment.startServer();

      expect(await (await connectTo(server)).verify()).toEqual(server.getHostKey());
      expect(server.countAuthRequests()).toBe(0);
    });

    it('return the new host key after it changes', async () => {
      const server = await environment.startServer();
      const oldHostKey = server.getHostKey();
      await server.replaceHostKey();

      expect(await (await connectTo(server)).verify()).not.toEqual(oldHostKey);
    });

    it('reject with refused when nothing listens', async () => {
      const endpoint = await environment.createRefusingEndpoint();

      await expect(connectTo(endpoint)).rejects.toMatchObject({ code: 'refused' });
    });

    it('reject with noBanner when the peer is silent for stepTimeoutMs', async () => {
      const endpoint = await environment.createSilentEndpoint();
      const connection = createConnection(SHORT_TIMEOUT_MS);

      await expect(connectTo(endpoint, null, connection)).rejects.toMatchObject({
        code: 'noBanner',
      });
    });

    it('reject with cancelled after close', async () => {
      const connection = createConnection();
      const pending = connectTo(await environment.createSilentEndpoint(), null, connection);

      connection.close();

      await expect(pending).rejects.toMatchObject({ code: 'cancelled' });
    });
  });

  describe('authentication', () => {
    it('lists the methods and the banner', async () => {
      const server = await environment.startServer({ banner: 'Authorised use only.\n' });

      const { status } = await beginSignIn(server);

      expect(status).toMatchObject({ isAuthenticated: false, methods: ['key', 'password'] });
      expect(status.banner?.trim()).toBe('Authorised use only.');
    });

    it.each([
      ['accepts the password', '', true],
      ['reports a wrong password as a status', 'x', false],
    ])('%s', async (_title, suffix, isAuthenticated) => {
      const server = await environment.startServer();
      const { connection } = await beginSignIn(server);

      const status = await connection.authenticate(server.username, {
        method: 'password',
        password: server.password + suffix,
      });

      expect(status).toMatchObject({ isAuthenticated, isPartialSuccess: false });
    });

    it('returns the methods and the banner for a key sent without listAuthMethods', async () => {
      const server = await environment.startServer({ authMethods: ['password'], banner: 'Notice' });

      expect(await sendKey(await connectTo(server), server)).toEqual({
        isAuthenticated: false,
        isPartialSuccess: false,
        methods: ['password'],
        banner: 'Notice',
      });
    });

    it('reports partial success with the remaining method', async () => {
      const server = await environment.startServer({ authMethods: ['key', 'password'] });
      const { connection } = await beginSignIn(server);

      expect(await sendKey(connection, server)).toMatchObject({
        isAuthenticated: false,
        isPartialSuccess: true,
        methods: ['password'],
      });
    });

    it('rejects with keyUnusable for text that is not a key', async () => {
      const server = await environment.startServer();
      const { connection } = await beginSignIn(server);

      await expect(sendKey(connection, { ...server, privateKey: 'text' })).rejects.toMatchObject({
        code: 'keyUnusable',
      });
    });

    it('passes keyboard-interactive prompts to answerChallenge', async () => {
      const server = await environment.startServer({ authMethods: ['keyboardInteractive'] });
      const { connection } = await beginSignIn(server);
      const answerChallenge = jest.fn(() => Promise.resolve([server.password]));

      const status = await connection.authenticate(server.username, {
        method: 'keyboardInteractive',
        answerChallenge,
      });

      expect(status.isAuthenticated).toBe(true);
      expect(answerChallenge.mock.calls).toMatchObject([
        [{ prompts: [{ text: 'Password: ', echo: false }] }],
      ]);
    });

    it('rejects with cancelled when answerChallenge rejects', async () => {
      const server = await environment.startServer({ authMethods: ['keyboardInteractive'] });
      const { connection } = await beginSignIn(server);

      await expect(
        connection.authenticate(server.username, {
          method: 'keyboardInteractive',
          answerChallenge: () => Promise.reject(new Error('Prompt cancelled')),
        }),
      ).rejects.toMatchObject({ code: 'cancelled' });
    });
  });

  describe('channels', () => {
    it('opens a shell at the requested size', async () => {
      const shell = await openShell(await signIn(await environment.startServer()));

      shell.writeLine('stty size');

      expect(await shell.waitForMatch(/\d+ \d+(?=\r\n)/)).toBe('27 91');
    });

    it('resizes a shell', async () => {
      const shell = await openShell(await signIn(await environment.startServer()));

      shell.channel.resize({ columns: 120, rows: 40 });
      shell.writeLine('stty size');

      expect(await shell.waitForMatch(/\d+ \d+(?=\r\n)/)).toBe('40 120');
    });

    it('reports the exit status of a shell', async () => {
      const shell = await openShell(await signIn(await environment.startServer()));

      shell.writeLine('exit 3');

      expect(await shell.waitForEnd()).toEqual([{ reason: 'exited', exitStatus: 3, signal: null }]);
    });

    it('rejects with channelRefused above maxSessions', async () => {
      const connection = await signIn(await environment.startServer({ maxSessions: 1 }));
      await openShell(connection);

      await expect(openShell(connection)).rejects.toMatchObject({ code: 'channelRefused' });
    });

    it('runs a command with input', async () => {
      const connection = await signIn(await environment.startServer());

      expect(await connection.runCommand('cat', 'line\n')).toMatchObject({
        exitStatus: 0,
        stdout: 'line\n',
      });
    });
  });

  describe('jump hosts', () => {
    it('verify the key of the target, not of the jump host', async () => {
      const jumpConnection = await signIn(await environment.startServer());
      const target = await environment.startServer();

      expect(await (await connectTo(target, jumpConnection)).verify()).toEqual(target.getHostKey());
    });

    it('reject with forwardingRefused when forwarding is off', async () => {
      const jumpConnection = await signIn(
        await environment.startServer({ allowsForwarding: false }),
      );

      await expect(
        connectTo(await environment.startServer(), jumpConnection),
      ).rejects.toMatchObject({ code: 'forwardingRefused' });
    });

    it('reject with forwardingFailed when nothing listens behind them', async () => {
      const jumpConnection = await signIn(await environment.startServer());

      await expect(
        connectTo(await environment.createRefusingEndpoint(), jumpConnection),
      ).rejects.toMatchObject({ code: 'forwardingFailed' });
    });

    it('end the connections that they carry', async () => {
      const jumpConnection = await signIn(await environment.startServer());
      const connection = await signIn(await environment.startServer(), jumpConnection);

      jumpConnection.close();

      expect(await waitForCloseCodes(connection)).toEqual(['connectionLost']);
      expect(closeCodes.get(jumpConnection)).toEqual([]);
    });
  });

  describe('a killed server', () => {
    it('ends the connection and its shell with connectionLost', async () => {
      const server = await environment.startServer();
      const connection = await signIn(server);
      const shell = await openShell(connection);

      await server.kill();

      expect(await waitForCloseCodes(connection)).toEqual(['connectionLost']);
      expect(await shell.waitForEnd()).toEqual([{ reason: 'error', code: 'connectionLost' }]);
    });
  });
}
