import { cva } from 'class-variance-authority';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import { Text } from './text';

const getNoticeClasses = cva('flex-row gap-2.5 rounded-button border px-3.5 py-3', {
  variants: {
    tone: {
      primary: 'border-primary/30 bg-primary/10',
      success: 'border-success/30 bg-success/10',
      warning: 'border-warning/30 bg-warning/10',
      destructive: 'border-destructive/40 bg-destructive/10',
    },
  },
});

const ICONS = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  destructive: CircleAlert,
};

interface NoticeProps {
  tone?: keyof typeof ICONS;
  title?: string;
  message: string;
  /** Buttons under the message. */
  children?: ReactNode;
  className?: string;
}

export function Notice({
  tone = 'primary',
  title,
  message,
  children,
  className,
}: NoticeProps): ReactElement {
  const Icon = ICONS[tone];
  const color = useTheme().colors[tone];
  return (
    <View
      role={tone === 'destructive' ? 'alert' : 'status'}
      className={mergeClasses(getNoticeClasses({ tone }), className)}
    >
      <Icon size={18} color={color} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="footnote" className="font-semibold">
            {title}
          </Text>
        )}
        <Text variant="footnote">{message}</Text>
        {children ? <View className="mt-2 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
