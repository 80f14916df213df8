import type { Atom } from 'jotai';
import { isSessionConnecting, type Session } from '@/sessions/connection/session';
import { createSessionAtom } from '@/sessions/connection/session-atoms';
import type { AppContext } from '@/state/app-context';

export function waitForAtom<Value>(
  { store }: AppContext,
  valueAtom: Atom<Value | null>,
  isExpected: (value: Value) => boolean,
): Promise<Value> {
  return new Promise((resolve) => {
    const checkValue = (): void => {
      const value = store.get(valueAtom);
      if (value !== null && isExpected(value)) {
        unsubscribe();
        resolve(value);
      }
    };
    const unsubscribe = store.sub(valueAtom, checkValue);
    checkValue();
  });
}

/** Resolves when the session is open, closed or failed. */
export function waitForOutcome(context: AppContext, sessionId: string): Promise<Session> {
  const sessionAtom = createSessionAtom(sessionId);
  return waitForAtom(context, sessionAtom, (session) => !isSessionConnecting(session));
}
