import { atom } from 'jotai';
import type { AppContext } from '../app-context';
import { isUserVerifiedAtom, lockAtom } from './lock-record';

const CHECK_INTERVAL_MS = 1_000;
const GRACE_MS = 60_000;
/** Android delivers a picker's result before it reports that the app is active again. */
const RETURN_GRACE_MS = 2_000;

const lastActivityMsAtom = atom(0);
const graceDeadlineMsAtom = atom(0);
const hasLeftAppAtom = atom(false);

function lockIfDue({ store, services }: AppContext): void {
  const lock = store.get(lockAtom);
  const uptimeMs = services.clock.getUptimeMs();
  if (!lock || uptimeMs < store.get(graceDeadlineMsAtom)) {
    return;
  }
  const isDue =
    lock.lockAfterSeconds === 0
      ? store.get(hasLeftAppAtom)
      : uptimeMs - store.get(lastActivityMsAtom) >= lock.lockAfterSeconds * 1_000;
  if (isDue) {
    store.set(isUserVerifiedAtom, false);
  }
}

/** Records a touch or a key. One that comes after the delay has passed locks the app. */
export function reportActivity(context: AppContext): void {
  lockIfDue(context);
  context.store.set(lastActivityMsAtom, context.services.clock.getUptimeMs());
}

export function unlockApp({ store, services }: AppContext): void {
  store.set(lastActivityMsAtom, services.clock.getUptimeMs());
  store.set(hasLeftAppAtom, services.appLifecycle.getPhase() === 'background');
  store.set(isUserVerifiedAtom, true);
}

export function lockApp({ store }: AppContext): void {
  store.set(isUserVerifiedAtom, false);
}

/** Postpones the lock by at most 60 s while `showSystemSheet` is pending. */
export async function runWithLockGrace<Result>(
  context: AppContext,
  showSystemSheet: () => Promise<Result>,
): Promise<Result> {
  const { store, services } = context;
  const deadlineMs = services.clock.getUptimeMs() + GRACE_MS;
  store.set(graceDeadlineMsAtom, deadlineMs);
  try {
    return await showSystemSheet();
  } finally {
    reportActivity(context);
    const returnDeadlineMs = services.clock.getUptimeMs() + RETURN_GRACE_MS;
    store.set(graceDeadlineMsAtom, Math.min(deadlineMs, returnDeadlineMs));
  }
}

/** Locks the app when the delay passes. Returns the function that stops watching. */
export function watchInactivity(context: AppContext): () => void {
  const checkLock = (): void => lockIfDue(context);
  const timer = setInterval(checkLock, CHECK_INTERVAL_MS);
  const removeTickListener = context.services.screenPrivacy.addBackgroundTickListener(checkLock);
  // Timers pause in the background. `inactive` is not leaving: Face ID itself causes it.
  const removeListener = context.services.appLifecycle.addPhaseListener((phase) => {
    if (phase === 'background') {
      context.store.set(hasLeftAppAtom, true);
    }
    lockIfDue(context);
    if (phase === 'active') {
      context.store.set(hasLeftAppAtom, false);
    }
  });
  return () => {
    clearInterval(timer);
    removeTickListener();
    removeListener();
  };
}
