import { findKnownHost, getTrustScope } from '@/domain/trust';
import type { SshAuthMethod, SshConnection } from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import { knownHostsAtom } from '@/state/collections';
import type { Route } from './route';
import type { HopProgress } from './session';
import { signIn } from './sign-in';
import { verifyHostKey } from './verify-host-key';

/** The engine enforces these, and runs no deadline while a prompt is open. */
export const CONNECTION_TIMEOUTS = {
  stepTimeoutMs: 15_000,
  // Long enough to approve a push notification on another device.
  challengeReplyTimeoutMs: 60_000,
  // Shorter than the idle timeout of mobile carriers' NAT.
  keepaliveIntervalMs: 15_000,
  keepaliveTimeoutMs: 30_000,
} as const;

interface ConnectHopOptions {
  jumpConnection: SshConnection | null;
  signal: AbortSignal;
  shouldAskPassword: boolean;
  requiredMethod?: SshAuthMethod;
  onProgress: (changes: Partial<HopProgress>) => void;
}

/** Connects, verifies and authenticates the last hop of `route`, in that order. */
export async function connectHop(
  context: AppContext,
  connection: SshConnection,
  route: Route,
  { jumpConnection, onProgress, ...signInOptions }: ConnectHopOptions,
): Promise<void> {
  const { address, port } = route.host;
  const scope = getTrustScope(route.host, route.jumpHosts);
  const preferredKeyType = findKnownHost(context.store.get(knownHostsAtom), scope)?.keyType ?? null;

  onProgress({ step: 'connecting' });
  await connection.connect({ address, port, jumpConnection, preferredKeyType });

  onProgress({ step: 'verifying' });
  await verifyHostKey(context, route, await connection.verify(), signInOptions.signal);

  onProgress({ step: 'authenticating' });
  const result = await signIn(context, connection, route, {
    ...signInOptions,
    onBanner: (banner) => onProgress({ banner }),
  });
  onProgress(result);
}
