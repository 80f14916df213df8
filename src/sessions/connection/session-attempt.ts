import { SshError, type SshConnection } from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import type { ConnectionFailure } from './connection-failure';
import { leaseConnection, type ConnectionLease } from './connection-pool';
import { getJumpRoute, type Route } from './route';
import type { CloseReason, HopProgress, Session } from './session';
import { getSession, updateSession } from './session-atoms';
import type { SessionAttempt } from './session-driver';

interface AttemptOptions {
  sessionId: string;
  route: Route;
  askPasswordHostId?: string;
  /** Aborts when the attempt ends. */
  signal: AbortSignal;
  /** Aborts after `signal`, so that the driver closes its channels before their connection. */
  leaseSignal: AbortSignal;
  onClosed: (reason: CloseReason) => void;
  onFailed: (failure: ConnectionFailure) => void;
  onLost: (failure: ConnectionFailure) => void;
}

export function createSessionAttempt(context: AppContext, options: AttemptOptions): SessionAttempt {
  const { sessionId, route, askPasswordHostId, signal, leaseSignal, onLost } = options;
  const lastHopIndex = route.jumpHosts.length;

  const updateHops = (getChanges: (hopIndex: number) => Partial<HopProgress> | undefined): void => {
    if (!signal.aborted) {
      updateSession(context, sessionId, (session) => applyProgress(session, getChanges));
    }
  };
  const leaseRoute = (
    leasedRoute: Route,
    excludedConnections: SshConnection[] = [],
  ): Promise<ConnectionLease> =>
    leaseConnection(context, leasedRoute, {
      signal: leaseSignal,
      askPasswordHostId,
      excludedConnections,
      onProgress: (hops) => updateHops((hopIndex) => hops[hopIndex]),
      onLost,
    });

  const openChannel: SessionAttempt['openChannel'] = async (open) => {
    const fullConnections: SshConnection[] = [];
    let lease = await leaseRoute(route);
    for (;;) {
      try {
        return await open(lease.connection);
      } catch (error) {
        if (!(error instanceof SshError && error.code === 'channelRefused' && lease.isShared())) {
          lease.release();
          throw error;
        }
      }
      fullConnections.push(lease.connection);
      // Releasing a shared connection leaves it open, and with it the jump hosts.
      lease.release();
      lease = await leaseRoute(route, fullConnections);
    }
  };

  return {
    ...route,
    sessionId,
    signal,
    shouldAskPassword: askPasswordHostId === route.host.id,
    openChannel,
    leaseConnection: async () => (await leaseRoute(route)).connection,
    leaseJumpConnection: async () => {
      const jumpRoute = getJumpRoute(route);
      return jumpRoute && (await leaseRoute(jumpRoute)).connection;
    },
    getBanner: () => getSession(context, sessionId)?.hops.at(-1)?.banner ?? null,
    reportProgress: (step) =>
      updateHops((hopIndex) => (hopIndex === lastHopIndex ? { step } : undefined)),
    reportUnsavedSecret: () =>
      updateHops((hopIndex) =>
        hopIndex === lastHopIndex ? { hasUnsavedSecret: true } : undefined,
      ),
    reportClosed: options.onClosed,
    reportFailed: (code) => options.onFailed({ code, hopIndex: lastHopIndex }),
  };
}

/** Until the session opens, its state is the step of the first hop that is not ready. */
function applyProgress(
  session: Session,
  getChanges: (hopIndex: number) => Partial<HopProgress> | undefined,
): Partial<Session> {
  if (session.state === 'open') {
    return {};
  }
  const hops = session.hops.map((hop, hopIndex) => ({ ...hop, ...getChanges(hopIndex) }));
  const step = hops.find((hop) => hop.step !== 'ready')?.step ?? 'ready';
  if (step === 'ready') {
    return { hops };
  }
  return { hops, state: step === 'waiting' ? 'connecting' : step };
}
