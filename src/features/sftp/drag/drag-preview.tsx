import Files from 'lucide-react-native/icons/files';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme-context';
import { FLOATING_SHADOW } from '@/theme/tokens';
import { getDirectoryTitle } from '../browser/directory-title';
import { getEntriesTitle } from '../browser/entry-text';
import { FileIcon } from '../browser/file-icon';
import { TRANSFER_ACTIONS } from '../browser/pane-transfers';
import type { DragState, FileDrag } from './use-file-drag';

/** The preview floats above the finger, which would otherwise hide it. */
const FINGER_CLEARANCE = 68;
const MAX_WIDTH = 360;

interface DragPreviewProps {
  drag: FileDrag;
  state: DragState;
  /** The width of the view that holds both panes. The preview stays inside it. */
  containerWidth: number;
}

export function DragPreview({ drag, state, containerWidth }: DragPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { translation, browsers } = drag;
  const { side, entries, pressedEntry, startPoint, target } = state;
  const [width, setWidth] = useState(0);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    return {
      opacity: width > 0 ? 1 : 0,
      transform: [
        { translateX: clamp(startPoint.x + x - width / 2, 0, containerWidth - width) },
        { translateY: startPoint.y + y - FINGER_CLEARANCE },
        { rotate: '-2deg' },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.preview, { maxWidth: Math.min(containerWidth, MAX_WIDTH) }, positionStyle]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        role="status"
        aria-label="Dragging"
        className="min-h-11 flex-row items-center gap-2 rounded-button border border-border bg-raised px-3"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <View>
          {entries.length === 1 ? (
            <FileIcon name={pressedEntry.name} type={pressedEntry.type} />
          ) : (
            <Files size={20} color={colors.primary} />
          )}
        </View>
        <Text numberOfLines={1} ellipsizeMode="middle" className="shrink">
          {getEntriesTitle(entries)}
        </Text>
        {target && (
          <View className="max-w-[190px]">
            <Badge
              title={`${TRANSFER_ACTIONS[side].title} to ${target.subdirectoryName ?? getDirectoryTitle(browsers[target.side])}`}
            />
          </View>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
