import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import type { Theme } from '@/theme/theme';

interface ThemeCardProps {
  theme: Theme;
  isChecked: boolean;
  onPress: () => void;
}

/** A sample of `theme` in its own colours. */
export function ThemeCard({ theme, isChecked, onPress }: ThemeCardProps): ReactElement {
  const { background, card, foreground, primary, success, destructive } = theme.colors;
  const renderWord = (word: string, color: string): ReactElement => (
    <Text variant="mono" className="text-[12px] leading-[16px]" style={{ color }}>
      {word}
    </Text>
  );

  return (
    <Pressable
      role="radio"
      aria-label={theme.name}
      aria-checked={isChecked}
      onPress={onPress}
      className={mergeClasses(
        'grow gap-2 rounded-button active:opacity-70',
        isChecked ? 'border-2 border-primary p-[11px]' : 'border border-border p-3',
      )}
      style={{ backgroundColor: theme.colorScheme === 'dark' ? background : card }}
    >
      <Text aria-hidden numberOfLines={1} className="leading-[16px]">
        {renderWord('~ ', success)}
        {renderWord('git ', primary)}
        {renderWord('push ', foreground)}
        {renderWord('-u', destructive)}
      </Text>
      <View className="h-4 flex-row items-center gap-1">
        {[primary, success, destructive, foreground].map((backgroundColor) => (
          <View
            key={backgroundColor}
            className="h-[5px] w-5 rounded-full"
            style={{ backgroundColor }}
          />
        ))}
        {isChecked && (
          <View className="ml-auto">
            <CircleCheck size={16} color={primary} />
          </View>
        )}
      </View>
      <Text variant="caption" className="font-medium" style={{ color: foreground }}>
        {theme.name}
      </Text>
    </Pressable>
  );
}
