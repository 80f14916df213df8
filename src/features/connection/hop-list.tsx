import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { HostIcon } from '@/components/host-icon';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { getHostName } from '@/domain/host';
import { useTheme } from '@/theme/theme-context';
import type { HopRow } from './hop-rows';

const TILE_SIZE = 40;
const STATE_ICON_SIZE = 22;

/** The route from the first jump host to the target, with the state of each hop. */
export function HopList({ rows }: { rows: HopRow[] }): ReactElement {
  return (
    <View role="list" aria-label="Route" aria-live="polite">
      {rows.map(({ host, state, status }, hopIndex) => (
        <View key={host.id} role="listitem" accessible>
          {hopIndex > 0 && (
            <View
              className={mergeClasses(
                'my-1 ml-[19px] h-[22px] w-0.5 rounded-full',
                rows[hopIndex - 1]?.state === 'done' ? 'bg-success' : 'bg-muted/25',
              )}
            />
          )}
          <View className="flex-row items-center gap-3">
            <View className={state === 'waiting' ? 'opacity-40' : 'opacity-100'}>
              <HostIcon host={host} size={TILE_SIZE} />
            </View>
            <View className="flex-1">
              <Text variant="label" numberOfLines={1}>
                {getHostName(host)}
              </Text>
              <Text
                variant="footnote"
                tone={state === 'failed' ? 'destructive' : 'muted'}
                numberOfLines={2}
              >
                {status}
              </Text>
            </View>
            <View aria-hidden className="w-6 items-center">
              <HopStateIcon state={state} />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

export function HopStateIcon({ state }: Pick<HopRow, 'state'>): ReactElement {
  const { colors } = useTheme();
  switch (state) {
    case 'waiting':
      return <CircleDashed size={STATE_ICON_SIZE} color={colors.muted} />;
    case 'active':
      return <ActivityIndicator size="small" color={colors.primary} />;
    case 'done':
      return <CircleCheck size={STATE_ICON_SIZE} color={colors.success} />;
    case 'failed':
      return <CircleX size={STATE_ICON_SIZE} color={colors.destructive} />;
  }
}
