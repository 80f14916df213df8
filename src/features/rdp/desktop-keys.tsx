import { useAtomValue } from 'jotai';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import SquareMenu from 'lucide-react-native/icons/square-menu';
import { useRef, type ReactElement } from 'react';
import { KeyCap } from '@/components/key-cap';
import type { IconComponent } from '@/components/ui/icon';
import type { DesktopKey } from '@/domain/scancodes';
import { getStateAfterTap } from '@/features/terminal/key-bar/modifier-tap';
import type { DesktopKeyboard, DesktopModifier } from '@/sessions/rdp/desktop-keyboard';
import { useServices } from '@/state/app-context';

interface KeyDefinition {
  key: DesktopKey;
  label: string;
  icon?: IconComponent;
  repeats?: boolean;
}

const FUNCTION_KEYS = [
  'F1',
  'F2',
  'F3',
  'F4',
  'F5',
  'F6',
  'F7',
  'F8',
  'F9',
  'F10',
  'F11',
  'F12',
] as const;

export const CONTROL_KEYS: KeyDefinition[] = [
  { key: 'Escape', label: 'esc' },
  { key: 'Tab', label: 'tab' },
  { key: 'Delete', label: 'del', repeats: true },
  { key: 'ContextMenu', label: 'Menu key', icon: SquareMenu },
];

export const ARROW_KEYS: KeyDefinition[] = [
  { key: 'ArrowLeft', label: 'Left arrow', icon: ArrowLeft, repeats: true },
  { key: 'ArrowDown', label: 'Down arrow', icon: ArrowDown, repeats: true },
  { key: 'ArrowUp', label: 'Up arrow', icon: ArrowUp, repeats: true },
  { key: 'ArrowRight', label: 'Right arrow', icon: ArrowRight, repeats: true },
];

export const EXTRA_KEYS: KeyDefinition[] = [
  ...FUNCTION_KEYS.map((key) => ({ key, label: key })),
  { key: 'Home', label: 'home' },
  { key: 'End', label: 'end' },
  { key: 'PageUp', label: 'pgup', repeats: true },
  { key: 'PageDown', label: 'pgdn', repeats: true },
  { key: 'Insert', label: 'ins' },
  { key: 'PrintScreen', label: 'prt' },
];

const MODIFIER_KEYS: { modifier: DesktopModifier; label: string }[] = [
  { modifier: 'Control', label: 'ctrl' },
  { modifier: 'Alt', label: 'alt' },
  { modifier: 'Shift', label: 'shift' },
  { modifier: 'Windows', label: 'win' },
];

interface KeysProps {
  keyboard: DesktopKeyboard;
  width: number;
}

export function NamedKeys({
  keys,
  keyboard,
  width,
}: KeysProps & { keys: KeyDefinition[] }): ReactElement[] {
  const { haptics } = useServices();
  return keys.map(({ key, label, icon, repeats }) => (
    <KeyCap
      key={key}
      label={label}
      icon={icon}
      width={width}
      onPress={() => {
        haptics.playEffect('selection');
        keyboard.pressKeys(key);
      }}
      onRepeat={repeats ? () => keyboard.pressKeys(key) : undefined}
    />
  ));
}

export function ModifierKeys({ keyboard, width }: KeysProps): ReactElement[] {
  const { clock, haptics } = useServices();
  const states = useAtomValue(keyboard.modifiersAtom);
  const lastTapMsRef = useRef<Partial<Record<DesktopModifier, number>>>({});

  function tapModifier(modifier: DesktopModifier): void {
    const uptimeMs = clock.getUptimeMs();
    const msSinceLastTap = uptimeMs - (lastTapMsRef.current[modifier] ?? -Infinity);
    lastTapMsRef.current[modifier] = uptimeMs;
    haptics.playEffect('selection');
    keyboard.setModifier(modifier, getStateAfterTap(states[modifier], msSinceLastTap));
  }

  return MODIFIER_KEYS.map(({ modifier, label }) => {
    const state = states[modifier];
    return (
      <KeyCap
        key={modifier}
        label={label}
        toggleState={state === 'once' ? 'on' : state}
        width={width}
        onPress={() => tapModifier(modifier)}
      />
    );
  });
}
