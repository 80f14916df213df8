import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { getHostName, type Host } from '@/domain/host';

/** Names its source, so that a server cannot pass its text off as the app's. */
export function ServerBanner({ host, text }: { host: Host; text: string }): ReactElement {
  return (
    <View className="gap-1 rounded-card border border-muted/25 px-4 py-3">
      <Text variant="caption" tone="muted" numberOfLines={1}>
        Message from {getHostName(host)}
      </Text>
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} className="max-h-32">
        <Text selectable variant="mono" className="text-[12px] leading-[17px]">
          {text}
        </Text>
      </ScrollView>
    </View>
  );
}
