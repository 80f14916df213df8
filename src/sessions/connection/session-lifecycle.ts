import { atom } from 'jotai';
import type { Host } from '@/domain/host';
import type { SessionKind } from '@/domain/session';
import type { AppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { markHostUsed } from '@/state/hosts';
import { createId } from '@/state/ids';
import { toConnectionFailure, type ConnectionFailure } from './connection-failure';
import { resolveRoute } from './resolve-route';
import { getRouteHosts, type Route } from './route';
import {
  INITIAL_HOP_PROGRESS,
  isSessionActive,
  isSessionConnecting,
  type CloseReason,
  type Session,
  type SessionHop,
} from './session';
import { getSession, sessionsAtom, updateSession } from './session-atoms';
import { createSessionAttempt } from './session-attempt';
import type { SessionDriver } from './session-driver';

interface SessionRuntime {
  driver: SessionDriver;
  /** Null while no attempt runs. */
  abortAttempt: (() => void) | null;
}

// A derived atom without dependencies is computed once per store.
const runtimesAtom = atom(() => new Map<string, SessionRuntime>());

/** Adds a session and returns its id. `connectSession` starts it. */
export function createSession(
  context: AppContext,
  { hostId, kind, driver }: { hostId: string; kind: SessionKind; driver: SessionDriver },
): string {
  const host = context.store.get(hostsAtom).get(hostId);
  const session: Session = {
    id: createId(context),
    hostId,
    kind,
    state: 'connecting',
    hops: createHops(host ? [host] : []),
    failure: null,
    closeReason: null,
    hasOpened: false,
  };
  context.store.get(runtimesAtom).set(session.id, { driver, abortAttempt: null });
  context.store.set(sessionsAtom, (sessions) => [...sessions, session]);
  return session.id;
}

/**
 * Connects or reconnects with the current records. Does nothing while an attempt runs.
 * `askPasswordHostId` names the hop whose saved password is skipped.
 */
export function connectSession(
  context: AppContext,
  sessionId: string,
  { askPasswordHostId }: { askPasswordHostId?: string } = {},
): void {
  const session = getSession(context, sessionId);
  const runtime = context.store.get(runtimesAtom).get(sessionId);
  if (!session || !runtime || runtime.abortAttempt) {
    return;
  }
  const host = context.store.get(hostsAtom).get(session.hostId);
  if (!host) {
    const hops = createHops(session.hops.slice(-1).map((hop) => hop.host));
    updateSession(context, sessionId, () => ({ hops }));
    failSession(context, sessionId, { code: 'hostMissing', hopIndex: 0 });
    return;
  }

  let route: Route;
  try {
    route = resolveRoute(context, host);
  } catch (error) {
    updateSession(context, sessionId, () => ({ hops: createHops([host]) }));
    failSession(context, sessionId, toConnectionFailure(error, 0));
    return;
  }
  void runAttempt(context, sessionId, runtime, route, askPasswordHostId);
}

async function runAttempt(
  context: AppContext,
  sessionId: string,
  runtime: SessionRuntime,
  route: Route,
  askPasswordHostId: string | undefined,
): Promise<void> {
  const driverController = new AbortController();
  const leaseController = new AbortController();
  const { signal } = driverController;
  runtime.abortAttempt = () => {
    runtime.abortAttempt = null;
    driverController.abort();
    leaseController.abort();
  };
  updateSession(context, sessionId, () => ({
    state: 'connecting',
    hops: createHops(getRouteHosts(route)),
    failure: null,
    closeReason: null,
  }));

  const onClosed = (reason: CloseReason): void => {
    if (!signal.aborted) {
      closeSession(context, sessionId, reason);
    }
  };
  const onFailed = (failure: ConnectionFailure): void => {
    if (failure.code === 'cancelled') {
      onClosed({ type: 'cancelled' });
    } else if (!signal.aborted) {
      failSession(context, sessionId, failure);
    }
  };
  const onLost = (failure: ConnectionFailure): void => {
    if (getSession(context, sessionId)?.state === 'open') {
      onClosed({ type: 'connectionError', ...failure });
    } else {
      onFailed(failure);
    }
  };

  try {
    await runtime.driver.connect(
      createSessionAttempt(context, {
        sessionId,
        route,
        askPasswordHostId,
        signal,
        leaseSignal: leaseController.signal,
        onClosed,
        onFailed,
        onLost,
      }),
    );
  } catch (error) {
    onFailed(toConnectionFailure(error, route.jumpHosts.length));
  }
  if (!signal.aborted) {
    updateSession(context, sessionId, ({ hops }) => ({
      state: 'open',
      hasOpened: true,
      hops: hops.map((hop) => ({ ...hop, step: 'ready' })),
    }));
    // A failed write only affects the order of Quick Access, so the session stays open.
    await markHostUsed(context, route.host.id).catch(() => undefined);
  }
}

/** Stops an attempt that has not opened yet. Other sessions on the same connection continue. */
export function cancelSession(context: AppContext, sessionId: string): void {
  const session = getSession(context, sessionId);
  if (session && isSessionConnecting(session)) {
    closeSession(context, sessionId, { type: 'cancelled' });
  }
}

/** Does nothing to a closed or failed session, so the first reason is the one shown. */
export function closeSession(context: AppContext, sessionId: string, reason: CloseReason): void {
  const session = getSession(context, sessionId);
  if (session && isSessionActive(session)) {
    endAttempt(context, sessionId, {
      state: 'closed',
      closeReason: reason,
      // A shell can exit before its driver's `connect` resolves; its output is still shown.
      hasOpened: session.hasOpened || reason.type === 'remoteExit',
    });
  }
}

export function closeAllSessions(context: AppContext, reason: CloseReason): void {
  for (const { id } of context.store.get(sessionsAtom)) {
    closeSession(context, id, reason);
  }
}

export function removeSession(context: AppContext, sessionId: string): void {
  const runtimes = context.store.get(runtimesAtom);
  const runtime = runtimes.get(sessionId);
  runtimes.delete(sessionId);
  context.store.set(sessionsAtom, (sessions) => sessions.filter(({ id }) => id !== sessionId));
  runtime?.abortAttempt?.();
  runtime?.driver.dispose?.();
}

function failSession(context: AppContext, sessionId: string, failure: ConnectionFailure): void {
  endAttempt(context, sessionId, { state: 'failed', failure, closeReason: null });
}

function endAttempt(context: AppContext, sessionId: string, changes: Partial<Session>): void {
  context.store.get(runtimesAtom).get(sessionId)?.abortAttempt?.();
  updateSession(context, sessionId, () => changes);
}

function createHops(hosts: Host[]): SessionHop[] {
  return hosts.map((host) => ({ ...INITIAL_HOP_PROGRESS, host }));
}
