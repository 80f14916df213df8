import type { Host } from '@/domain/host';
import { getTrustScope } from '@/domain/trust';
import {
  connectionPrompts,
  type CertificateRequest,
} from '@/sessions/connection/connection-prompts';
import { isSessionConnecting, type Session } from '@/sessions/connection/session';
import { createSessionAtom } from '@/sessions/connection/session-atoms';
import { createDesktopSession, getDesktop } from '@/sessions/rdp/desktop-session';
import type { AppContext } from '@/state/app-context';
import { loadState } from '@/state/load-state';
import { saveRdpCertPin } from '@/state/trust';
import { getFakeCertificate } from '../../dev/rdp-server.fake';
import { storeHost, waitForAtom, type HostSetup } from './shell-sessions';
import { createTestContext } from './test-context';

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

/** Resolves when the session is open, closed or failed. */
export function waitForOutcome(context: AppContext, sessionId: string): Promise<Session> {
  const sessionAtom = createSessionAtom(sessionId);
  return waitForAtom(context, sessionAtom, (session) => !isSessionConnecting(session));
}

export async function waitForCertificatePrompt(context: AppContext) {
  const { request, respond } = await waitForAtom(
    context,
    connectionPrompts.currentAtom,
    (prompt) => prompt.request.type === 'certificate',
  );
  return {
    ...(request as CertificateRequest),
    trust: () => respond('trust'),
    cancel: () => respond(null),
  };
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
