import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

const getBadgeClasses = cva('rounded-lg px-2 py-0.5', {
  variants: {
    tone: {
      primary: 'bg-primary/10',
      success: 'bg-success/10',
      warning: 'bg-warning/10',
      destructive: 'bg-destructive/10',
      muted: 'bg-muted/10',
    },
  },
});

interface BadgeProps {
  title: string;
  tone?: 'primary' | 'success' | 'warning' | 'destructive' | 'muted';
}

export function Badge({ title, tone = 'primary' }: BadgeProps): ReactElement {
  return (
    <View className={getBadgeClasses({ tone })}>
      <Text tone={tone} numberOfLines={1} className="font-semibold text-[11px] leading-[16px]">
        {title}
      </Text>
    </View>
  );
}
