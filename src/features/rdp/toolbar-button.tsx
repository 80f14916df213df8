import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import type { IconComponent } from '@/components/ui/icon';
import type { TextTone } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { useTheme } from '@/theme/theme-context';

/** In a narrower window, eight buttons of full width would push the last one out of view. */
const FULL_BUTTON_MIN_WINDOW_WIDTH = 375;

interface ToolbarButtonProps {
  /** The accessible name. */
  label: string;
  icon?: IconComponent;
  tone?: TextTone;
  /** Makes the button show whether the panel that it opens is open. */
  isExpanded?: boolean;
  onPress: () => void;
  /** Text after the icon. */
  children?: ReactNode;
}

export function ToolbarButton({
  label,
  icon: Icon,
  tone = 'foreground',
  isExpanded,
  onPress,
  children,
}: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useLayout();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-11 select-none flex-row items-center justify-center gap-2 rounded-full px-1 active:bg-foreground/10',
        width < FULL_BUTTON_MIN_WINDOW_WIDTH ? 'min-w-10' : 'min-w-11',
        Icon && children ? 'px-3.5' : null,
        isExpanded && 'bg-primary/15',
      )}
    >
      {Icon && <Icon size={19} color={colors[isExpanded ? 'primary' : tone]} />}
      {children}
    </Pressable>
  );
}

export function ToolbarDivider(): ReactElement {
  const { isCompact } = useLayout();
  return <View className={mergeClasses('h-5 w-px bg-border', !isCompact && 'mx-1')} />;
}
