import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Notice, NoticeButton } from '@/components/ui/notice';
import { getHostName } from '@/domain/host';
import type { SshKey } from '@/domain/ssh-key';
import { requestHostEditor } from '@/sessions/feature-prompts';
import type { InstallationResult, InstallationStep } from '@/sessions/keys/install-key';
import { useAppContext } from '@/state/app-context';
import { describeInstallation } from './installation-text';
import { MonoField } from './mono-field';
import { useKeyActions } from './use-key-actions';

const MAX_SERVER_LINE_COUNT = 4;

interface InstallationOutcomeProps {
  result: InstallationResult;
  step: InstallationStep;
  hostName: string;
  sshKey: SshKey;
}

export function InstallationOutcome({
  result,
  step,
  hostName,
  sshKey,
}: InstallationOutcomeProps): ReactElement {
  const context = useAppContext();
  const { copyPublicKey } = useKeyActions();
  const text = describeInstallation(result, step, hostName);

  if (result.status === 'commandFailed') {
    return (
      <>
        <Notice {...text}>
          <NoticeButton title="Copy public key" icon={Copy} onPress={() => copyPublicKey(sshKey)} />
        </Notice>
        {result.serverText !== '' && (
          <Card>
            <MonoField
              label="The server said"
              value={result.serverText}
              maxLineCount={MAX_SERVER_LINE_COUNT}
            />
          </Card>
        )}
      </>
    );
  }

  const failedHost = result.status === 'connectionFailed' && result.hosts[result.failure.hopIndex];
  return (
    <Notice {...text}>
      {failedHost && (
        <NoticeButton
          title={`Edit ${getHostName(failedHost)}`}
          onPress={() => void requestHostEditor(context, { mode: 'edit', hostId: failedHost.id })}
        />
      )}
    </Notice>
  );
}
