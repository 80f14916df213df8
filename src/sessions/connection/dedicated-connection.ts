import type { Host } from '@/domain/host';
import type { SshAuthMethod, SshConnection } from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import { leaseConnection } from './connection-pool';
import { resolveRoute } from './resolve-route';

interface DedicatedConnectionOptions {
  signal: AbortSignal;
  /** Forbids falling back to another method when this one is rejected. */
  requiredMethod?: SshAuthMethod;
}

/**
 * Signs in to `host` outside any session, runs `task` and disconnects. Jump hosts come from the
 * pool, but the last hop always signs in anew, so `host` may be a modified copy of its record.
 * A failed sign-in rejects with `ConnectionError`.
 */
export async function withDedicatedConnection<Result>(
  context: AppContext,
  host: Host,
  { signal, requiredMethod }: DedicatedConnectionOptions,
  task: (connection: SshConnection) => Promise<Result>,
): Promise<Result> {
  const route = resolveRoute(context, host);
  const lease = await leaseConnection(context, route, { signal, dedicated: { requiredMethod } });
  try {
    return await task(lease.connection);
  } finally {
    lease.release();
  }
}
