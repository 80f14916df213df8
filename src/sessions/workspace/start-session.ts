import type { SessionKind } from '@/domain/session';
import type { AppContext } from '@/state/app-context';
import { createSftpSession } from '../sftp/sftp-session';
import { createTerminalSession } from '../terminal/terminal-session';

/** Creates a session, starts connecting it and returns its id. */
type SessionFactory = (context: AppContext, hostId: string) => string;

/** The views of each kind are in features/workspace/session-views.ts. */
const SESSION_FACTORIES: Partial<Record<SessionKind, SessionFactory>> = {
  ssh: createTerminalSession,
  sftp: createSftpSession,
};

export function startSession(context: AppContext, kind: SessionKind, hostId: string): string {
  const createSession = SESSION_FACTORIES[kind];
  if (!createSession) {
    throw new Error(`SESSION_FACTORIES has no entry for kind ${kind}`);
  }
  return createSession(context, hostId);
}
