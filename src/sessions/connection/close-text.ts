import { getHostName, type Host } from '@/domain/host';
import type { FailureCode } from './connection-failure';
import { describeFailure } from './failure-text';
import type { CloseReason } from './session';

/** The codes with which a Remote Desktop server says why it ended a session. */
const EXPLAINED_CODES: FailureCode[] = [
  'sessionTakenOver',
  'signedOut',
  'endedByServer',
  'accessDenied',
  'redirectRefused',
];

/** The line under "Connection closed". `hosts` holds the jump hosts, then the target. */
export function describeCloseReason(reason: CloseReason, hosts: readonly Host[]): string {
  const getName = (hopIndex = hosts.length - 1): string => {
    const host = hosts[hopIndex];
    return host ? getHostName(host) : 'The server';
  };

  switch (reason.type) {
    case 'user':
      return 'You disconnected.';
    case 'cancelled':
      return 'You cancelled the connection.';
    case 'networkLost':
      return 'The network was lost.';
    case 'backgroundTimeEnded':
      return 'Fairlead was in the background for longer than the system allows.';
    case 'remoteExit':
      if (reason.signal) {
        return `The shell was stopped by signal ${reason.signal}.`;
      }
      return reason.exitStatus
        ? `The shell exited with status ${reason.exitStatus}.`
        : `The session on ${getName()} ended.`;
    case 'connectionError':
      if (EXPLAINED_CODES.includes(reason.code)) {
        return describeFailure({ code: reason.code, hopIndex: hosts.length - 1 }, hosts).message;
      }
      return reason.code === 'keepaliveTimeout' || reason.code === 'timeout'
        ? `${getName(reason.hopIndex)} stopped answering.`
        : `The connection to ${getName(reason.hopIndex)} was lost.`;
  }
}
