import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import type { IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme-context';

/** The bar has a fixed height, so its labels grow less than other text. */
const MAX_LABEL_SCALE = 1.2;

interface TabButtonProps {
  title: string;
  icon: IconComponent;
  isSelected: boolean;
  onPress: () => void;
  className: string;
}

export function TabButton({
  title,
  icon: Icon,
  isSelected,
  onPress,
  className,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const tone = isSelected ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'items-center justify-center gap-0.5 active:opacity-70',
        isSelected ? 'bg-primary/10' : 'bg-transparent',
        className,
      )}
    >
      <Icon size={22} color={colors[tone]} />
      <Text
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="font-medium text-[11px] leading-[14px]"
      >
        {title}
      </Text>
    </Pressable>
  );
}
