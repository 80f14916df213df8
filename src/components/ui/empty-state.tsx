import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import type { IconComponent } from './icon';
import { Logo } from './logo';
import { Text } from './text';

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
  return (
    <View className={mergeClasses('items-center justify-center px-5 py-6', className)}>
      {Icon ? (
        <View className="h-14 w-14 items-center justify-center rounded-card bg-primary/10">
          <Icon size={26} color={colors.primary} />
        </View>
      ) : (
        <Logo size={56} />
      )}
      <Text role="heading" variant="headline" className="mt-4 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-1.5 max-w-[340px] text-center text-[14px] leading-[20px]">
        {message}
      </Text>
      {children ? <View className="mt-5 w-full max-w-[340px] gap-2">{children}</View> : null}
    </View>
  );
}
