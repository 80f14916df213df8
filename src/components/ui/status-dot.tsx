import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme-context';

interface StatusDotProps {
  tone: 'success' | 'warning' | 'destructive' | 'muted';
  /** The status in words, for screen readers. */
  label: string;
}

export function StatusDot({ tone, label }: StatusDotProps): ReactElement {
  const backgroundColor = useTheme().colors[tone];
  return (
    <View
      role="img"
      aria-label={label}
      className="h-2 w-2 rounded-full"
      style={{ backgroundColor }}
    />
  );
}
