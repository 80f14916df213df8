import Braces from 'lucide-react-native/icons/braces';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/count-text';
import type { Snippet } from '@/domain/snippet';
import { TILE_COLORS } from '@/theme/tokens';

const MAX_PREVIEW_LINE_COUNT = 3;

interface SnippetCardProps {
  snippet: Snippet;
  /** Enables Insert and Run. */
  canSend: boolean;
  onInsert: () => void;
  onRun: () => void;
  onEdit: () => void;
}

export function SnippetCard({
  snippet: { name, command },
  canSend,
  onInsert,
  onRun,
  onEdit,
}: SnippetCardProps): ReactElement {
  const lineCount = command.split('\n').length;
  return (
    <View role="group" aria-label={name} className="mb-2.5 gap-2.5 rounded-card bg-card p-3">
      <View className="flex-row items-start gap-3">
        <IconTile icon={Braces} color={TILE_COLORS.teal} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="mono" tone="muted" numberOfLines={MAX_PREVIEW_LINE_COUNT}>
            {command}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton label="Edit" icon={Pencil} iconSize={18} className="-ml-1" onPress={onEdit} />
        <Text variant="footnote" tone="muted" numberOfLines={1} className="flex-1">
          {lineCount > 1 && formatCount(lineCount, 'line')}
        </Text>
        <Button
          title="Insert"
          variant="plain"
          size="small"
          disabled={!canSend}
          onPress={onInsert}
        />
        <Button
          title="Run"
          variant="tinted"
          size="small"
          icon={Play}
          disabled={!canSend}
          onPress={onRun}
        />
      </View>
    </View>
  );
}
