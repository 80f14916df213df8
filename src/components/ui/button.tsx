import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import type { IconComponent } from './icon';
import { Text, type TextTone } from './text';

const getButtonClasses = cva(
  'flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-card',
        tinted: 'bg-primary/10',
        destructive: 'bg-card',
        plain: '',
      },
      size: { regular: 'min-h-[50px] px-4', small: 'min-h-11 px-3.5' },
    },
  },
);

const TONES = {
  primary: 'onPrimary',
  secondary: 'foreground',
  tinted: 'primary',
  destructive: 'destructive',
  plain: 'primary',
} satisfies Record<string, TextTone>;

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** `secondary` and `destructive` are card-coloured; on a card, use `tinted` or `plain`. */
  variant?: keyof typeof TONES;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  disabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactElement {
  const tone = TONES[variant];
  const color = useTheme().colors[tone];

  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(
        getButtonClasses({ variant, size }),
        disabled && 'opacity-40',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {!isBusy && Icon && <Icon size={18} color={color} />}
      <Text
        tone={tone}
        className={mergeClasses('shrink text-center font-semibold', {
          'text-[14px] leading-[20px]': size === 'small',
        })}
      >
        {title}
      </Text>
    </Pressable>
  );
}
