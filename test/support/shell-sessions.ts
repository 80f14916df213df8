import type { ShellChannel } from '@/services/ssh-client';
import { describeFailure, type FailureText } from '@/sessions/connection/failure-text';
import { isSessionActive, type Session } from '@/sessions/connection/session';
import { createSessionAtom } from '@/sessions/connection/session-atoms';
import { connectSession, createSession } from '@/sessions/connection/session-lifecycle';
import type { AppContext } from '@/state/app-context';
import { waitForAtom, waitForOutcome } from './wait-for-state';

/** A session whose driver opens a shell and collects its output. */
export class TestShellSession {
  readonly id: string;
  output = '';
  private shell: ShellChannel | null = null;

  constructor(
    private readonly context: AppContext,
    hostId: string,
  ) {
    this.id = createSession(context, {
      hostId,
      kind: 'ssh',
      driver: {
        connect: async (attempt) => {
          const shell = await attempt.openChannel((connection) =>
            connection.openShell(
              { columns: 80, rows: 24 },
              {
                onData: (bytes) => (this.output += new TextDecoder().decode(bytes)),
                onClosed: (end) =>
                  attempt.reportClosed(
                    end.reason === 'exited'
                      ? { type: 'remoteExit', exitStatus: end.exitStatus, signal: end.signal }
                      : { type: 'connectionError', code: end.code },
                  ),
              },
            ),
          );
          attempt.signal.addEventListener('abort', () => shell.close());
          this.shell = shell;
        },
      },
    });
    connectSession(context, this.id);
  }

  writeLine(line: string): void {
    this.shell?.write(new TextEncoder().encode(`${line}\r`));
  }

  /** Resolves when the session is open, closed or failed. */
  waitForOutcome(): Promise<Session> {
    return waitForOutcome(this.context, this.id);
  }

  /** Resolves when the session is closed or failed. */
  waitForEnd(): Promise<Session> {
    const sessionAtom = createSessionAtom(this.id);
    return waitForAtom(this.context, sessionAtom, (session) => !isSessionActive(session));
  }
}

/** Starts a shell session and resolves when it is open, closed or failed. */
export function connectToHost(context: AppContext, hostId: string): Promise<Session> {
  return new TestShellSession(context, hostId).waitForOutcome();
}

export function getFailureText({ failure, hops }: Session): FailureText | null {
  const hosts = hops.map(({ host }) => host);
  return failure && describeFailure(failure, hosts);
}
