import { parseWindowsAccount } from '@/domain/windows-account';
import type { RdpConnection } from '@/services/rdp-client';
import type { AppContext } from '@/state/app-context';
import { CONNECTION_TIMEOUTS } from '../connection/connect-hop';
import { ConnectionError } from '../connection/connection-failure';
import type { SessionAttempt } from '../connection/session-driver';
import { SignInCredentials } from '../connection/sign-in-credentials';
import type { Desktop } from './desktop';
import { receiveRemoteClipboard, reportClipboardOverflow } from './desktop-clipboard';
import { verifyCertificate } from './verify-certificate';

/** Connects, checks the certificate and only then reads or asks for the credential. */
export async function connectDesktop(
  context: AppContext,
  desktop: Desktop,
  attempt: SessionAttempt,
): Promise<void> {
  const { host, jumpHosts, signal, shouldAskPassword } = attempt;
  const route = { host, jumpHosts };

  const jumpConnection = await attempt.leaseJumpConnection();
  assertNotAborted(signal);
  const connection = createConnection(context, desktop, attempt);
  signal.addEventListener('abort', () => {
    desktop.detachConnection();
    connection.close();
  });

  attempt.reportProgress('connecting');
  await connection.connect({ address: host.address, port: host.port, jumpConnection });

  attempt.reportProgress('verifying');
  await verifyCertificate(context, route, await connection.verify(), signal);

  attempt.reportProgress('authenticating');
  const credentials = new SignInCredentials(context, route, { signal, shouldAskPassword });
  const username = await credentials.getUsername();
  const password = await credentials.getPassword(username);
  const { framebufferId } = await connection.authenticate(
    { ...parseWindowsAccount(username, host.rdpDomain), password },
    desktop.screen.createInitialLayout(host.rdpNativeResolution),
  );

  if (!(await credentials.saveTypedSecrets())) {
    attempt.reportUnsavedSecret();
  }
  assertNotAborted(signal);
  desktop.attachConnection(connection, framebufferId);
}

function createConnection(
  context: AppContext,
  { state, screen }: Desktop,
  attempt: SessionAttempt,
): RdpConnection {
  const { store, services } = context;
  return services.rdp.createConnection({
    stepTimeoutMs: CONNECTION_TIMEOUTS.stepTimeoutMs,
    keepaliveTimeoutMs: CONNECTION_TIMEOUTS.keepaliveTimeoutMs,
    onDesktopSize: (size) => screen.setDesktopSize(size),
    onCursor: (cursor) => store.set(state.cursorAtom, cursor),
    onCursorPosition: (position) => store.set(state.pointerPositionAtom, position),
    onClipboardText: (text) => receiveRemoteClipboard(context, state, text),
    onClipboardOverflow: () => reportClipboardOverflow(context, state),
    onClosed: (code) => attempt.reportClosed({ type: 'connectionError', code }),
  });
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ConnectionError('cancelled');
  }
}
