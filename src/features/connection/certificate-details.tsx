import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import type { RdpCertificate } from '@/services/rdp-client';
import { sanitizeServerText } from '@/sessions/connection/server-text';
import { formatDate } from './date-text';

/** The subject, issuer and validity dates. They share a row in a short window. */
export function CertificateDetails({ certificate }: { certificate: RdpCertificate }): ReactElement {
  const { subject, issuer, validFrom, validTo } = certificate;
  const { isShort } = useLayout();
  const dates = `${formatDate(validFrom)} to ${formatDate(validTo)}`;
  const isExpired = dayjs().isAfter(validTo);
  return (
    <View className={isShort ? 'flex-row flex-wrap gap-x-5 px-4 py-3' : 'gap-1.5 px-4 py-3'}>
      <Detail label="Subject" value={sanitizeServerText(subject)} />
      <Detail
        label="Issuer"
        value={issuer === subject ? 'Self-signed' : sanitizeServerText(issuer)}
      />
      <Detail
        label="Valid"
        value={isExpired ? `${dates} (expired)` : dates}
        tone={isExpired ? 'warning' : 'foreground'}
      />
    </View>
  );
}

function Detail(props: { label: string; value: string; tone?: TextTone }): ReactElement {
  const { isShort } = useLayout();
  return (
    <View className="max-w-full flex-row gap-2">
      <Text variant="footnote" tone="muted" className={isShort ? 'min-w-0' : 'min-w-14'}>
        {props.label}
      </Text>
      <Text variant="footnote" tone={props.tone} numberOfLines={3} className="shrink font-medium">
        {props.value}
      </Text>
    </View>
  );
}
