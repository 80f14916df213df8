import { atom } from 'jotai';
import type { AppContext } from '@/state/app-context';
import { connectSession, createSession } from '../connection/session-lifecycle';
import { connectDesktop } from './connect-desktop';
import { Desktop } from './desktop';

// A derived atom without dependencies is computed once per store.
const desktopsAtom = atom(() => new Map<string, Desktop>());

/** Creates a Remote Desktop session, starts connecting it and returns its id. */
export function createDesktopSession(context: AppContext, hostId: string): string {
  const desktops = context.store.get(desktopsAtom);
  const desktop = new Desktop(context);
  const sessionId = createSession(context, {
    hostId,
    kind: 'rdp',
    driver: {
      connect: (attempt) => connectDesktop(context, desktop, attempt),
      dispose: () => desktops.delete(sessionId),
    },
  });
  desktops.set(sessionId, desktop);
  connectSession(context, sessionId);
  return sessionId;
}

/** Returns null once the session has been removed. */
export function getDesktop({ store }: AppContext, sessionId: string): Desktop | null {
  return store.get(desktopsAtom).get(sessionId) ?? null;
}
