import type { Host } from '@/domain/host';
import type { SshConnection } from '@/services/ssh-client';
import type { FailureCode } from './connection-failure';
import type { CloseReason, HopStep } from './session';

/**
 * One connect or reconnect of a session. When it ends, for any reason, `signal` aborts, its
 * connections return to the pool, and its report methods do nothing.
 */
export interface SessionAttempt {
  sessionId: string;
  host: Host;
  /** In connection order. */
  jumpHosts: Host[];
  signal: AbortSignal;
  /** The user asked to type the password of `host` instead of using the saved one. */
  shouldAskPassword: boolean;
  /** Resolves with the pooled, authenticated connection to `host`. */
  leaseConnection(): Promise<SshConnection>;
  /** Resolves with the pooled connection to the last jump host, or with null when direct. */
  leaseJumpConnection(): Promise<SshConnection | null>;
  /**
   * Calls `open` with the pooled connection to `host`. When a shared connection rejects with
   * `channelRefused` (sshd's MaxSessions), calls it again with another connection.
   */
  openChannel<Channel>(open: (connection: SshConnection) => Promise<Channel>): Promise<Channel>;
  /** The sign-in banner of `host` as plain text, once its connection is leased. */
  getBanner(): string | null;
  /** Reports the step of the last hop, for a driver that connects that hop itself. */
  reportProgress(step: HopStep): void;
  /** Reports that the typed password of the last hop could not be saved. */
  reportUnsavedSecret(): void;
  reportClosed(reason: CloseReason): void;
  reportFailed(code: FailureCode): void;
}

/** The kind-specific part of a session. */
export interface SessionDriver {
  /**
   * The session opens when the promise resolves. It fails when the promise rejects, with the code
   * of an `SshError` or a `ConnectionError`. Release resources when `attempt.signal` aborts.
   */
  connect(attempt: SessionAttempt): Promise<void>;
  /** Called once, when the session is removed. */
  dispose?(): void;
}
