import { checkHostKey, getTrustScope } from '@/domain/trust';
import type { SshHostKey } from '@/services/ssh-client';
import type { AppContext } from '@/state/app-context';
import { knownHostsAtom } from '@/state/collections';
import { hasUnreadableKnownHostsAtom, saveKnownHost } from '@/state/trust';
import { ConnectionError } from './connection-failure';
import { requestHostKeyTrust } from './connection-prompts';
import type { Route } from './route';

/** Resolves only when `hostKey` is the stored key of `route`, after asking the user if needed. */
export async function verifyHostKey(
  context: AppContext,
  route: Route,
  hostKey: SshHostKey,
  signal: AbortSignal,
): Promise<void> {
  const scope = getTrustScope(route.host, route.jumpHosts);
  const getVerdict = () => checkHostKey(context.store.get(knownHostsAtom), scope, hostKey);

  const verdict = getVerdict();
  if (verdict.status === 'trusted') {
    return;
  }
  // The unreadable record may be this host's, so a first-use prompt could hide a changed key.
  if (verdict.status === 'unknown' && context.store.get(hasUnreadableKnownHostsAtom)) {
    throw new ConnectionError('trustUnreadable');
  }
  if (!(await requestHostKeyTrust(context, { route, hostKey, verdict }, signal))) {
    throw new ConnectionError(verdict.status === 'changed' ? 'hostKeyChanged' : 'cancelled');
  }
  // Another connection stored a key while the prompt was open. "Trust" must not replace it.
  if (verdict.status === 'unknown' && getVerdict().status !== 'unknown') {
    return verifyHostKey(context, route, hostKey, signal);
  }
  try {
    await saveKnownHost(context, scope, hostKey);
  } catch {
    throw new ConnectionError('trustNotSaved');
  }
}
