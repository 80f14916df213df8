import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/card';
import { useLayout } from '@/components/ui/use-layout';
import type { CertificateRequest } from '@/sessions/connection/connection-prompts';
import { CertificateDetails } from './certificate-details';
import { formatDate } from './date-text';
import { FingerprintRow } from './fingerprint-row';
import { ChangedIdentitySheet, FirstUseSheet, type TrustCallbacks } from './trust-sheets';

/** Breaks lines between bytes, so that two fingerprints line up. */
function wrapFingerprint(fingerprint: string, isNarrow: boolean): string {
  return fingerprint.replace(isNarrow ? /(?:\w\w:){11}/g : /(?:\w\w:){16}/g, '$&\n');
}

export function CertificateSheet({
  request: { route, certificate, verdict },
  ...callbacks
}: TrustCallbacks & { request: CertificateRequest }): ReactElement {
  const { isCompact, isShort } = useLayout();

  if (verdict.status === 'changed') {
    const isSideBySide = isShort && !isCompact;
    const isNarrow = isCompact || isSideBySide;
    return (
      <ChangedIdentitySheet
        {...callbacks}
        route={route}
        title="Server certificate changed"
        warning="Someone may be intercepting this connection, or Windows renewed its certificate, as it does twice a year. No password was sent."
        replaceTitle="Replace pinned certificate"
      >
        <CertificateDetails certificate={certificate} />
        <View className={isSideBySide ? 'flex-row gap-4' : 'flex-col'}>
          <FingerprintRow
            label="New · SHA-256"
            fingerprint={wrapFingerprint(certificate.fingerprintSha256, isNarrow)}
            tone="destructive"
          />
          {!isSideBySide && <Divider />}
          <FingerprintRow
            label={`Pinned ${formatDate(verdict.stored.addedAt)} · SHA-256`}
            fingerprint={wrapFingerprint(verdict.stored.fingerprintSha256, isNarrow)}
          />
        </View>
      </ChangedIdentitySheet>
    );
  }
  return (
    <FirstUseSheet
      {...callbacks}
      route={route}
      icon={ShieldCheck}
      conflictWarning={
        verdict.hasOtherPinOnOtherChain
          ? 'You pinned a different certificate for this address on another route.'
          : null
      }
    >
      <CertificateDetails certificate={certificate} />
      <FingerprintRow
        label="SHA-256 fingerprint"
        fingerprint={wrapFingerprint(certificate.fingerprintSha256, isCompact)}
      />
    </FirstUseSheet>
  );
}
