import dayjs from 'dayjs';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getHostName } from '@/domain/host';
import { getAlgorithmLabel } from '@/domain/public-key';
import type { KnownHost } from '@/domain/trust-records';
import type { HostKeyRequest } from '@/sessions/connection/connection-prompts';
import { TILE_COLORS } from '@/theme/tokens';
import { FingerprintRow } from './fingerprint-row';
import { ReplaceButtons } from './replace-buttons';
import { formatRoute } from './route-text';

interface HostKeySheetProps {
  request: HostKeyRequest;
  onTrust: () => void;
  onCancel: () => void;
}

export function HostKeySheet(props: HostKeySheetProps): ReactElement {
  const { verdict } = props.request;
  return verdict.status === 'changed' ? (
    <ChangedKeySheet {...props} stored={verdict.stored} />
  ) : (
    <FirstUseSheet {...props} hasOtherKey={verdict.hasOtherKeyOnOtherChain} />
  );
}

function FirstUseSheet({
  request: { route, hostKey },
  hasOtherKey,
  onTrust,
  onCancel,
}: HostKeySheetProps & { hasOtherKey: boolean }): ReactElement {
  return (
    <Sheet
      title={`Trust ${getHostName(route.host)}?`}
      subtitle={formatRoute(route)}
      leading={<IconTile icon={FingerprintPattern} color={TILE_COLORS.blue} size={48} />}
      onClose={onCancel}
    >
      <Text tone="muted">
        This is your first connection to this server. Check that the fingerprint matches the one its
        administrator gave you.
      </Text>
      {hasOtherKey && (
        <Notice
          tone="warning"
          message="You trust a different key for this address on another route. That is expected only if this is a different machine."
        />
      )}
      <Card>
        <FingerprintRow
          label={`${getAlgorithmLabel(hostKey.keyType)} fingerprint`}
          fingerprint={hostKey.fingerprintSha256}
        />
      </Card>
      <ButtonRow>
        <Button title="Cancel" variant="secondary" onPress={onCancel} />
        <Button title="Trust" onPress={onTrust} />
      </ButtonRow>
    </Sheet>
  );
}

function ChangedKeySheet({
  request: { route, hostKey },
  stored,
  onTrust,
  onCancel,
}: HostKeySheetProps & { stored: KnownHost }): ReactElement {
  const storedDate = dayjs(stored.addedAt).format('D MMM YYYY');
  return (
    <Sheet
      title="Host key changed"
      titleTone="destructive"
      subtitle={`${getHostName(route.host)} · ${formatRoute(route)}`}
      leading={<IconTile icon={ShieldAlert} color={TILE_COLORS.red} size={48} />}
      onClose={onCancel}
    >
      <Notice
        tone="destructive"
        message="Someone may be intercepting this connection, or the server was reinstalled. No password or key was sent."
      />
      <Card>
        <FingerprintRow
          label={`New · ${getAlgorithmLabel(hostKey.keyType)}`}
          fingerprint={hostKey.fingerprintSha256}
          tone="destructive"
        />
        <FingerprintRow
          label={`Stored ${storedDate} · ${getAlgorithmLabel(stored.keyType)}`}
          fingerprint={stored.fingerprintSha256}
        />
      </Card>
      <ReplaceButtons replaceTitle="Replace stored key" onReplace={onTrust} onCancel={onCancel} />
    </Sheet>
  );
}
