import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getHostName } from '@/domain/host';
import type { ConnectionFailure } from '@/sessions/connection/connection-failure';
import { type FailureFix } from '@/sessions/connection/failure-row';
import { describeFailure } from '@/sessions/connection/failure-text';
import type { Session } from '@/sessions/connection/session';
import { connectSession } from '@/sessions/connection/session-lifecycle';
import { requestHostEditor } from '@/sessions/feature-prompts';
import { openHost } from '@/sessions/workspace/tabs';
import { useAppContext } from '@/state/app-context';
import { ClosedBanner } from './closed-banner';
import { ConnectionOutcome, type OutcomeAction } from './connection-outcome';

interface ConnectionFailedProps {
  session: Session;
  failure: ConnectionFailure;
  onClose: () => void;
  onDismiss?: (failure: ConnectionFailure) => void;
}

export function ConnectionFailed({
  session,
  failure,
  onClose,
  onDismiss,
}: ConnectionFailedProps): ReactElement {
  const context = useAppContext();
  const [dismissedFailure, setDismissedFailure] = useState<ConnectionFailure | null>(null);
  const hosts = session.hops.map(({ host }) => host);
  const { title, message, fix } = describeFailure(failure, hosts);
  const host = hosts[failure.hopIndex];
  const hostId = host?.id ?? session.hostId;
  const reconnect = (): void => connectSession(context, session.id);

  if (dismissedFailure === failure) {
    return <ClosedBanner reason={`${title}.`} onReconnect={reconnect} />;
  }

  const editHost = async (): Promise<void> => {
    if (await requestHostEditor(context, { mode: 'edit', hostId })) {
      reconnect();
    }
  };
  const retry = { title: 'Try again', onPress: reconnect };
  const edit = {
    title: host && hostId !== session.hostId ? `Edit ${getHostName(host)}` : 'Edit host',
    onPress: () => void editHost(),
  };
  const enterPassword = {
    title: 'Enter password',
    onPress: () => connectSession(context, session.id, { askPasswordHostId: hostId }),
  };
  const actionsByFix: Record<FailureFix, OutcomeAction[]> = {
    retry: [edit, retry],
    edit: [retry, edit],
    enterPassword: [edit, enterPassword],
    reviewKey: [edit, { title: 'Review key', onPress: reconnect }],
    reviewCertificate: [edit, { title: 'Review certificate', onPress: reconnect }],
    reviewTrust: [retry, { title: 'Open Keys', onPress: () => router.navigate('/keys') }],
    openTerminal: [retry, { title: 'Open terminal', onPress: () => openHost(context, hostId) }],
    none: [],
  };
  const showLastScreen = (): void => {
    setDismissedFailure(failure);
    onDismiss?.(failure);
  };
  const dismissAction = session.hasOpened
    ? { title: 'Show last screen', onPress: showLastScreen }
    : { title: 'Close', onPress: onClose };

  return (
    <ConnectionOutcome
      session={session}
      title={title}
      message={message}
      actions={actionsByFix[fix]}
      dismissAction={dismissAction}
    />
  );
}
