import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { useViewSize } from '@/components/ui/use-view-size';
import { useTheme } from '@/theme/theme-context';
import { FLOATING_SHADOW } from '@/theme/tokens';

/** A narrower pane drops the icon and puts the button below the text. */
const SINGLE_ROW_MIN_WIDTH = 320;

interface ClosedBannerProps {
  reason: string;
  onReconnect: () => void;
}

/** Floats at the bottom of a pane, whose content can still be scrolled and copied. */
export function ClosedBanner({ reason, onReconnect }: ClosedBannerProps): ReactElement {
  const { colors } = useTheme();
  const [size, handleLayout] = useViewSize();
  const isSingleRow = size === null || size.width >= SINGLE_ROW_MIN_WIDTH;

  return (
    <>
      {/* Shortens the content before it, whose last lines often say why the session ended. */}
      <View style={{ height: size?.height }} />
      <View className="absolute inset-x-0 bottom-0 items-center p-2" onLayout={handleLayout}>
        <View
          role="alert"
          className={mergeClasses(
            'w-full max-w-[520px] rounded-card border border-border bg-card p-2',
            isSingleRow ? 'flex-row items-center gap-3 pl-3.5' : 'gap-2',
          )}
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          {isSingleRow && <Unplug size={20} color={colors.warning} />}
          <View className={isSingleRow ? 'flex-1' : 'px-1'}>
            <Text variant="label">Connection closed</Text>
            <Text variant="footnote" tone="muted" numberOfLines={3}>
              {reason}
            </Text>
          </View>
          <Button title="Reconnect" size="small" onPress={onReconnect} />
        </View>
      </View>
    </>
  );
}
