import { atom } from 'jotai';
import type { AppContext } from '@/state/app-context';
import { settingsAtom } from '@/state/settings';
import { isSessionActive } from './connection/session';
import { sessionsAtom } from './connection/session-atoms';
import { closeAllSessions } from './connection/session-lifecycle';

type DeviceEvent = { type: 'networkChange'; hasInterface: boolean } | { type: 'backgroundExpiry' };

const hasLiveSessionAtom = atom((get) => get(sessionsAtom).some(isSessionActive));
const shouldKeepAwakeAtom = atom(
  (get) => get(settingsAtom).keepScreenAwake && get(hasLiveSessionAtom),
);

/**
 * The disconnect policy. Null keeps the sessions: after a change from one network to another,
 * the keepalive decides whether each connection survived.
 */
function getDisconnectReason(event: DeviceEvent): 'networkLost' | 'backgroundTimeEnded' | null {
  if (event.type === 'backgroundExpiry') {
    return 'backgroundTimeEnded';
  }
  return event.hasInterface ? null : 'networkLost';
}

/** Ties sessions to the network, background time and the screen. Returns the stop function. */
export function watchInterruptions(context: AppContext): () => void {
  const { store } = context;
  const { appLifecycle, backgroundTime, keepAwake, network } = context.services;

  function handleDeviceEvent(event: DeviceEvent): void {
    const reason = getDisconnectReason(event);
    if (reason) {
      closeAllSessions(context, { type: reason });
    }
  }

  function updateBackgroundTask(): void {
    if (appLifecycle.getPhase() === 'background' && store.get(hasLiveSessionAtom)) {
      backgroundTime.beginTask();
    } else {
      backgroundTime.endTask();
    }
  }

  const unsubscribers = [
    network.addInterfaceListener((hasInterface) =>
      handleDeviceEvent({ type: 'networkChange', hasInterface }),
    ),
    backgroundTime.addExpiryListener(() => handleDeviceEvent({ type: 'backgroundExpiry' })),
    appLifecycle.addPhaseListener(updateBackgroundTask),
    store.sub(hasLiveSessionAtom, updateBackgroundTask),
    store.sub(shouldKeepAwakeAtom, () => keepAwake.setEnabled(store.get(shouldKeepAwakeAtom))),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
