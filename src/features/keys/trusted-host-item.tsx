import dayjs from 'dayjs';
import Monitor from 'lucide-react-native/icons/monitor';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { TILE_COLORS } from '@/theme/tokens';
import type { TrustedHostEntry } from './trusted-host-entries';

const TILES = {
  ssh: { icon: SquareTerminal, color: TILE_COLORS.teal },
  rdp: { icon: Monitor, color: TILE_COLORS.blue },
};

interface TrustedHostItemProps {
  entry: TrustedHostEntry;
  onRemove: () => void;
}

export function TrustedHostItem({ entry, onRemove }: TrustedHostItemProps): ReactElement {
  return (
    <View className="mb-2.5 gap-2.5 rounded-card bg-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...TILES[entry.protocol]} />
        <View className="flex-1">
          {entry.hostNames !== '' && (
            <Text variant="label" numberOfLines={2}>
              {entry.hostNames}
            </Text>
          )}
          <Text variant={entry.hostNames === '' ? 'label' : 'footnote'}>{entry.hostPort}</Text>
          <Text variant="footnote" tone="muted">
            {entry.label} · {dayjs(entry.addedAt).format('D MMM YYYY')}
          </Text>
        </View>
        <Button
          title="Remove"
          variant="destructive"
          size="small"
          className="-mr-3.5"
          onPress={onRemove}
        />
      </View>
      {entry.jumpChain.length > 0 && (
        <Text variant="footnote" tone="muted">
          via {entry.jumpChain.join(' → ')}
        </Text>
      )}
      <Text selectable variant="mono" tone="muted" className="text-[12px] leading-[17px]">
        {entry.fingerprintSha256}
      </Text>
    </View>
  );
}
