import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import { CONTEXT_MENU_PRESS_PROPS } from './context-menu-press';
import { Highlight } from './highlight';
import { Text, type TextTone } from './text';

interface RowProps {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: TextTone;
  onPress?: () => void;
  hasChevron?: boolean;
  /** True inside a context menu, whose long press must not also call `onPress`. */
  hasContextMenu?: boolean;
  /** Makes the row a radio button, with a tick when true. */
  isChecked?: boolean;
  /** Tints the row, as the current item of a list beside its detail. */
  isSelected?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Row({
  title,
  subtitle,
  value,
  leading,
  trailing,
  tone,
  onPress,
  hasChevron = false,
  hasContextMenu = false,
  isChecked,
  isSelected = false,
  disabled = false,
  className,
}: RowProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const rowClasses = mergeClasses(
    'min-h-12 flex-row items-center gap-3 px-4 py-2.5',
    subtitle !== undefined && 'min-h-[60px]',
    // On a white card, the weaker tint would match the screen's background.
    isSelected && (colorScheme === 'light' ? 'bg-primary/15' : 'bg-primary/10'),
    disabled && 'opacity-40',
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text tone="muted" numberOfLines={1} className="max-w-[60%] text-right">
          {value}
        </Text>
      )}
      {trailing}
      {isChecked && <Check size={20} color={colors.primary} />}
      {hasChevron && <ChevronRight size={18} color={colors.muted} />}
      <Highlight title={title} />
    </>
  );

  if (!onPress) {
    return <View className={rowClasses}>{content}</View>;
  }
  return (
    <Pressable
      {...(hasContextMenu && CONTEXT_MENU_PRESS_PROPS)}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(rowClasses, 'active:bg-foreground/10')}
    >
      {content}
    </Pressable>
  );
}
