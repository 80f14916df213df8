import { useEffect, type ReactElement } from 'react';
import { useToast } from '@/components/ui/toast';
import { getHostName } from '@/domain/host';
import { describeCloseReason } from '@/sessions/connection/close-text';
import type { ConnectionFailure } from '@/sessions/connection/connection-failure';
import type { Session } from '@/sessions/connection/session';
import { cancelSession, connectSession } from '@/sessions/connection/session-lifecycle';
import { useAppContext } from '@/state/app-context';
import { ClosedBanner } from './closed-banner';
import { ConnectionFailed } from './connection-failed';
import { ConnectionOutcome } from './connection-outcome';
import { ConnectionProgress } from './connection-progress';
import { useSession } from './use-session';

interface ConnectionOverlayProps {
  sessionId: string;
  /** Removes the pane. */
  onClose: () => void;
  /** Called when "Show last screen" reduces `failure` to a banner, which uncovers the pane. */
  onDismissFailure?: (failure: ConnectionFailure) => void;
}

/** Shows the state of a session that is not open. It must be the last child of a pane's column. */
export function ConnectionOverlay({
  sessionId,
  onClose,
  onDismissFailure,
}: ConnectionOverlayProps): ReactElement | null {
  const context = useAppContext();
  const session = useSession(sessionId);
  useUnsavedSecretToast(session);

  if (!session || session.state === 'open') {
    return null;
  }
  if (session.failure) {
    return (
      <ConnectionFailed
        session={session}
        failure={session.failure}
        onClose={onClose}
        onDismiss={onDismissFailure}
      />
    );
  }
  if (!session.closeReason) {
    const cancel = (): void => {
      cancelSession(context, sessionId);
      if (!session.hasOpened) {
        onClose();
      }
    };
    return <ConnectionProgress session={session} onCancel={cancel} />;
  }

  const hosts = session.hops.map(({ host }) => host);
  const reason = describeCloseReason(session.closeReason, hosts);
  const reconnect = (): void => connectSession(context, sessionId);
  if (session.hasOpened) {
    return <ClosedBanner reason={reason} onReconnect={reconnect} />;
  }
  return (
    <ConnectionOutcome
      session={session}
      title="Not connected"
      message={reason}
      actions={[
        { title: 'Close', onPress: onClose },
        { title: 'Try again', onPress: reconnect },
      ]}
    />
  );
}

function useUnsavedSecretToast(session: Session | null): void {
  const toast = useToast();
  const host = session?.hops.find((hop) => hop.hasUnsavedSecret)?.host;
  const hostName = host && getHostName(host);
  useEffect(() => {
    if (hostName !== undefined) {
      toast.showError(`What you typed for ${hostName} couldn’t be saved. You’ll be asked again.`);
    }
  }, [hostName, toast]);
}
