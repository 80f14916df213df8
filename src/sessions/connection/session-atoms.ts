import { atom, type Atom } from 'jotai';
import type { AppContext } from '@/state/app-context';
import type { Session } from './session';

/** In creation order. Written only by session-lifecycle.ts and session-attempt.ts. */
export const sessionsAtom = atom<Session[]>([]);

/** Creates an atom that changes only with that session. The caller keeps the instance. */
export function createSessionAtom(sessionId: string): Atom<Session | null> {
  return atom((get) => get(sessionsAtom).find((session) => session.id === sessionId) ?? null);
}

export function getSession({ store }: AppContext, sessionId: string): Session | null {
  return store.get(sessionsAtom).find((session) => session.id === sessionId) ?? null;
}

export function updateSession(
  { store }: AppContext,
  sessionId: string,
  getChanges: (session: Session) => Partial<Session>,
): void {
  store.set(sessionsAtom, (sessions) =>
    sessions.map((session) =>
      session.id === sessionId ? { ...session, ...getChanges(session) } : session,
    ),
  );
}
