import type {
  ShellChannel,
  ShellEnd,
  SshAuthMethod,
  SshConnection,
  SshConnectionOptions,
  SshConnectOptions,
  SshCredential,
  SshErrorCode,
} from '@/services/ssh-client';

import { loadEngine } from '../../../dev/engine-host/load-engine';
import type { Endpoint } from '../../../dev/servers/ports';
import type { SshServer } from '../../../dev/servers/ssh-server';
import { waitUntil } from '../../../dev/servers/wait-until';
import { createSshClient } from '../../../modules/remote-engine/src/ssh-client';
import { stopAfterTest } from './servers';

export const IMPLEMENTATIONS = ['openssh', 'dropbear'] as const;
const TERMINAL_SIZE = { columns: 80, rows: 24 };

const sshClient = createSshClient(loadEngine());

type TestConnectOptions = Partial<SshConnectionOptions> &
  Partial<Pick<SshConnectOptions, 'jumpConnection' | 'preferredKeyType'>>;

/** Creates a connection that closes after the current test. */
export function createConnection(options: Partial<SshConnectionOptions> = {}): SshConnection {
  const connection = sshClient.createConnection({
    stepTimeoutMs: 15_000,
    challengeReplyTimeoutMs: 60_000,
    keepaliveIntervalMs: 15_000,
    keepaliveTimeoutMs: 15_000,
    onClosed: () => {},
    ...options,
  });
  stopAfterTest(() => connection.close());
  return connection;
}

export function startConnect(
  connection: SshConnection,
  { address, port }: Endpoint,
  { jumpConnection = null, preferredKeyType = null }: TestConnectOptions = {},
): Promise<void> {
  return connection.connect({ address, port, jumpConnection, preferredKeyType });
}

/** Returns a connection that has completed the key exchange. */
export async function connectTo(
  endpoint: Endpoint,
  { jumpConnection, preferredKeyType, ...options }: TestConnectOptions = {},
): Promise<SshConnection> {
  const connection = createConnection(options);
  await startConnect(connection, endpoint, { jumpConnection, preferredKeyType });
  return connection;
}

export function getCredential(server: SshServer, method: SshAuthMethod): SshCredential {
  switch (method) {
    case 'key':
      return { method, privateKey: server.privateKey, passphrase: null };
    case 'password':
      return { method, password: server.password };
    case 'keyboardInteractive':
      return { method, answerChallenge: async ({ prompts }) => prompts.map(() => server.password) };
  }
}

interface SignInOptions extends TestConnectOptions {
  method?: SshAuthMethod;
  /** A proxy in front of the server. */
  endpoint?: Endpoint;
}

/** Returns an authenticated connection to `server`. */
export async function signIn(
  server: SshServer,
  { method = 'key', endpoint = server, ...options }: SignInOptions = {},
): Promise<SshConnection> {
  const connection = await connectTo(endpoint, options);
  await connection.listAuthMethods(server.username);
  const status = await connection.authenticate(server.username, getCredential(server, method));
  expect(status.isAuthenticated).toBe(true);
  return connection;
}

/** Returns an `onClosed` callback, and a promise of the code that it receives. */
export function createCloseRecorder(): {
  onClosed: (code: SshErrorCode) => void;
  closeCode: Promise<SshErrorCode>;
} {
  let onClosed: (code: SshErrorCode) => void = () => {};
  const closeCode = new Promise<SshErrorCode>((resolve) => {
    onClosed = resolve;
  });
  return { onClosed, closeCode };
}

/** A shell that records its output. */
export class TestShell {
  byteCount = 0;
  end: ShellEnd | null = null;
  private chunks: Uint8Array[] = [];
  private unacknowledgedByteCount = 0;
  private isPaused = false;
  private openedChannel: ShellChannel | null = null;

  static async open(connection: SshConnection): Promise<TestShell> {
    const shell = new TestShell();
    shell.openedChannel = await connection.openShell(TERMINAL_SIZE, {
      onData: (bytes) => shell.recordOutput(bytes),
      onClosed: (end) => {
        shell.end = end;
      },
    });
    await shell.waitForOutput('$ ');
    return shell;
  }

  get channel(): ShellChannel {
    if (this.openedChannel === null) {
      throw new Error('the shell is not open');
    }
    return this.openedChannel;
  }

  sendLine(line: string): void {
    this.channel.write(Buffer.from(`${line}\n`));
  }

  getOutput(): Buffer {
    return Buffer.concat(this.chunks);
  }

  /** Runs `command` on a PTY that passes bytes unchanged. Only its output is recorded. */
  async startRawCommand(command: string): Promise<void> {
    this.sendLine(`stty raw -echo; printf 'RE%s' ADY; head -c 1 >/dev/null; ${command}`);
    await this.waitForOutput('READY');
    this.chunks = [];
    this.byteCount = 0;
    this.channel.write(Uint8Array.of(0));
  }

  /** Stops acknowledging output. */
  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.acknowledgeOutput();
  }

  waitForOutput(text: string): Promise<void> {
    return waitUntil(() => this.getOutput().includes(text), {
      describeTimeout: () => `expected "${text}" in ${this.getOutput().subarray(-500).toString()}`,
    });
  }

  waitForByteCount(expectedCount: number): Promise<void> {
    return waitUntil(() => this.byteCount >= expectedCount, {
      timeoutMs: 100_000,
      describeTimeout: () =>
        `received ${this.byteCount} of ${expectedCount} bytes, end ${JSON.stringify(this.end)}`,
    });
  }

  async waitForEnd(): Promise<ShellEnd | null> {
    await waitUntil(() => this.end !== null);
    return this.end;
  }

  private recordOutput(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.byteCount += bytes.length;
    this.unacknowledgedByteCount += bytes.length;
    this.acknowledgeOutput();
  }

  private acknowledgeOutput(): void {
    if (!this.isPaused && this.openedChannel !== null) {
      this.openedChannel.acknowledge(this.unacknowledgedByteCount);
      this.unacknowledgedByteCount = 0;
    }
  }
}
