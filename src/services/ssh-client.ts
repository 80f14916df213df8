import type { SftpChannel } from './sftp-channel';

export const SSH_ERROR_CODES = [
  'nameNotResolved',
  'refused',
  'unreachable',
  'timeout',
  /** TCP connected, but the peer sent no SSH identification string. */
  'noBanner',
  'noCommonAlgorithm',
  'protocolError',
  /** The peer, or the jump host that carries this connection, closed the transport. */
  'connectionLost',
  /** The keepalive deadline passed. */
  'keepaliveTimeout',
  /** The jump host prohibits direct-tcpip channels. */
  'forwardingRefused',
  /** The jump host allows forwarding but could not connect to the target. */
  'forwardingFailed',
  /** The server refused a session channel, a PTY, a shell or a command. */
  'channelRefused',
  /** The server opened a channel but does not run the SFTP subsystem on it. */
  'sftpUnavailable',
  /** The private key or its passphrase could not be loaded. */
  'keyUnusable',
  'cancelled',
] as const;

export type SshErrorCode = (typeof SSH_ERROR_CODES)[number];

export class SshError extends Error {
  constructor(
    readonly code: SshErrorCode,
    detail: string = code,
  ) {
    super(detail);
    this.name = 'SshError';
  }
}

export interface SshHostKey {
  /** The key's wire name: `ssh-ed25519`, `ssh-rsa` or `ecdsa-sha2-nistp256`. */
  keyType: string;
  /** As `ssh-keygen -l` prints it: `SHA256:` and unpadded base64. */
  fingerprintSha256: string;
}

export type SshAuthMethod = 'key' | 'password' | 'keyboardInteractive';

export interface KeyboardInteractiveChallenge {
  name: string;
  instruction: string;
  prompts: { text: string; echo: boolean }[];
}

export type SshCredential =
  | { method: 'key'; privateKey: string; passphrase: string | null }
  | { method: 'password'; password: string }
  | {
      method: 'keyboardInteractive';
      /** Resolves with one answer per prompt. No deadline runs meanwhile; `close` cancels. */
      answerChallenge: (challenge: KeyboardInteractiveChallenge) => Promise<string[]>;
    };

export interface SshAuthStatus {
  isAuthenticated: boolean;
  /** The methods that can continue. Empty when `isAuthenticated`. */
  methods: SshAuthMethod[];
  /** The server accepted the credential and requires another. */
  isPartialSuccess: boolean;
  /** The server's sign-in banner, if it sent one. */
  banner: string | null;
}

export interface TerminalSize {
  columns: number;
  rows: number;
}

export type ShellEnd =
  | { reason: 'exited'; exitStatus: number | null; signal: string | null }
  | { reason: 'error'; code: SshErrorCode };

export interface ShellListener {
  onData: (bytes: Uint8Array) => void;
  /** Called once, after the last `onData`. Not called after `ShellChannel.close`. */
  onClosed: (end: ShellEnd) => void;
}

export interface ShellChannel {
  write(bytes: Uint8Array): void;
  resize(size: TerminalSize): void;
  /** Reports consumed output. The engine pauses a channel with too many unacknowledged bytes. */
  acknowledge(byteCount: number): void;
  close(): void;
}

export interface CommandResult {
  /** Null after a signal. libssh2 reports 0 when the server sends no status. */
  exitStatus: number | null;
  stdout: string;
  stderr: string;
}

export interface SshConnectOptions {
  address: string;
  port: number;
  /** An authenticated connection that resolves `address` and carries this one, or null for TCP. */
  jumpConnection: SshConnection | null;
  /** The stored host key's `keyType`, negotiated first. */
  preferredKeyType: string | null;
}

export interface SshConnectionOptions {
  /** The deadline of each network step. */
  stepTimeoutMs: number;
  /** The deadline for the server's reply to a keyboard-interactive answer. */
  challengeReplyTimeoutMs: number;
  keepaliveIntervalMs: number;
  /** The time without an answer to a keepalive after which the link counts as dead. */
  keepaliveTimeoutMs: number;
  /** Called once when a connection ends after `connect` resolved. Not called after `close`. */
  onClosed: (code: SshErrorCode) => void;
}

/**
 * One SSH transport. The call order is `connect`, `verify`, `listAuthMethods`, `authenticate`
 * until authenticated, then channels. Promises reject with `SshError`; a rejected credential is an
 * `SshAuthStatus`, not an error.
 */
export interface SshConnection {
  /** Opens the socket or tunnel and completes key exchange. Sends no username or credential. */
  connect(options: SshConnectOptions): Promise<void>;
  verify(): Promise<SshHostKey>;
  listAuthMethods(username: string): Promise<SshAuthStatus>;
  /** A key may be tried without `listAuthMethods`, which saves a round trip. */
  authenticate(username: string, credential: SshCredential): Promise<SshAuthStatus>;
  openShell(size: TerminalSize, listener: ShellListener): Promise<ShellChannel>;
  /** `onClosed` reports an end of the channel that `SftpChannel.close` did not cause. */
  openSftp(onClosed: () => void): Promise<SftpChannel>;
  /** Runs `command` without a PTY, with `input` as its standard input. */
  runCommand(command: string, input: string): Promise<CommandResult>;
  /** Valid at any step and idempotent. Pending promises reject with `cancelled`. */
  close(): void;
}

export interface SshClient {
  createConnection(options: SshConnectionOptions): SshConnection;
}
