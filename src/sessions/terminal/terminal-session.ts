import { connectSession, createSession } from '@/sessions/connection/session-lifecycle';
import type { AppContext } from '@/state/app-context';
import { openShell } from './shell-driver';
import { addTerminal, createTerminal, removeTerminal } from './terminal-state';

/** Creates a shell session on the host, starts connecting, and returns the session's id. */
export function createTerminalSession(context: AppContext, hostId: string): string {
  const terminal = createTerminal();
  const sessionId: string = createSession(context, {
    hostId,
    kind: 'ssh',
    driver: {
      connect: (attempt) => openShell(terminal, attempt),
      dispose: () => removeTerminal(context, sessionId),
    },
  });
  addTerminal(context, sessionId, terminal);
  connectSession(context, sessionId);
  return sessionId;
}
