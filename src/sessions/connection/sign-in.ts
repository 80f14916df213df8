import type { SshKey } from '@/domain/ssh-key';
import type {
  KeyboardInteractiveChallenge,
  SshAuthMethod,
  SshAuthStatus,
  SshConnection,
} from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import { keysAtom } from '@/state/collections';
import { ConnectionError, type FailureCode } from './connection-failure';
import type { Route } from './route';
import type { AcceptedCredential, HopProgress } from './session';
import { SignInCredentials, type CredentialOptions } from './sign-in-credentials';

interface SignInOptions extends CredentialOptions {
  /** The only method that may be tried first. Further factors follow as the server asks. */
  requiredMethod?: SshAuthMethod;
}

interface MethodResult {
  status: SshAuthStatus;
  /** What was sent. Empty when the server ended keyboard-interactive without a prompt. */
  sent: AcceptedCredential[];
}

const KEY_ASSUMED_STATUS: SshAuthStatus = {
  isAuthenticated: false,
  methods: ['key'],
  isPartialSuccess: false,
  banner: null,
};

const FALLBACK_METHODS: SshAuthMethod[] = ['key', 'password', 'keyboardInteractive'];

/** Tries the host's `authMethod` first, then each method that the server asks for, once. */
export async function signIn(
  context: AppContext,
  connection: SshConnection,
  route: Route,
  { requiredMethod, ...credentialOptions }: SignInOptions,
): Promise<Pick<HopProgress, 'credentials' | 'hasUnsavedSecret'>> {
  const { host } = route;
  const key = host.keyId === null ? undefined : context.store.get(keysAtom).get(host.keyId);
  const credentials = new SignInCredentials(context, route, credentialOptions);
  const untriedMethods = new Set([host.authMethod, ...FALLBACK_METHODS]);
  if (!key) {
    untriedMethods.delete('key');
  }

  const username = await credentials.getUsername();
  const accepted: AcceptedCredential[] = [];
  // A key that needs no prompt is sent without the query for methods, which saves a round trip.
  const startsWithKey =
    (requiredMethod ?? host.authMethod) === 'key' && key?.hasPassphrase === false;
  let status = startsWithKey ? KEY_ASSUMED_STATUS : await connection.listAuthMethods(username);
  for (;;) {
    credentials.showServerMessage(status.banner ?? '');
    if (status.isAuthenticated) {
      return { credentials: accepted, hasUnsavedSecret: !(await credentials.saveTypedSecrets()) };
    }

    const offeredMethods = status.methods.filter(
      (method) => !requiredMethod || accepted.length > 0 || method === requiredMethod,
    );
    const method = [...untriedMethods].find((candidate) => offeredMethods.includes(candidate));
    if (!method) {
      const needsKey = !key && offeredMethods.includes('key');
      const code = needsKey ? 'keyMissing' : 'noAuthMethod';
      throw new ConnectionError(credentials.rejectedKeyName === null ? code : 'keyRejected');
    }
    untriedMethods.delete(method);

    const wasAssumed = status === KEY_ASSUMED_STATUS;
    const result = await tryMethod(connection, username, method, key, credentials);
    status = result.status;
    if (status.isAuthenticated || status.isPartialSuccess) {
      accepted.push(...result.sent);
    } else if (wasAssumed && !status.methods.includes('key')) {
      // The server takes no key at this step, and may ask for one after another factor.
      untriedMethods.add('key');
    } else if (method === 'key') {
      credentials.rejectedKeyName = key?.name ?? null;
    } else if (result.sent.length > 0) {
      // No other method follows a rejected secret: repeated failures lock accounts.
      throw new ConnectionError(getRejectionCode(result.sent));
    }
  }
}

async function tryMethod(
  connection: SshConnection,
  username: string,
  method: SshAuthMethod,
  key: SshKey | undefined,
  credentials: SignInCredentials,
): Promise<MethodResult> {
  if (method === 'key' && key) {
    const secret = await credentials.getPrivateKey(key);
    const status = await connection.authenticate(username, { method, ...secret });
    return { status, sent: [{ type: 'key', keyName: key.name }] };
  }
  if (method === 'password') {
    const password = await credentials.getPassword(username);
    const status = await connection.authenticate(username, { method, password });
    return { status, sent: [{ type: 'password' }] };
  }
  return tryKeyboardInteractive(connection, username, credentials);
}

async function tryKeyboardInteractive(
  connection: SshConnection,
  username: string,
  credentials: SignInCredentials,
): Promise<MethodResult> {
  const sent: AcceptedCredential[] = [];
  let promptError: unknown = null;
  const answerChallenge = async (challenge: KeyboardInteractiveChallenge): Promise<string[]> => {
    try {
      const reply = await credentials.answerChallenge(username, challenge);
      sent.push(...reply.sent);
      return reply.answers;
    } catch (error) {
      promptError = error;
      throw error;
    }
  };

  try {
    const method = 'keyboardInteractive';
    return { status: await connection.authenticate(username, { method, answerChallenge }), sent };
  } catch (error) {
    // The engine reports every rejection of answerChallenge as `cancelled`.
    throw promptError ?? error;
  }
}

function getRejectionCode(sent: AcceptedCredential[]): FailureCode {
  if (sent.every(({ type }) => type === 'password')) {
    return 'passwordRejected';
  }
  return sent.some(({ type }) => type === 'password')
    ? 'passwordOrAnswerRejected'
    : 'answerRejected';
}
