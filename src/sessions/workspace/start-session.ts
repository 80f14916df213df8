import type { SessionKind } from '@/domain/session';
import type { AppContext } from '@/state/app-context';
import { createDesktopSession } from '../rdp/desktop-session';
import { createSftpSession } from '../sftp/sftp-session';
import { createTerminalSession } from '../terminal/terminal-session';

/** Creates a session, starts connecting it and returns its id. */
type SessionFactory = (context: AppContext, hostId: string) => string;

/** The views of each kind are in features/workspace/session-views.ts. */
const SESSION_FACTORIES: Record<SessionKind, SessionFactory> = {
  ssh: createTerminalSession,
  sftp: createSftpSession,
  rdp: createDesktopSession,
};

export function startSession(context: AppContext, kind: SessionKind, hostId: string): string {
  return SESSION_FACTORIES[kind](context, hostId);
}
