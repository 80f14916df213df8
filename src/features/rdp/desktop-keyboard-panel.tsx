import { useAtomValue } from 'jotai';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import SquareMenu from 'lucide-react-native/icons/square-menu';
import { useEffect, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { KeyCap } from '@/components/key-cap';
import { useLayout } from '@/components/ui/use-layout';
import type { DesktopKey } from '@/domain/scancodes';
import { getKeyBarMetrics, KeyBarFrame } from '@/features/terminal/key-bar/key-bar-frame';
import { KeyCaps, ModifierKeyCap } from '@/features/terminal/key-bar/key-caps';
import {
  ARROW_KEYS,
  CONTROL_KEYS,
  DELETE_KEY,
  FUNCTION_KEYS,
  INSERT_KEY,
  NAVIGATION_KEYS,
  type KeyDefinition,
} from '@/features/terminal/key-bar/key-definitions';
import type { Desktop } from '@/sessions/rdp/desktop';
import type { DesktopModifier } from '@/sessions/rdp/desktop-keyboard';
import { getDesktopInsets } from './desktop-insets';
import { TypingField } from './typing-field';

const FIXED_KEYS: KeyDefinition<DesktopKey>[] = [
  ...CONTROL_KEYS,
  DELETE_KEY,
  { key: 'ContextMenu', label: 'Menu key', icon: SquareMenu },
];

const MODIFIER_KEYS: KeyDefinition<DesktopModifier>[] = [
  { key: 'Control', label: 'ctrl' },
  { key: 'Alt', label: 'alt' },
  { key: 'Shift', label: 'shift' },
  { key: 'Windows', label: 'win' },
];

const SCROLLING_KEYS: KeyDefinition<DesktopKey>[] = [
  ...ARROW_KEYS,
  ...FUNCTION_KEYS,
  ...NAVIGATION_KEYS,
  INSERT_KEY,
  { key: 'PrintScreen', label: 'prt' },
];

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
  const layout = useLayout();
  const modifierStates = useAtomValue(keyboard.modifiersAtom);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { keyWidth, height } = getKeyBarMetrics(layout);
  const keyProps = { keyWidth, onKey: (key: DesktopKey) => keyboard.pressKeys(key) };
  const heightFromWindowBottom = height + Math.max(keyboardHeight, layout.insets.bottom);
  const coveredHeight = heightFromWindowBottom - getDesktopInsets(layout).bottom;

  useEffect(() => screen.setCoveredHeight(coveredHeight), [screen, coveredHeight]);
  useEffect(
    () => () => {
      screen.setCoveredHeight(0);
      keyboard.releaseAllKeys();
    },
    [screen, keyboard],
  );

  return (
    <>
      {hasTextField && <TypingField keyboard={keyboard} />}
      <KeyBarFrame
        label="Key row"
        firstKeys={<KeyCaps keys={FIXED_KEYS} {...keyProps} />}
        secondKeys={MODIFIER_KEYS.map(({ key, label }) => (
          <ModifierKeyCap
            key={key}
            label={label}
            state={modifierStates[key]}
            keyWidth={keyWidth}
            onStateChange={(state) => keyboard.setModifier(key, state)}
          />
        ))}
        scrollingKeys={<KeyCaps keys={SCROLLING_KEYS} {...keyProps} />}
        trailingKeys={
          <KeyCap label="Hide keyboard" icon={KeyboardOff} width={keyWidth} onPress={onHide} />
        }
      />
    </>
  );
}
