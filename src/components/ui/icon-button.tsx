import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import type { IconComponent } from './icon';
import type { TextTone } from './text';

const getIconButtonClasses = cva('h-11 w-11 items-center justify-center rounded-full', {
  variants: {
    variant: {
      primary: 'bg-primary active:opacity-70',
      card: 'bg-card active:opacity-70',
      selected: 'bg-primary/15 active:opacity-70',
      warning: 'bg-warning/15 active:opacity-70',
      plain: 'active:bg-foreground/10',
    },
  },
});

const TONES = {
  primary: 'onPrimary',
  card: 'foreground',
  selected: 'primary',
  warning: 'warning',
  plain: 'muted',
} satisfies Record<string, TextTone>;

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconComponent;
  onPress: () => void;
  variant?: keyof typeof TONES;
  iconSize?: number;
  disabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  variant = 'plain',
  iconSize = 20,
  disabled = false,
  isBusy = false,
  className,
}: IconButtonProps): ReactElement {
  const color = useTheme().colors[TONES[variant]];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(
        getIconButtonClasses({ variant }),
        disabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        <Icon size={iconSize} color={color} />
      )}
    </Pressable>
  );
}
