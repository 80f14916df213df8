import type { Host } from '@/domain/host';
import { getTrustScope } from '@/domain/trust';
import { createDesktopSession, getDesktop } from '@/sessions/rdp/desktop-session';
import type { AppContext } from '@/state/app-context';
import { loadState } from '@/state/load-state';
import { saveRdpCertPin } from '@/state/trust';
import { getFakeCertificate } from '../../dev/rdp-server.fake';
import { storeHost, type HostSetup } from './store-host';
import { createTestContext } from './test-context';
import { waitForOutcome } from './wait-for-state';

/** Stores a Remote Desktop host with a saved password and no pin. */
export function storeDesktopHost(context: AppContext, fields: HostSetup = {}): Promise<Host> {
  return storeHost(context, {
    id: 'reception',
    protocol: 'rdp',
    address: '10.0.9.4',
    port: 3389,
    username: 'alex',
    password: 'secret',
    rdpNativeResolution: true,
    ...fields,
  });
}

/** Stores a host that connects to `FakeRdpClient` without any prompt. */
export async function storePinnedHost(
  context: AppContext,
  fields: HostSetup = {},
  jumpHosts: Host[] = [],
): Promise<Host> {
  const host = await storeDesktopHost(context, {
    jumpHostId: jumpHosts.at(-1)?.id ?? null,
    ...fields,
  });
  const { fingerprintSha256 } = getFakeCertificate(host.address, host.port);
  await saveRdpCertPin(context, getTrustScope(host, jumpHosts), fingerprintSha256);
  return host;
}

/** Opens a visible desktop of 2000 × 1600 pixels in an area of 1000 × 800 points. */
export async function openTestDesktop(fields: HostSetup = {}) {
  const context = createTestContext();
  await loadState(context, 'dark');
  const host = await storePinnedHost(context, fields);
  const sessionId = createDesktopSession(context, host.id);
  const desktop = getDesktop(context, sessionId);
  desktop?.screen.setDisplay({ width: 1000, height: 800, pixelRatio: 2 });
  desktop?.screen.setArea({ width: 1000, height: 800 });
  desktop?.setVisible(true);
  await waitForOutcome(context, sessionId);

  const [connection] = context.services.rdp.connections;
  if (!desktop || !connection) {
    throw new Error(`Session ${sessionId} has no desktop or no connection`);
  }
  return { context, sessionId, desktop, connection };
}
