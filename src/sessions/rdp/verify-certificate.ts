import { checkCertificate, getTrustScope } from '@/domain/trust';
import type { RdpCertificate } from '@/services/rdp-client';
import type { AppContext } from '@/state/app-context';
import { rdpCertPinsAtom } from '@/state/collections';
import { hasUnreadableRdpCertPinsAtom, saveRdpCertPin } from '@/state/trust';
import { ConnectionError } from '../connection/connection-failure';
import { requestCertificateTrust } from '../connection/connection-prompts';
import type { Route } from '../connection/route';

/** Resolves only when `certificate` is the one pinned for `route`, after asking the user if needed. */
export async function verifyCertificate(
  context: AppContext,
  route: Route,
  certificate: RdpCertificate,
  signal: AbortSignal,
): Promise<void> {
  const { fingerprintSha256 } = certificate;
  const scope = getTrustScope(route.host, route.jumpHosts);
  const getVerdict = () =>
    checkCertificate(context.store.get(rdpCertPinsAtom), scope, fingerprintSha256);

  const verdict = getVerdict();
  if (verdict.status === 'trusted') {
    return;
  }
  // The unreadable record may be this host's, so a first-use prompt could hide a change.
  if (verdict.status === 'unknown' && context.store.get(hasUnreadableRdpCertPinsAtom)) {
    throw new ConnectionError('pinUnreadable');
  }
  if (!(await requestCertificateTrust(context, { route, certificate, verdict }, signal))) {
    throw new ConnectionError(verdict.status === 'changed' ? 'certificateChanged' : 'cancelled');
  }
  // Another session stored a pin while the prompt was open. "Trust" must not replace it.
  if (verdict.status === 'unknown' && getVerdict().status !== 'unknown') {
    return verifyCertificate(context, route, certificate, signal);
  }
  try {
    await saveRdpCertPin(context, scope, fingerprintSha256);
  } catch {
    throw new ConnectionError('pinNotSaved');
  }
}
