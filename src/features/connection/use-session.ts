import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { Session } from '@/sessions/connection/session';
import { createSessionAtom } from '@/sessions/connection/session-atoms';

export function useSession(sessionId: string): Session | null {
  return useAtomValue(useMemo(() => createSessionAtom(sessionId), [sessionId]));
}
