import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from '@/components/ui/text';

interface FingerprintRowProps {
  label: string;
  fingerprint: string;
  tone?: TextTone;
}

export function FingerprintRow({ label, fingerprint, tone }: FingerprintRowProps): ReactElement {
  return (
    <View className="gap-1 px-4 py-3">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable variant="mono" tone={tone}>
        {fingerprint}
      </Text>
    </View>
  );
}
