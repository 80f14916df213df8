import { atom } from 'jotai';
import type { SshAuthMethod, SshConnection } from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import { CONNECTION_TIMEOUTS, connectHop } from './connect-hop';
import { ConnectionError, toConnectionFailure, type ConnectionFailure } from './connection-failure';
import { getCredentialKey, getRouteKey, getTrustKey } from './pool-key';
import { getJumpRoute, getRouteHosts, type Route } from './route';
import { INITIAL_HOP_PROGRESS, type HopProgress } from './session';

interface LeaseOptions {
  /** Aborting releases the lease, or cancels the wait for it. */
  signal: AbortSignal;
  /** The hop whose password is asked for even when one is saved. */
  askPasswordHostId?: string;
  /** Pooled connections that must not serve this lease. */
  excludedConnections?: readonly SshConnection[];
  /** Opens a connection for the last hop that no other lease can use. */
  dedicated?: { requiredMethod?: SshAuthMethod };
  /** Receives one item per hop of the route. */
  onProgress?: (hops: readonly HopProgress[]) => void;
  /** Called when any hop ends after the lease was granted. */
  onLost?: (failure: ConnectionFailure) => void;
}

export interface ConnectionLease {
  connection: SshConnection;
  /** Whether another lease holds the same connection now. */
  isShared(): boolean;
  release(): void;
}

interface Leaseholder {
  onChange(): void;
  onEnded(failure: ConnectionFailure): void;
}

interface PoolEntry {
  connection: SshConnection;
  /** Null for a dedicated connection. */
  routeKey: string | null;
  isReady: boolean;
  /** Each returns false while a record that the connection relied on differs from what it was. */
  reuseConditions: (() => boolean)[];
  hops: HopProgress[];
  /** Its size is the reference count. The next hop's entry is a leaseholder too. */
  leaseholders: Set<Leaseholder>;
  abortController: AbortController;
}

// A derived atom without dependencies is computed once per store.
const poolEntriesAtom = atom(() => new Set<PoolEntry>());

/**
 * Resolves with an authenticated connection to `route.host`. Connections that are still opening
 * are shared too, and each closes when its last lease ends. Rejects with `ConnectionError`.
 */
export function leaseConnection(
  context: AppContext,
  route: Route,
  options: LeaseOptions,
): Promise<ConnectionLease> {
  const { signal, onProgress, onLost } = options;
  const cancellation: ConnectionFailure = { code: 'cancelled', hopIndex: route.jumpHosts.length };
  if (signal.aborted) {
    return Promise.reject(new ConnectionError('cancelled'));
  }
  const reusedEntry = findEntry(context, route, options);
  const entry = reusedEntry ?? createEntry(context, route, options);

  return new Promise((resolve, reject) => {
    let isGranted = false;
    const release = (): void => {
      signal.removeEventListener('abort', release);
      entry.leaseholders.delete(leaseholder);
      if (entry.leaseholders.size === 0) {
        endEntry(context, entry, cancellation);
      }
      if (!isGranted) {
        reject(new ConnectionError('cancelled'));
      }
    };
    const leaseholder: Leaseholder = {
      onChange: () => {
        onProgress?.(entry.hops);
        if (entry.isReady) {
          isGranted = true;
          const isShared = (): boolean => entry.leaseholders.size > 1;
          resolve({ connection: entry.connection, isShared, release });
        }
      },
      onEnded: (failure) => {
        signal.removeEventListener('abort', release);
        if (isGranted) {
          onLost?.(failure);
        } else {
          reject(new ConnectionError(failure.code, failure.hopIndex));
        }
      },
    };

    entry.leaseholders.add(leaseholder);
    signal.addEventListener('abort', release);
    if (reusedEntry) {
      leaseholder.onChange();
    } else {
      openEntry(context, entry, route, options).catch((error: unknown) => {
        endEntry(context, entry, toConnectionFailure(error, route.jumpHosts.length));
      });
    }
  });
}

function findEntry(
  context: AppContext,
  route: Route,
  { dedicated, excludedConnections = [] }: LeaseOptions,
): PoolEntry | undefined {
  if (dedicated) {
    return undefined;
  }
  const routeKey = getRouteKey(route);
  return [...context.store.get(poolEntriesAtom)].find(
    (entry) =>
      entry.routeKey === routeKey &&
      entry.reuseConditions.every((isMet) => isMet()) &&
      !excludedConnections.includes(entry.connection),
  );
}

function createEntry(context: AppContext, route: Route, { dedicated }: LeaseOptions): PoolEntry {
  const entry: PoolEntry = {
    connection: context.services.ssh.createConnection({
      ...CONNECTION_TIMEOUTS,
      onClosed: (code) => endEntry(context, entry, { code, hopIndex: route.jumpHosts.length }),
    }),
    routeKey: dedicated ? null : getRouteKey(route),
    isReady: false,
    reuseConditions: [],
    hops: getRouteHosts(route).map(() => INITIAL_HOP_PROGRESS),
    leaseholders: new Set(),
    abortController: new AbortController(),
  };
  context.store.get(poolEntriesAtom).add(entry);
  return entry;
}

async function openEntry(
  context: AppContext,
  entry: PoolEntry,
  route: Route,
  { askPasswordHostId, dedicated }: LeaseOptions,
): Promise<void> {
  const { signal } = entry.abortController;
  const setHops = (hops: HopProgress[]): void => {
    entry.hops = hops;
    [...entry.leaseholders].forEach((leaseholder) => leaseholder.onChange());
  };
  const updateLastHop = (changes: Partial<HopProgress>): void => {
    const hopIndex = route.jumpHosts.length;
    setHops(entry.hops.map((hop, index) => (index === hopIndex ? { ...hop, ...changes } : hop)));
  };

  // Opening a hop writes its own records, so each key is taken once its records have been used.
  const requireUnchangedKey = (getKey: typeof getCredentialKey, keyRoute: Route): void => {
    const initialKey = getKey(context, keyRoute);
    entry.reuseConditions.push(() => getKey(context, keyRoute) === initialKey);
  };

  const jumpRoute = getJumpRoute(route);
  const jumpLease =
    jumpRoute &&
    (await leaseConnection(context, jumpRoute, {
      signal,
      askPasswordHostId,
      onProgress: (jumpHops) => setHops([...jumpHops, INITIAL_HOP_PROGRESS]),
      onLost: (failure) => endEntry(context, entry, failure),
    }));
  if (jumpRoute) {
    requireUnchangedKey(getCredentialKey, jumpRoute);
  }
  await connectHop(context, entry.connection, route, {
    jumpConnection: jumpLease?.connection ?? null,
    signal,
    shouldAskPassword: askPasswordHostId === route.host.id,
    requiredMethod: dedicated?.requiredMethod,
    onProgress: (changes) => {
      if (changes.step === 'authenticating') {
        requireUnchangedKey(getTrustKey, route);
      }
      updateLastHop(changes);
    },
  });
  requireUnchangedKey(getCredentialKey, route);
  entry.isReady = true;
  updateLastHop({ step: 'ready' });
}

function endEntry(context: AppContext, entry: PoolEntry, failure: ConnectionFailure): void {
  if (!context.store.get(poolEntriesAtom).delete(entry)) {
    return;
  }
  const leaseholders = [...entry.leaseholders];
  entry.leaseholders.clear();
  leaseholders.forEach((leaseholder) => leaseholder.onEnded(failure));
  entry.connection.close();
  // Dismisses this hop's prompt and releases the jump host.
  entry.abortController.abort();
}
