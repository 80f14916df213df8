import type { Atom } from 'jotai';
import type { Host } from '@/domain/host';
import type { ShellChannel } from '@/services/ssh-client';
import {
  connectionPrompts,
  type CredentialRequest,
  type HostKeyRequest,
} from '@/sessions/connection/connection-prompts';
import { describeFailure, type FailureText } from '@/sessions/connection/failure-text';
import { isSessionActive, isSessionConnecting, type Session } from '@/sessions/connection/session';
import { createSessionAtom } from '@/sessions/connection/session-atoms';
import { connectSession, createSession } from '@/sessions/connection/session-lifecycle';
import type { AppContext } from '@/state/app-context';
import { hostCollection, keyCollection } from '@/state/collections';
import { runTransaction } from '@/state/storage/transaction';
import { createTestHost } from './test-records';

export interface HostSetup extends Partial<Host> {
  /** Stored as the host's password. */
  password?: string;
  /** Stored as a key named "Work key", which becomes the host's first sign-in method. */
  privateKey?: string;
  hasPassphrase?: boolean;
}

/** Stores a host with its secrets, without the host limit or the route check. */
export function storeHost(
  context: AppContext,
  { password, privateKey, hasPassphrase = false, ...fields }: HostSetup,
): Promise<Host> {
  return runTransaction(context, ({ putRecord, createSecret }) => {
    const host = createTestHost(fields);
    if (password !== undefined) {
      host.secretRef = createSecret(password);
    }
    if (privateKey !== undefined) {
      host.keyId = `${host.id}-key`;
      host.authMethod = fields.authMethod ?? 'key';
      putRecord(keyCollection, {
        id: host.keyId,
        name: 'Work key',
        type: 'ed25519',
        publicKey:
          'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA',
        privateRef: createSecret(privateKey),
        hasPassphrase,
        passphraseRef: null,
        createdAt: host.createdAt,
      });
    }
    putRecord(hostCollection, host);
    return host;
  });
}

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
    const sessionAtom = createSessionAtom(this.id);
    return waitForAtom(this.context, sessionAtom, (session) => !isSessionConnecting(session));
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

/** Answers Trust to every first-use prompt from now on. Returns the list of those prompts. */
export function trustNewHostKeys({ store }: AppContext): HostKeyRequest[] {
  const requests: HostKeyRequest[] = [];
  store.sub(connectionPrompts.currentAtom, () => {
    const prompt = store.get(connectionPrompts.currentAtom);
    if (prompt?.request.type === 'hostKey' && prompt.request.verdict.status === 'unknown') {
      requests.push(prompt.request);
      queueMicrotask(() => prompt.respond('trust'));
    }
  });
  return requests;
}

export async function waitForHostKeyPrompt(context: AppContext) {
  const { request, respond } = await waitForAtom(
    context,
    connectionPrompts.currentAtom,
    (prompt) => prompt.request.type === 'hostKey',
  );
  return {
    ...(request as HostKeyRequest),
    trust: () => respond('trust'),
    cancel: () => respond(null),
  };
}

export async function waitForCredentialPrompt(context: AppContext) {
  const { request, respond } = await waitForAtom(
    context,
    connectionPrompts.currentAtom,
    (prompt) => prompt.request.type === 'credential',
  );
  return {
    ...(request as CredentialRequest),
    answer: (...values: string[]) => respond({ values, shouldSave: false }),
    answerAndSave: (...values: string[]) => respond({ values, shouldSave: true }),
    cancel: () => respond(null),
  };
}
