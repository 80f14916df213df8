import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme-context';
import { FLOATING_SHADOW } from '@/theme/tokens';

/** Makes the whole preview one button. */
export function PreviewCover({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="absolute inset-0 items-center justify-end pb-3 active:opacity-70"
    >
      <View
        className="min-h-11 flex-row items-center gap-2 rounded-full bg-primary px-5"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Maximize2 size={16} color={colors.onPrimary} />
        <Text tone="onPrimary" className="font-semibold">
          Full screen
        </Text>
      </View>
    </Pressable>
  );
}
