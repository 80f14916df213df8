import type { Host } from '@/domain/host';
import { describeFailure } from '@/sessions/connection/failure-text';
import {
  isSessionConnecting,
  type AcceptedCredential,
  type Session,
  type SessionHop,
} from '@/sessions/connection/session';

export interface HopRow {
  host: Host;
  state: 'waiting' | 'active' | 'done' | 'failed';
  status: string;
}

/** `hasChangedKey` marks the current hop while its changed-key prompt is open. */
export function getHopRows(session: Session, hasChangedKey = false): HopRow[] {
  const { hops, failure } = session;
  const hosts = hops.map(({ host }) => host);
  const fault = failure && describeFailure(failure, hosts);

  return hops.map((hop, hopIndex): HopRow => {
    const { host, step } = hop;
    if (fault?.faultHopIndex === hopIndex) {
      return { host, state: 'failed', status: fault.hopStatus };
    }
    if (fault && hopIndex > fault.faultHopIndex) {
      return { host, state: 'waiting', status: 'Not reached' };
    }
    if (!fault && !isSessionConnecting(session)) {
      return { host, state: 'waiting', status: 'Not connected' };
    }
    if (step === 'verifying' && hasChangedKey) {
      const subject = host.protocol === 'rdp' ? 'Certificate' : 'Host key';
      return { host, state: 'failed', status: `${subject} changed` };
    }
    return getProgressRow(hop, hopIndex === hops.length - 1);
  });
}

function getProgressRow({ host, step, credentials }: SessionHop, isLastHop: boolean): HopRow {
  switch (step) {
    case 'waiting':
      return { host, state: 'waiting', status: 'Waiting' };
    case 'connecting':
      return { host, state: 'active', status: 'Connecting…' };
    case 'verifying': {
      const subject = host.protocol === 'rdp' ? 'certificate' : 'host key';
      return { host, state: 'active', status: `Checking ${subject}…` };
    }
    case 'authenticating':
      return { host, state: 'active', status: 'Signing in…' };
    case 'ready':
      return isLastHop
        ? { host, state: 'active', status: 'Starting session…' }
        : { host, state: 'done', status: describeCredentials(credentials) };
  }
}

function describeCredentials(credentials: AcceptedCredential[]): string {
  const names = credentials.map((credential) =>
    credential.type === 'key' ? credential.keyName : `a ${credential.type}`,
  );
  return names.length === 0 ? 'Signed in' : `Signed in with ${[...new Set(names)].join(' and ')}`;
}
