import Braces from 'lucide-react-native/icons/braces';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { formatCount } from '@/domain/count-text';
import type { Snippet } from '@/domain/snippet';
import { useTheme } from '@/theme/theme-context';
import { TILE_COLORS } from '@/theme/tokens';

const MAX_PREVIEW_LINE_COUNT = 3;

interface SnippetRowProps {
  snippet: Snippet;
  onEdit: () => void;
  /** The buttons at the end of the row, or null. */
  buttons: ReactNode;
}

export function SnippetRow({
  snippet: { name, command },
  onEdit,
  buttons,
}: SnippetRowProps): ReactElement {
  const { colors } = useTheme();
  const hasTile = !useLayout().isCompact || buttons === null;
  const lineCount = command.split('\n').length;

  return (
    <View
      role="group"
      aria-label={name}
      className="mb-2 flex-row items-center rounded-card bg-card pr-2.5"
    >
      <Pressable
        role="button"
        aria-label={`Edit ${name}`}
        accessibilityHint={command}
        onPress={onEdit}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 active:opacity-70"
      >
        {hasTile && <IconTile icon={Braces} color={TILE_COLORS.teal} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="label" numberOfLines={2} className="shrink">
              {name}
            </Text>
            <View>
              <Pencil size={13} color={colors.muted} />
            </View>
          </View>
          <Text
            variant="mono"
            tone="muted"
            numberOfLines={MAX_PREVIEW_LINE_COUNT}
            className="text-[12px] leading-[17px]"
          >
            {command}
          </Text>
          {lineCount > 1 && (
            <Text variant="caption" tone="muted">
              {formatCount(lineCount, 'line')}
            </Text>
          )}
        </View>
      </Pressable>
      {buttons}
    </View>
  );
}
