import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { IconComponent } from '@/components/ui/icon';

export interface KeyDefinition<Key extends string = string> {
  /** The name of the key, as in `KeyboardEvent.key`. */
  key: Key;
  label: string;
  icon?: IconComponent;
  isRepeatable?: boolean;
}

function defineLabelledKeys<Key extends string>(keys: readonly Key[]): KeyDefinition<Key>[] {
  return keys.map((key) => ({ key, label: key }));
}

export const CONTROL_KEYS = [
  { key: 'Escape', label: 'esc' },
  { key: 'Tab', label: 'tab' },
] as const satisfies KeyDefinition[];

export const ARROW_KEYS = [
  { key: 'ArrowLeft', label: 'Left arrow', icon: ArrowLeft, isRepeatable: true },
  { key: 'ArrowDown', label: 'Down arrow', icon: ArrowDown, isRepeatable: true },
  { key: 'ArrowUp', label: 'Up arrow', icon: ArrowUp, isRepeatable: true },
  { key: 'ArrowRight', label: 'Right arrow', icon: ArrowRight, isRepeatable: true },
] as const satisfies KeyDefinition[];

export const NAVIGATION_KEYS = [
  { key: 'Home', label: 'home' },
  { key: 'End', label: 'end' },
  { key: 'PageUp', label: 'pgup', isRepeatable: true },
  { key: 'PageDown', label: 'pgdn', isRepeatable: true },
] as const satisfies KeyDefinition[];

export const INSERT_KEY = { key: 'Insert', label: 'ins' } as const;
export const DELETE_KEY = { key: 'Delete', label: 'del', isRepeatable: true } as const;

export const FUNCTION_KEYS = defineLabelledKeys([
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
] as const);

/** The sets that share the scrolling part of the bar. Symbols are in order of use in a shell. */
export const KEY_PAGES = {
  symbols: defineLabelledKeys([...'|/-~$_:*&><;.=\\\'"`!?#@%^+,()[]{}']),
  digits: defineLabelledKeys([...'1234567890']),
  functions: [...NAVIGATION_KEYS, ...FUNCTION_KEYS, INSERT_KEY, DELETE_KEY],
} satisfies Record<string, KeyDefinition[]>;

export type KeyPage = keyof typeof KEY_PAGES;
