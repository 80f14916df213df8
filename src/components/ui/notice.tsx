import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '@/theme/color';
import { useTheme } from '@/theme/theme-context';
import { Button } from './button';
import { mergeClasses } from './class-names';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** A light theme's `warning` is brown, so that text is legible. Its tint would look grey. */
const LIGHT_WARNING_TINT = '#f5a300';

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
  /** Usually a `NoticeButton`. */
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
  const { colors, colorScheme } = useTheme();
  const color = colors[tone];
  const tint = tone === 'warning' && colorScheme === 'light' ? LIGHT_WARNING_TINT : color;
  useAnnouncement(tone === 'destructive' ? message : undefined);
  return (
    <View
      role={tone === 'destructive' ? 'alert' : 'status'}
      className={mergeClasses('flex-row gap-2.5 rounded-button border px-3.5 py-3', className)}
      style={{ backgroundColor: applyOpacity(tint, 0.1), borderColor: applyOpacity(tint, 0.35) }}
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

/** The outline keeps it distinct from the notice's tint in a dark theme. */
export function NoticeButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button variant="secondary" size="small" className="border border-muted/30" {...props} />;
}
