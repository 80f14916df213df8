import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme-context';
import { FLOATING_SHADOW } from '@/theme/tokens';

interface ClosedBannerProps {
  reason: string;
  onReconnect: () => void;
}

/** Floats at the bottom of a pane, whose content can still be scrolled and copied. */
export function ClosedBanner({ reason, onReconnect }: ClosedBannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {/* Shortens the content before it, whose last lines often say why the session ended. */}
      <View className="h-20" />
      <View className="absolute left-2.5 right-2.5 bottom-2.5 items-center">
        <View
          role="alert"
          className="w-full max-w-[520px] flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-card border border-border bg-card py-2 pl-3.5 pr-2"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <View className="shrink grow basis-40 flex-row items-center gap-3">
            <Unplug size={20} color={colors.warning} />
            <View className="flex-1">
              <Text variant="label">Connection closed</Text>
              <Text variant="footnote" tone="muted" numberOfLines={3}>
                {reason}
              </Text>
            </View>
          </View>
          <Button title="Reconnect" size="small" onPress={onReconnect} />
        </View>
      </View>
    </>
  );
}
