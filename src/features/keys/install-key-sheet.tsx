import { useAtomValue } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { HostIcon } from '@/components/host-icon';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { getHostName, type Host } from '@/domain/host';
import { getHostSubtitle } from '@/domain/host-subtitle';
import { hostsAtom, keysAtom } from '@/state/collections';
import { KeyRow } from '../hosts/editor/key-row';
import { InstallationSteps } from './installation-steps';
import { describeInstallation } from './installation-text';
import { MonoField } from './mono-field';
import { useKeyActions } from './use-key-actions';
import { useKeyInstallation } from './use-key-installation';

const MAX_SERVER_LINE_COUNT = 4;

interface InstallKeySheetProps {
  host: Host;
  initialKeyId: string | null;
  onClose: () => void;
}

export function InstallKeySheet({
  host,
  initialKeyId,
  onClose,
}: InstallKeySheetProps): ReactElement {
  const hosts = useAtomValue(hostsAtom);
  const keys = useAtomValue(keysAtom);
  const { copyPublicKey } = useKeyActions();
  const { installation, startInstallation, cancelInstallation } = useKeyInstallation();
  const [keyId, setKeyId] = useState(initialKeyId);
  const key = keyId === null ? undefined : keys.get(keyId);
  const hostName = getHostName(host);
  const result = installation?.result;
  const isRunning = result === null;

  function handleInstall(): void {
    if (key) {
      // An earlier attempt may have saved the host's password.
      void startInstallation(hosts.get(host.id) ?? host, key);
    }
  }

  return (
    <Sheet
      title={`Install a key on ${hostName}`}
      subtitle={getHostSubtitle(host, hosts).text}
      leading={<HostIcon host={host} size={48} />}
      onClose={isRunning ? cancelInstallation : onClose}
    >
      <Card>
        {installation ? (
          <Row title="Key" value={key?.name} />
        ) : (
          <KeyRow keyId={keyId} onSelect={setKeyId} />
        )}
      </Card>
      <InstallationSteps installation={installation} />
      {installation && result && (
        <Notice {...describeInstallation(result, installation.step, hostName)}>
          {result.status === 'commandFailed' && key && (
            <Button
              title="Copy public key"
              variant="secondary"
              size="small"
              icon={Copy}
              onPress={() => copyPublicKey(key)}
            />
          )}
        </Notice>
      )}
      {result?.status === 'commandFailed' && result.serverText !== '' && (
        <Card>
          <MonoField
            label="The server said"
            value={result.serverText}
            maxLineCount={MAX_SERVER_LINE_COUNT}
          />
        </Card>
      )}
      {result?.status === 'installed' ? (
        <Button title="Done" onPress={onClose} />
      ) : (
        <ButtonRow>
          <Button
            title={result ? 'Close' : 'Cancel'}
            variant="secondary"
            onPress={isRunning ? cancelInstallation : onClose}
          />
          <Button
            title={result ? 'Try again' : 'Install'}
            disabled={!key}
            isBusy={isRunning}
            onPress={handleInstall}
          />
        </ButtonRow>
      )}
    </Sheet>
  );
}
