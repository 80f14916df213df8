import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useViewSize, type ViewSize } from '@/components/ui/use-view-size';
import type { SelectionAnchor } from '@/domain/terminal-messages';
import type { Shortcut } from '@/domain/terminal-shortcuts';
import { FLOATING_SHADOW } from '@/theme/tokens';

const EDGE_MARGIN = 8;

/** Clears the touch target of a selection handle. */
const SELECTION_GAP = 24;

interface SelectionActionsProps {
  anchor: SelectionAnchor;
  canPaste: boolean;
  onAction: (action: Shortcut) => void;
}

/** Above the selection, else below it, else in the middle of the pane. */
function getPosition(
  anchor: SelectionAnchor,
  bar: ViewSize,
  pane: ViewSize,
): { left: number; top: number } {
  const maxLeft = pane.width - bar.width - EDGE_MARGIN;
  const maxTop = pane.height - bar.height - EDGE_MARGIN;
  const top = [anchor.top - SELECTION_GAP - bar.height, anchor.bottom + SELECTION_GAP].find(
    (candidate) => candidate >= EDGE_MARGIN && candidate <= maxTop,
  );
  return {
    left: Math.max(Math.min(anchor.centerX - bar.width / 2, maxLeft), EDGE_MARGIN),
    top: top ?? (pane.height - bar.height) / 2,
  };
}

/** Covers the page, and takes touches only on its bar. */
export function SelectionActions({
  anchor,
  canPaste,
  onAction,
}: SelectionActionsProps): ReactElement {
  const [paneSize, handlePaneLayout] = useViewSize();
  const [barSize, handleBarLayout] = useViewSize();
  const position = paneSize && barSize ? getPosition(anchor, barSize, paneSize) : { opacity: 0 };
  const actions = [
    { shortcut: 'copy', title: 'Copy', isAvailable: anchor.hasText },
    { shortcut: 'paste', title: 'Paste', isAvailable: canPaste },
    { shortcut: 'selectAll', title: 'Select all', isAvailable: true },
  ] as const;

  return (
    <View style={styles.area} onLayout={handlePaneLayout}>
      <View
        role="toolbar"
        aria-label="Selection"
        className="absolute flex-row overflow-hidden rounded-button border border-border bg-raised"
        style={[position, { boxShadow: FLOATING_SHADOW }]}
        onLayout={handleBarLayout}
      >
        {actions
          .filter((action) => action.isAvailable)
          .map(({ shortcut, title }, index) => (
            <Pressable
              key={shortcut}
              role="button"
              className="min-h-11 flex-row items-center active:bg-foreground/10"
              onPress={() => onAction(shortcut)}
            >
              {index > 0 && <View className="h-5 w-px bg-foreground/15" />}
              <Text variant="label" maxFontSizeMultiplier={1.3} className="px-4">
                {title}
              </Text>
            </Pressable>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
