import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from '@/components/ui/text';

interface FingerprintRowProps {
  label: string;
  fingerprint: string;
  tone?: TextTone;
}

/** The letter spacing fits the 50 characters of an SSH fingerprint on one line of a tablet's sheet. */
export function FingerprintRow({ label, fingerprint, tone }: FingerprintRowProps): ReactElement {
  return (
    <View className="shrink gap-1 px-4 py-3">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable variant="mono" tone={tone} className="tracking-[-0.3px]">
        {fingerprint}
      </Text>
    </View>
  );
}
