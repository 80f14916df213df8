import { atom } from 'jotai';
import type { FileSide } from '@/domain/file-entry';
import type { AppContext } from '@/state/app-context';
import { getSession } from '../connection/session-atoms';

/**
 * The interval doubles while changes continue: one download soon shows under its final name, and
 * thousands of small transfers do not cause a listing each.
 */
const NOTIFICATION_INTERVAL_MS = { min: 125, max: 1000 };

interface Subscription {
  key: string;
  notify: () => void;
}

// A derived atom without dependencies is computed once per store.
const subscriptionsAtom = atom(() => new Set<Subscription>());

/** Every session shares the device's directories, and sessions of one host share that host's. */
export function getPathKey(
  context: AppContext,
  sessionId: string | null,
  side: FileSide,
  path: string,
): string {
  const isRemote = side === 'remote' && sessionId !== null;
  return `${isRemote ? getSession(context, sessionId)?.hostId : side}:${path}`;
}

/** Calls `listener` after the app has changed the entries of `directory`. */
export function subscribeToDirectoryChanges(
  context: AppContext,
  sessionId: string,
  side: FileSide,
  directory: string,
  listener: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasPendingChange = false;
  let intervalMs = NOTIFICATION_INTERVAL_MS.min;
  const notify = (): void => {
    hasPendingChange = timer !== undefined;
    if (!hasPendingChange) {
      timer = setTimeout(() => {
        timer = undefined;
        if (hasPendingChange) {
          intervalMs = Math.min(intervalMs * 2, NOTIFICATION_INTERVAL_MS.max);
          notify();
        } else {
          intervalMs = NOTIFICATION_INTERVAL_MS.min;
        }
      }, intervalMs);
      listener();
    }
  };

  const subscriptions = context.store.get(subscriptionsAtom);
  const subscription = { key: getPathKey(context, sessionId, side, directory), notify };
  subscriptions.add(subscription);
  return () => {
    clearTimeout(timer);
    subscriptions.delete(subscription);
  };
}

/** `sessionId` may be null on the local side. */
export function reportDirectoryChange(
  context: AppContext,
  sessionId: string | null,
  side: FileSide,
  directory: string,
): void {
  const key = getPathKey(context, sessionId, side, directory);
  for (const subscription of [...context.store.get(subscriptionsAtom)]) {
    if (subscription.key === key) {
      subscription.notify();
    }
  }
}
