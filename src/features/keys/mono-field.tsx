import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

interface MonoFieldProps {
  label: string;
  value: string;
  maxLineCount?: number;
  trailing?: ReactNode;
}

/** A labelled, read-only monospaced value that fills one row of a `Card`. */
export function MonoField({ label, value, maxLineCount, trailing }: MonoFieldProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <View className="flex-1 gap-1">
        <Text variant="footnote" tone="muted">
          {label}
        </Text>
        <Text
          selectable
          variant="mono"
          numberOfLines={maxLineCount}
          className="text-[12px] leading-[18px]"
        >
          {value}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
