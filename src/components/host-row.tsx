import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { getHostName, type Host } from '@/domain/host';
import type { HostSubtitle } from '@/domain/host-subtitle';
import { useTheme } from '@/theme/theme-context';
import { HostIcon } from './host-icon';
import { mergeClasses } from './ui/class-names';
import { Text } from './ui/text';

interface HostRowProps extends Omit<PressableProps, 'children'> {
  host: Host;
  subtitle: HostSubtitle;
  /** Shown on a third line, unless it is empty. */
  folderPath?: string;
  trailing?: ReactNode;
}

export function HostRow({
  host,
  subtitle,
  folderPath,
  trailing,
  className,
  ...pressableProps
}: HostRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      className={mergeClasses(
        'min-h-[60px] flex-row items-center gap-3 px-4 py-2 active:bg-foreground/10',
        className,
      )}
      {...pressableProps}
    >
      <HostIcon host={host} size={38} />
      <View className="flex-1 gap-px">
        <Text variant="label" numberOfLines={1}>
          {getHostName(host)}
        </Text>
        <View className="flex-row items-center gap-1">
          {subtitle.isWarning && <TriangleAlert size={13} color={colors.warning} />}
          <Text
            variant="caption"
            tone={subtitle.isWarning ? 'warning' : 'muted'}
            numberOfLines={1}
            className="shrink"
          >
            {subtitle.text}
          </Text>
        </View>
        {folderPath ? (
          <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="head">
            in {folderPath}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
