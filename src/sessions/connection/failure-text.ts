import { formatHostPort, getHostName, type Host } from '@/domain/host';
import type { ConnectionFailure, FailureCode } from './connection-failure';
import type { FailureFix, FailureRow } from './failure-row';
import { RDP_FAILURE_ROWS } from './rdp-failure-rows';
import { SSH_FAILURE_ROWS } from './ssh-failure-rows';

export interface FailureText {
  title: string;
  /** What happened, to which host, and what to do next. */
  message: string;
  /** The short status of the hop at `faultHopIndex`. */
  hopStatus: string;
  faultHopIndex: number;
  fix: FailureFix;
}

const FAILURE_ROWS: Record<FailureCode, FailureRow> = { ...SSH_FAILURE_ROWS, ...RDP_FAILURE_ROWS };

const TITLE_PREFIXES: Record<FailureRow['stage'], string> = {
  reach: 'Couldn’t reach',
  verify: 'Couldn’t verify',
  signIn: 'Couldn’t sign in to',
  connect: 'Couldn’t connect to',
};

/** `hosts` holds the jump hosts in connection order, then the target. */
export function describeFailure(
  { code, hopIndex }: ConnectionFailure,
  hosts: readonly Host[],
): FailureText {
  const { stage, title, hopStatus, fix, getMessage, isJumpHostFault } = FAILURE_ROWS[code];
  const host = hosts[hopIndex];
  const jumpHost = hosts[hopIndex - 1];
  // Reaching concerns the whole route; verifying and signing in concern one hop.
  const titleHost = stage === 'verify' || stage === 'signIn' ? host : hosts.at(-1);
  return {
    title: title ?? `${TITLE_PREFIXES[stage]} ${titleHost ? getHostName(titleHost) : 'this host'}`,
    message: getMessage({
      hop: host ? getHostName(host) : 'This host',
      endpoint: host ? formatHostPort(host) : '',
      address: host?.address ?? '',
      port: host?.port ?? 0,
      via: jumpHost ? getHostName(jumpHost) : null,
    }),
    hopStatus,
    faultHopIndex: isJumpHostFault && jumpHost ? hopIndex - 1 : hopIndex,
    fix,
  };
}
