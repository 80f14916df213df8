import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import type { IconComponent } from './icon';
import { Logo } from './logo';
import { Text } from './text';
import { useLayout } from './use-layout';

interface EmptyStateProps {
  /** Defaults to the app's logo. */
  icon?: IconComponent;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
  className,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const iconSize = isShort ? 44 : 56;
  return (
    <View
      className={mergeClasses(
        'items-center justify-center px-5',
        isShort ? 'py-4' : 'py-6',
        className,
      )}
    >
      {Icon ? (
        <View
          className="items-center justify-center rounded-card bg-primary/10"
          style={{ width: iconSize, height: iconSize }}
        >
          <Icon size={isShort ? 22 : 26} color={colors.primary} />
        </View>
      ) : (
        <Logo size={iconSize} />
      )}
      <Text
        role="heading"
        variant="headline"
        className={mergeClasses('text-center', isShort ? 'mt-2.5' : 'mt-4')}
      >
        {title}
      </Text>
      <Text tone="muted" className="mt-1.5 max-w-[340px] text-center text-[14px] leading-[20px]">
        {message}
      </Text>
      {children ? (
        <View className={mergeClasses('w-full max-w-[340px] gap-2', isShort ? 'mt-3' : 'mt-5')}>
          {children}
        </View>
      ) : null}
    </View>
  );
}
