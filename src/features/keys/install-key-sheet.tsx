import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { HostIcon } from '@/components/host-icon';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useLayout } from '@/components/ui/use-layout';
import { getHostName, type Host } from '@/domain/host';
import { getHostSubtitle } from '@/domain/host-subtitle';
import { describeFailure } from '@/sessions/connection/failure-text';
import type { InstallationResult } from '@/sessions/keys/install-key';
import { hostsAtom, keysAtom } from '@/state/collections';
import { InstallationOutcome } from './installation-outcome';
import { InstallationSteps } from './installation-steps';
import { KeyPickerRow } from './key-picker-row';
import { useKeyInstallation } from './use-key-installation';

interface InstallKeySheetProps {
  initialHost: Host;
  initialKeyId: string | null;
  onClose: () => void;
}

/** Returns true if `result` is the rejection of the password that `host` still has saved. */
function hasRejectedPassword(result: InstallationResult | null | undefined, host: Host): boolean {
  if (result?.status !== 'connectionFailed') {
    return false;
  }
  const { fix, faultHopIndex } = describeFailure(result.failure, result.hosts);
  const faultHost = result.hosts[faultHopIndex];
  // After one prompted retry, the attempt's secretRef is null.
  const isSamePassword = faultHost?.secretRef === null || faultHost?.secretRef === host.secretRef;
  return fix === 'enterPassword' && faultHost?.id === host.id && isSamePassword;
}

export function InstallKeySheet({
  initialHost,
  initialKeyId,
  onClose,
}: InstallKeySheetProps): ReactElement {
  const { isShort } = useLayout();
  const hosts = useAtomValue(hostsAtom);
  // The record can change between attempts.
  const host = hosts.get(initialHost.id) ?? initialHost;
  const keys = useAtomValue(keysAtom);
  const { installation, startInstallation, cancelInstallation } = useKeyInstallation();
  const [keyId, setKeyId] = useState(initialKeyId);
  const key = keyId === null ? undefined : keys.get(keyId);
  const hostName = getHostName(host);
  const result = installation?.result;
  const isRunning = result === null;

  function handleInstall(): void {
    if (key) {
      // Without secretRef, the sign-in asks for the password instead of resending a rejected one.
      const signInHost = hasRejectedPassword(result, host) ? { ...host, secretRef: null } : host;
      void startInstallation(signInHost, key);
    }
  }

  const handleClose = isRunning ? cancelInstallation : onClose;
  const footer =
    result?.status === 'installed' ? (
      <Button title="Done" onPress={onClose} />
    ) : (
      <ButtonRow>
        <Button title={result ? 'Close' : 'Cancel'} variant="secondary" onPress={handleClose} />
        <Button
          title={result ? 'Try again' : 'Install'}
          disabled={!key}
          isBusy={isRunning}
          onPress={handleInstall}
        />
      </ButtonRow>
    );
  const columnClasses = isShort ? 'flex-1 gap-3' : 'gap-4';

  return (
    <Sheet
      title={`Install a key on ${hostName}`}
      subtitle={getHostSubtitle(host, hosts).text}
      leading={<HostIcon host={host} size={48} />}
      onClose={handleClose}
      footer={footer}
    >
      <View className={isShort ? 'flex-row items-start gap-3' : 'gap-4'}>
        <View className={columnClasses}>
          <Card>
            {installation ? (
              <Row title="Key" value={key?.name} />
            ) : (
              <KeyPickerRow keyId={keyId} onSelect={setKeyId} />
            )}
          </Card>
          <InstallationSteps installation={installation} />
        </View>
        {installation && result && key && (
          <View className={columnClasses}>
            <InstallationOutcome
              result={result}
              step={installation.step}
              hostName={hostName}
              sshKey={key}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}
