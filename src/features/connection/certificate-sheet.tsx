import dayjs from 'dayjs';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text, type TextTone } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { getHostName } from '@/domain/host';
import type { RdpCertPin } from '@/domain/trust-records';
import type { RdpCertificate } from '@/services/rdp-client';
import type { CertificateRequest } from '@/sessions/connection/connection-prompts';
import { sanitizeServerText } from '@/sessions/connection/server-text';
import { TILE_COLORS } from '@/theme/tokens';
import { FingerprintRow } from './fingerprint-row';
import { ReplaceButtons } from './replace-buttons';
import { formatRoute } from './route-text';

interface CertificateSheetProps {
  request: CertificateRequest;
  onTrust: () => void;
  onCancel: () => void;
}

function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

/** Breaks lines between bytes, 11 on a phone and 16 otherwise, so that two fingerprints line up. */
function WrappedFingerprintRow(props: ComponentProps<typeof FingerprintRow>): ReactElement {
  const linePattern = useLayout().isCompact ? /(?:\w\w:){11}/g : /(?:\w\w:){16}/g;
  return <FingerprintRow {...props} fingerprint={props.fingerprint.replace(linePattern, '$&\n')} />;
}

export function CertificateSheet(props: CertificateSheetProps): ReactElement {
  const { verdict } = props.request;
  return verdict.status === 'changed' ? (
    <ChangedCertificateSheet {...props} stored={verdict.stored} />
  ) : (
    <FirstUseSheet {...props} hasOtherPin={verdict.hasOtherPinOnOtherChain} />
  );
}

function FirstUseSheet({
  request: { route, certificate },
  hasOtherPin,
  onTrust,
  onCancel,
}: CertificateSheetProps & { hasOtherPin: boolean }): ReactElement {
  return (
    <Sheet
      title={`Trust ${getHostName(route.host)}?`}
      subtitle={formatRoute(route)}
      leading={<IconTile icon={ShieldCheck} color={TILE_COLORS.blue} size={48} />}
      onClose={onCancel}
    >
      <Text tone="muted">
        Check that the fingerprint matches the one this server’s administrator gave you.
      </Text>
      {hasOtherPin && (
        <Notice
          tone="warning"
          message="You pinned a different certificate for this address on another route. That is expected only if this is a different machine."
        />
      )}
      <Card>
        <CertificateDetails certificate={certificate} />
        <WrappedFingerprintRow
          label="SHA-256 fingerprint"
          fingerprint={certificate.fingerprintSha256}
        />
      </Card>
      <ButtonRow>
        <Button title="Cancel" variant="secondary" onPress={onCancel} />
        <Button title="Trust" onPress={onTrust} />
      </ButtonRow>
    </Sheet>
  );
}

function ChangedCertificateSheet({
  request: { route, certificate },
  stored,
  onTrust,
  onCancel,
}: CertificateSheetProps & { stored: RdpCertPin }): ReactElement {
  return (
    <Sheet
      title="Server certificate changed"
      titleTone="destructive"
      subtitle={`${getHostName(route.host)} · ${formatRoute(route)}`}
      leading={<IconTile icon={ShieldAlert} color={TILE_COLORS.red} size={48} />}
      onClose={onCancel}
    >
      <Notice
        tone="destructive"
        message="Someone may be intercepting this connection, or Windows renewed its certificate, as it does twice a year. No password was sent."
      />
      <Card>
        <CertificateDetails certificate={certificate} />
        <WrappedFingerprintRow
          label="New · SHA-256"
          fingerprint={certificate.fingerprintSha256}
          tone="destructive"
        />
        <WrappedFingerprintRow
          label={`Pinned ${formatDate(stored.addedAt)} · SHA-256`}
          fingerprint={stored.fingerprintSha256}
        />
      </Card>
      <ReplaceButtons
        replaceTitle="Replace pinned certificate"
        onReplace={onTrust}
        onCancel={onCancel}
      />
    </Sheet>
  );
}

function CertificateDetails({ certificate }: { certificate: RdpCertificate }): ReactElement {
  const { subject, issuer, validFrom, validTo } = certificate;
  const dates = `${formatDate(validFrom)} to ${formatDate(validTo)}`;
  const { isShort } = useLayout();
  const isExpired = dayjs().isAfter(validTo);
  return (
    <View className="gap-1.5 px-4 py-3">
      <DetailLine label="Subject" value={sanitizeServerText(subject)} />
      {!isShort && (
        <DetailLine
          label="Issuer"
          value={issuer === subject ? 'Self-signed' : sanitizeServerText(issuer)}
        />
      )}
      <DetailLine
        label="Valid"
        value={isExpired ? `${dates} (expired)` : dates}
        tone={isExpired ? 'warning' : 'foreground'}
      />
    </View>
  );
}

function DetailLine(props: { label: string; value: string; tone?: TextTone }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Text variant="footnote" tone="muted" className="min-w-14">
        {props.label}
      </Text>
      <Text variant="footnote" tone={props.tone} numberOfLines={3} className="flex-1 font-medium">
        {props.value}
      </Text>
    </View>
  );
}
