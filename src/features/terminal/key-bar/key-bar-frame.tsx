import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { EDGE_FADE_WIDTH, EdgeFade } from '@/components/edge-fade';
import { KEY_CAP_SIZE, useKeyBarColor } from '@/components/key-cap';
import { useIsInputFocused } from '@/components/ui/input-focus';
import { useLayout, type Layout } from '@/components/ui/use-layout';

export const KEY_GAP = 4;
const KEYS_PER_COMPACT_ROW = 8;

/** 11 fixed keys and 2 scrolling keys need this width to share a row. */
const SINGLE_ROW_MIN_WIDTH = 660;

interface KeyBarMetrics {
  padding: number;
  isSingleRow: boolean;
  keyWidth: number;
  /** Excludes the bottom inset, which the bar fills while the keyboard is closed. */
  height: number;
}

export function getKeyBarMetrics({ width, insets, isCompact, isShort }: Layout): KeyBarMetrics {
  const padding = isCompact || isShort ? 5 : 10;
  const contentWidth = width - insets.left - insets.right - 2 * padding;
  const isSingleRow = isShort || width >= SINGLE_ROW_MIN_WIDTH;
  const keyWidth = isSingleRow
    ? KEY_CAP_SIZE
    : (contentWidth + KEY_GAP) / KEYS_PER_COMPACT_ROW - KEY_GAP;
  const height = (isSingleRow ? KEY_CAP_SIZE : 2 * KEY_CAP_SIZE + KEY_GAP) + 2 * padding;
  return { padding, isSingleRow, keyWidth, height };
}

interface KeyBarFrameProps {
  /** The accessible name. */
  label: string;
  /** Two groups of four keys. Together they fill the upper row of a two-row bar. */
  firstKeys: ReactNode;
  secondKeys: ReactNode;
  scrollingKeys: ReactNode;
  /** The scrolling keys return to their start when this changes. */
  scrollResetKey?: string;
  trailingKeys: ReactNode;
}

/** Lays out the keys of a terminal or a desktop. Spans the window and follows the keyboard's top edge. */
export function KeyBarFrame({
  label,
  firstKeys,
  secondKeys,
  scrollingKeys,
  scrollResetKey,
  trailingKeys,
}: KeyBarFrameProps): ReactElement {
  const layout = useLayout();
  const backgroundColor = useKeyBarColor();
  // While the user types in Find or another field, a tap must not send a key to the server.
  const isDisabled = useIsInputFocused();
  const { insets } = layout;
  const { padding, isSingleRow } = getKeyBarMetrics(layout);
  const groupsClasses = isSingleRow ? 'flex-row gap-3' : 'flex-row gap-1';
  const keysStyle = isDisabled ? styles.disabledKeys : undefined;

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.bar}>
      <View
        role="toolbar"
        aria-label={label}
        aria-disabled={isDisabled}
        className={isSingleRow ? 'flex-row gap-3' : 'gap-1'}
        style={{
          backgroundColor,
          paddingTop: padding,
          paddingBottom: padding + insets.bottom,
          paddingLeft: padding + insets.left,
          paddingRight: padding + insets.right,
        }}
      >
        <View className={groupsClasses} style={keysStyle}>
          <View className="flex-row gap-1">{firstKeys}</View>
          <View className="flex-row gap-1">{secondKeys}</View>
        </View>
        <View
          className={isSingleRow ? 'flex-1 flex-row gap-3' : 'flex-row gap-1'}
          style={keysStyle}
        >
          <View className="flex-1">
            <ScrollView
              key={scrollResetKey}
              horizontal
              keyboardShouldPersistTaps="always"
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.scrollingKeys}
            >
              {scrollingKeys}
            </ScrollView>
            <EdgeFade edge="right" color={backgroundColor} />
          </View>
          <View className="flex-row gap-1">{trailingKeys}</View>
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  disabledKeys: { opacity: 0.35, pointerEvents: 'none' },
  scrollingKeys: { gap: KEY_GAP, paddingRight: EDGE_FADE_WIDTH },
});
