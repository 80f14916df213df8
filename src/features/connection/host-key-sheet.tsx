import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { getAlgorithmLabel } from '@/domain/public-key';
import type { HostKeyRequest } from '@/sessions/connection/connection-prompts';
import { formatDate } from './date-text';
import { FingerprintRow } from './fingerprint-row';
import { ChangedIdentitySheet, FirstUseSheet, type TrustCallbacks } from './trust-sheets';

export function HostKeySheet({
  request: { route, hostKey, verdict },
  ...callbacks
}: TrustCallbacks & { request: HostKeyRequest }): ReactElement {
  const algorithm = getAlgorithmLabel(hostKey.keyType);

  if (verdict.status === 'changed') {
    const { addedAt, keyType, fingerprintSha256 } = verdict.stored;
    return (
      <ChangedIdentitySheet
        {...callbacks}
        route={route}
        title="Host key changed"
        warning="Someone may be intercepting this connection, or the server was reinstalled. No password or key was sent."
        replaceTitle="Replace stored key"
      >
        <FingerprintRow
          label={`New · ${algorithm}`}
          fingerprint={hostKey.fingerprintSha256}
          tone="destructive"
        />
        <FingerprintRow
          label={`Stored ${formatDate(addedAt)} · ${getAlgorithmLabel(keyType)}`}
          fingerprint={fingerprintSha256}
        />
      </ChangedIdentitySheet>
    );
  }
  return (
    <FirstUseSheet
      {...callbacks}
      route={route}
      icon={FingerprintPattern}
      conflictWarning={
        verdict.hasOtherKeyOnOtherChain
          ? 'You trust a different key for this address on another route.'
          : null
      }
    >
      <FingerprintRow label={`${algorithm} fingerprint`} fingerprint={hostKey.fingerprintSha256} />
    </FirstUseSheet>
  );
}
