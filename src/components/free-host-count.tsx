import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { formatFreeHostCount } from '@/domain/products';
import { Text } from './ui/text';

interface FreeHostCountProps {
  hostCount: number;
  hostLimit: number;
  onPress: () => void;
}

/** A quiet line under the host list of a free user. */
export function FreeHostCount({ hostCount, hostLimit, onPress }: FreeHostCountProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-2 self-center px-3 active:opacity-70"
    >
      <Text variant="footnote" tone="muted" className="text-center">
        {formatFreeHostCount(hostCount, hostLimit)}
      </Text>
      <Text variant="footnote" tone="primary" className="font-medium">
        See Pro
      </Text>
    </Pressable>
  );
}
