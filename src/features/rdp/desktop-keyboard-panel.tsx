import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { KEY_CAP_SIZE, KeyCap, useKeyBarColor } from '@/components/key-cap';
import { useLayout } from '@/components/ui/use-layout';
import { ScrollingKeyRow } from '@/features/terminal/key-bar/scrolling-key-row';
import type { Desktop } from '@/sessions/rdp/desktop';
import { ARROW_KEYS, CONTROL_KEYS, EXTRA_KEYS, ModifierKeys, NamedKeys } from './desktop-keys';
import { TypingField } from './typing-field';

const KEY_GAP = 4;
const PADDING = 5;
const KEYS_PER_COMPACT_ROW = 8;

interface DesktopKeyboardPanelProps {
  desktop: Desktop;
  /** Opens the system keyboard below the keys. False while a hardware keyboard is connected. */
  hasTextField: boolean;
  onHide: () => void;
}

/** The keys that the system keyboard lacks. While it is mounted, the desktop pans clear of it. */
export function DesktopKeyboardPanel({
  desktop: { keyboard, screen },
  hasTextField,
  onHide,
}: DesktopKeyboardPanelProps): ReactElement {
  const { width, insets, isCompact } = useLayout();
  const backgroundColor = useKeyBarColor();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  const contentWidth = width - insets.left - insets.right - 2 * PADDING;
  const compactKeyWidth = (contentWidth + KEY_GAP) / KEYS_PER_COMPACT_ROW - KEY_GAP;
  const keyProps = { keyboard, width: isCompact ? compactKeyWidth : KEY_CAP_SIZE + 4 };
  const panelHeight = (isCompact ? 2 * KEY_CAP_SIZE + KEY_GAP : KEY_CAP_SIZE) + 2 * PADDING;
  // The desktop ends above the bottom inset, which the keyboard covers first.
  const coveredHeight = panelHeight + Math.max(keyboardHeight - insets.bottom, 0);

  useEffect(() => screen.setCoveredHeight(coveredHeight), [screen, coveredHeight]);
  useEffect(
    () => () => {
      screen.setCoveredHeight(0);
      keyboard.releaseAllKeys();
    },
    [screen, keyboard],
  );

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}
    >
      {hasTextField && <TypingField keyboard={keyboard} />}
      <View
        role="toolbar"
        aria-label="Key row"
        className={isCompact ? 'gap-1' : 'flex-row gap-3'}
        style={{
          backgroundColor,
          paddingTop: PADDING,
          paddingBottom: PADDING + insets.bottom,
          paddingLeft: PADDING + insets.left,
          paddingRight: PADDING + insets.right,
        }}
      >
        <View className="flex-row gap-1">
          <NamedKeys keys={CONTROL_KEYS} {...keyProps} />
          <ModifierKeys {...keyProps} />
        </View>
        <View className={isCompact ? 'flex-row gap-1' : 'flex-1 flex-row gap-1'}>
          <ScrollingKeyRow>
            <NamedKeys keys={ARROW_KEYS} {...keyProps} />
            <NamedKeys keys={EXTRA_KEYS} {...keyProps} />
          </ScrollingKeyRow>
          <KeyCap
            label="Hide keyboard"
            icon={KeyboardOff}
            width={keyProps.width}
            onPress={onHide}
          />
        </View>
      </View>
    </KeyboardStickyView>
  );
}
