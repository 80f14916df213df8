import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { getHostName } from '@/domain/host';
import type { ConnectionFailure } from '@/sessions/connection/connection-failure';
import { describeFailure, type FailureFix } from '@/sessions/connection/failure-text';
import type { Session } from '@/sessions/connection/session';
import { connectSession } from '@/sessions/connection/session-lifecycle';
import { requestHostEditor } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { ClosedBanner } from './closed-banner';
import { ConnectionOutcome } from './connection-outcome';

interface ConnectionFailedProps {
  session: Session;
  failure: ConnectionFailure;
  onClose: () => void;
}

interface Action {
  title: string;
  onPress: () => void;
}

export function ConnectionFailed({
  session,
  failure,
  onClose,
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
  // The last action is the primary one.
  const actionsByFix: Record<FailureFix, Action[]> = {
    retry: [edit, retry],
    edit: [retry, edit],
    enterPassword: [edit, enterPassword],
    reviewKey: [edit, { title: 'Review key', onPress: reconnect }],
    reviewCertificate: [edit, { title: 'Review certificate', onPress: reconnect }],
    reviewTrust: [retry, { title: 'Open Keys', onPress: () => router.navigate('/keys') }],
    none: [],
  };
  const actions = actionsByFix[fix];

  return (
    <ConnectionOutcome session={session} title={title} message={message}>
      <ButtonRow>
        {actions.map((action, index) => (
          <Button
            key={action.title}
            variant={index === actions.length - 1 ? 'primary' : 'secondary'}
            className="grow px-3"
            {...action}
          />
        ))}
      </ButtonRow>
      {session.hasOpened ? (
        <Button
          title="Show last screen"
          variant="plain"
          size="small"
          onPress={() => setDismissedFailure(failure)}
        />
      ) : (
        <Button title="Close" variant="plain" size="small" onPress={onClose} />
      )}
    </ConnectionOutcome>
  );
}
