import {
  AUTHORIZE_COMMAND,
  parseAuthorizeOutput,
  type AuthorizeOutcome,
} from '@/domain/authorized-keys';
import type { Host } from '@/domain/host';
import { resolveJumpChain } from '@/domain/jump-chain';
import { formatAuthorizedKey } from '@/domain/public-key';
import type { SshKey } from '@/domain/ssh-key';
import type { CommandResult, SshConnection } from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { setHostKey } from '@/state/hosts';
import { toConnectionFailure, type ConnectionFailure } from '../connection/connection-failure';
import { withDedicatedConnection } from '../connection/dedicated-connection';
import { sanitizeServerText } from '../connection/server-text';

export const COMMAND_TIMEOUT_MS = 20_000;

export const INSTALLATION_STEPS = ['signIn', 'authorize', 'verify', 'switch'] as const;
export type InstallationStep = (typeof INSTALLATION_STEPS)[number];

type InstallationFailure =
  | { status: 'cancelled' | 'commandTimeout' | 'keyNotAccepted' | 'saveFailed' }
  | { status: 'commandFailed'; serverText: string }
  /** `hosts` holds the jump hosts in connection order, then the target. */
  | { status: 'connectionFailed'; failure: ConnectionFailure; hosts: Host[] };

export type InstallationResult =
  { status: 'installed'; outcome: AuthorizeOutcome } | InstallationFailure;

interface InstallationOptions {
  signal: AbortSignal;
  /** Called as each step starts. A failure belongs to the last reported step. */
  onStep: (step: InstallationStep) => void;
}

/**
 * Adds `key` to the host's authorized_keys, signs in with it, and only then switches the host's
 * record to it. It never rejects, and running it again adds no second line.
 */
export async function installKey(
  context: AppContext,
  host: Host,
  key: SshKey,
  { signal, onStep }: InstallationOptions,
): Promise<InstallationResult> {
  let commandResult: CommandResult | null;
  try {
    onStep('signIn');
    commandResult = await withDedicatedConnection(context, host, { signal }, (connection) => {
      onStep('authorize');
      return runAuthorizeCommand(connection, key);
    });
  } catch (error) {
    return toInstallationFailure(context, host, error);
  }
  if (!commandResult) {
    return { status: 'commandTimeout' };
  }
  const outcome = parseAuthorizeOutput(commandResult.stdout);
  if (!outcome) {
    const serverText = sanitizeServerText(commandResult.stderr || commandResult.stdout);
    return { status: 'commandFailed', serverText };
  }

  onStep('verify');
  const failure = await verifyKey(context, host, key, signal);
  if (failure) {
    return failure;
  }

  try {
    onStep('switch');
    await setHostKey(context, host.id, key.id);
    return { status: 'installed', outcome };
  } catch {
    return { status: 'saveFailed' };
  }
}

/** Resolves with null after COMMAND_TIMEOUT_MS. */
async function runAuthorizeCommand(
  connection: SshConnection,
  key: SshKey,
): Promise<CommandResult | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), COMMAND_TIMEOUT_MS);
  });
  try {
    const input = `${formatAuthorizedKey(key)}\n`;
    return await Promise.race([connection.runCommand(AUTHORIZE_COMMAND, input), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves with null when `key` signs in to `host`. */
async function verifyKey(
  context: AppContext,
  host: Host,
  key: SshKey,
  signal: AbortSignal,
): Promise<InstallationFailure | null> {
  // The first sign-in may have saved a password, which a server can require as a second factor.
  const storedHost = context.store.get(hostsAtom).get(host.id) ?? host;
  const keyHost: Host = { ...storedHost, authMethod: 'key', keyId: key.id };
  try {
    const options = { signal, requiredMethod: 'key' } as const;
    return await withDedicatedConnection(context, keyHost, options, () => Promise.resolve(null));
  } catch (error) {
    const result = toInstallationFailure(context, host, error);
    const isKeyRejected =
      result.status === 'connectionFailed' &&
      result.failure.hopIndex === result.hosts.length - 1 &&
      (result.failure.code === 'keyRejected' || result.failure.code === 'noAuthMethod');
    return isKeyRejected ? { status: 'keyNotAccepted' } : result;
  }
}

function toInstallationFailure(
  { store }: AppContext,
  host: Host,
  error: unknown,
): InstallationFailure {
  const chain = resolveJumpChain(host, store.get(hostsAtom));
  const jumpHosts = chain.status === 'resolved' ? chain.jumpHosts : [];
  const failure = toConnectionFailure(error, jumpHosts.length);
  return failure.code === 'cancelled'
    ? { status: 'cancelled' }
    : { status: 'connectionFailed', failure, hosts: [...jumpHosts, host] };
}
