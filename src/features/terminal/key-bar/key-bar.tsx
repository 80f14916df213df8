import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { KEY_CAP_SIZE, KeyCap, useKeyBarColor } from '@/components/key-cap';
import { useLayout, type Layout } from '@/components/ui/use-layout';
import { hideKeyboard, showKeyboard } from '@/sessions/terminal/terminal-commands';
import { useAppContext } from '@/state/app-context';
import { ARROW_KEYS, CONTROL_KEYS, KEY_PAGES, type KeyPage } from './key-definitions';
import { ScrollingKeyRow } from './scrolling-key-row';
import { InputKeys, ModifierKey } from './terminal-keys';

const KEY_GAP = 4;
const KEYS_PER_COMPACT_ROW = 8;

/** The 11 fixed keys and 2 scrolling keys need this width to share a row. */
const SINGLE_ROW_MIN_WIDTH = 660;

function getMetrics({ width, insets, isCompact, isShort }: Layout) {
  const padding = isCompact || isShort ? 5 : 10;
  const contentWidth = width - insets.left - insets.right - 2 * padding;
  const isSingleRow = isShort || width >= SINGLE_ROW_MIN_WIDTH;
  const keyWidth = isSingleRow
    ? KEY_CAP_SIZE
    : (contentWidth + KEY_GAP) / KEYS_PER_COMPACT_ROW - KEY_GAP;
  return { padding, isSingleRow, keyWidth };
}

/** Excludes the bottom inset, which the bar fills while the keyboard is closed. */
export function getKeyBarHeight(layout: Layout): number {
  const { padding, isSingleRow } = getMetrics(layout);
  return (isSingleRow ? KEY_CAP_SIZE : 2 * KEY_CAP_SIZE + KEY_GAP) + 2 * padding;
}

/** The keys that the system keyboard lacks. Spans the window and follows the keyboard's top edge. */
export function KeyBar({ sessionId }: { sessionId: string }): ReactElement {
  const context = useAppContext();
  const layout = useLayout();
  const backgroundColor = useKeyBarColor();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [page, setPage] = useState<KeyPage>('symbols');
  const { insets } = layout;
  const { padding, isSingleRow, keyWidth } = getMetrics(layout);
  const groupClasses = isSingleRow ? 'mr-2 flex-row gap-1' : 'flex-row gap-1';

  function renderPageKey(label: string, keyPage: KeyPage): ReactElement {
    return (
      <KeyCap
        label={label}
        toggleState={page === keyPage ? 'on' : 'off'}
        width={keyWidth}
        onPress={() => {
          context.services.haptics.playEffect('selection');
          setPage(page === keyPage ? 'symbols' : keyPage);
        }}
      />
    );
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}
    >
      <View
        role="toolbar"
        aria-label="Key bar"
        className={isSingleRow ? 'flex-row gap-1' : 'gap-1'}
        style={{
          backgroundColor,
          paddingTop: padding,
          paddingBottom: padding + insets.bottom,
          paddingLeft: padding + insets.left,
          paddingRight: padding + insets.right,
        }}
      >
        <View className="flex-row gap-1">
          <View className={groupClasses}>
            <InputKeys sessionId={sessionId} keys={CONTROL_KEYS} keyWidth={keyWidth} />
            <ModifierKey modifier="ctrl" keyWidth={keyWidth} />
            <ModifierKey modifier="alt" keyWidth={keyWidth} />
          </View>
          <View className={groupClasses}>
            <InputKeys sessionId={sessionId} keys={ARROW_KEYS} keyWidth={keyWidth} />
          </View>
        </View>
        <View className={isSingleRow ? 'flex-1 flex-row gap-3' : 'flex-row gap-1'}>
          <ScrollingKeyRow key={page}>
            <InputKeys sessionId={sessionId} keys={KEY_PAGES[page]} keyWidth={keyWidth} />
          </ScrollingKeyRow>
          <View className="flex-row gap-1">
            {renderPageKey('123', 'digits')}
            {renderPageKey('fn', 'functions')}
            <KeyCap
              label={isKeyboardVisible ? 'Hide keyboard' : 'Show keyboard'}
              icon={Keyboard}
              width={keyWidth}
              onPress={() => (isKeyboardVisible ? hideKeyboard : showKeyboard)(context, sessionId)}
            />
          </View>
        </View>
      </View>
    </KeyboardStickyView>
  );
}
