import type { Host } from '@/domain/host';
import type { SessionKind, SessionState } from '@/domain/session';
import type { ConnectionFailure, FailureCode } from './connection-failure';

export type HopStep = 'connecting' | 'verifying' | 'authenticating';

export type AcceptedCredential =
  { type: 'key'; keyName: string } | { type: 'password' } | { type: 'code' };

export interface HopProgress {
  step: 'waiting' | HopStep | 'ready';
  /** What the server accepted, in order. Empty until `step` is `ready`. */
  credentials: AcceptedCredential[];
  /** The server's sign-in banner. */
  banner: string | null;
  /** The user chose to save a password or passphrase, and the write failed. */
  hasUnsavedSecret: boolean;
}

export const INITIAL_HOP_PROGRESS: HopProgress = {
  step: 'waiting',
  credentials: [],
  banner: null,
  hasUnsavedSecret: false,
};

export interface SessionHop extends HopProgress {
  /** The record as it was when the attempt started. */
  host: Host;
}

export type CloseReason =
  | { type: 'user' | 'cancelled' | 'networkLost' | 'backgroundTimeEnded' }
  /** The remote side ended the session in an orderly way. */
  | { type: 'remoteExit'; exitStatus: number | null; signal: string | null }
  /** `hopIndex` defaults to the last hop. */
  | { type: 'connectionError'; code: FailureCode; hopIndex?: number };

export interface Session {
  id: string;
  hostId: string;
  kind: SessionKind;
  state: SessionState;
  /** The jump hosts in connection order, then the host itself. */
  hops: SessionHop[];
  /** Set while `state` is `failed`. */
  failure: ConnectionFailure | null;
  /** Set while `state` is `closed`. */
  closeReason: CloseReason | null;
  /** True once any attempt has opened, so the pane has content to keep. */
  hasOpened: boolean;
}

export function isSessionConnecting({ state }: Pick<Session, 'state'>): boolean {
  return state === 'connecting' || state === 'verifying' || state === 'authenticating';
}

export function isSessionActive(session: Pick<Session, 'state'>): boolean {
  return session.state === 'open' || isSessionConnecting(session);
}
