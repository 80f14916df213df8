import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HostIcon } from '@/components/host-icon';
import { Text } from '@/components/ui/text';
import { getHostName, type Host } from '@/domain/host';
import { useServices } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';

type Hop = Pick<Host, 'id' | 'label' | 'address' | 'protocol' | 'iconRef'>;

const getHopName = (hop: Hop): string => getHostName(hop).trim() || 'New host';

/** `hops` is in connection order and ends with the target. */
export function RoutePreview({ hops }: { hops: Hop[] }): ReactElement {
  const { colors } = useTheme();
  const { deviceNoun } = useServices().appInfo;
  return (
    <View
      accessible
      role="img"
      aria-label={`This ${deviceNoun} to ${hops.map(getHopName).join(' to ')}`}
      className="min-h-12 flex-row flex-wrap items-center gap-x-2 gap-y-2.5 px-4 py-3.5"
    >
      <View className="flex-row items-center gap-1.5">
        <TabletSmartphone size={16} color={colors.muted} />
        <Text variant="footnote" tone="muted">
          This {deviceNoun}
        </Text>
      </View>
      {hops.map((hop) => (
        <View key={hop.id} className="max-w-full flex-row items-center gap-1.5">
          <ArrowRight size={14} color={colors.muted} />
          <HostIcon host={hop} size={20} />
          <Text variant="footnote" numberOfLines={1} className="shrink font-medium">
            {getHopName(hop)}
          </Text>
        </View>
      ))}
    </View>
  );
}
