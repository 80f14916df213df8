import { RdpError, type RdpErrorCode } from '@/services/rdp-client';
import { SshError, type SshErrorCode } from '@/services/ssh-client';

/** The codes that only a Remote Desktop session fails with. */
export type RdpFailureCode =
  Exclude<RdpErrorCode, SshErrorCode> | 'rdpProtocolError' | 'pinUnreadable' | 'pinNotSaved';

/** Every code has one row in ssh-failure-rows.ts or rdp-failure-rows.ts. */
export type FailureCode =
  | SshErrorCode
  | RdpFailureCode
  | 'hostMissing'
  | 'jumpHostMissing'
  | 'jumpHostNotSsh'
  | 'jumpChainLoops'
  | 'jumpChainTooLong'
  | 'hostKeyChanged'
  | 'trustUnreadable'
  | 'trustNotSaved'
  | 'keyMissing'
  | 'keyUnreadable'
  | 'keyRejected'
  | 'passwordRejected'
  | 'answerRejected'
  | 'passwordOrAnswerRejected'
  | 'noAuthMethod'
  | 'unexpected';

export interface ConnectionFailure {
  code: FailureCode;
  /** The hop that was being connected, as an index into the session's `hops`. */
  hopIndex: number;
}

export class ConnectionError extends Error {
  /** A null `hopIndex` means the hop that the catching code is connecting. */
  constructor(
    readonly code: FailureCode,
    readonly hopIndex: number | null = null,
  ) {
    super(`Connection failed with code ${code}`);
    this.name = 'ConnectionError';
  }
}

export function toConnectionFailure(error: unknown, defaultHopIndex: number): ConnectionFailure {
  if (error instanceof ConnectionError) {
    return { code: error.code, hopIndex: error.hopIndex ?? defaultHopIndex };
  }
  if (error instanceof RdpError) {
    const code = error.code === 'protocolError' ? 'rdpProtocolError' : error.code;
    return { code, hopIndex: defaultHopIndex };
  }
  return { code: error instanceof SshError ? error.code : 'unexpected', hopIndex: defaultHopIndex };
}
