import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { IconComponent } from '@/components/ui/icon';

export interface KeyDefinition {
  /** A `NamedKey` or one character. */
  key: string;
  label: string;
  icon?: IconComponent;
  isRepeatable?: boolean;
}

function defineCharacterKeys(characters: string): KeyDefinition[] {
  return [...characters].map((character) => ({ key: character, label: character }));
}

export const CONTROL_KEYS: KeyDefinition[] = [
  { key: 'Escape', label: 'esc' },
  { key: 'Tab', label: 'tab' },
];

export const ARROW_KEYS: KeyDefinition[] = [
  { key: 'ArrowLeft', label: 'Left arrow', icon: ArrowLeft, isRepeatable: true },
  { key: 'ArrowDown', label: 'Down arrow', icon: ArrowDown, isRepeatable: true },
  { key: 'ArrowUp', label: 'Up arrow', icon: ArrowUp, isRepeatable: true },
  { key: 'ArrowRight', label: 'Right arrow', icon: ArrowRight, isRepeatable: true },
];

/** The sets that share the scrolling part of the bar. Symbols are in order of use in a shell. */
export const KEY_PAGES = {
  symbols: defineCharacterKeys('|/-~$_:*&><;.=\\\'"`!?#@%^+,()[]{}'),
  digits: defineCharacterKeys('1234567890'),
  functions: [
    { key: 'Home', label: 'home' },
    { key: 'End', label: 'end' },
    { key: 'PageUp', label: 'pgup', isRepeatable: true },
    { key: 'PageDown', label: 'pgdn', isRepeatable: true },
    ...Array.from({ length: 12 }, (_, index) => ({ key: `F${index + 1}`, label: `F${index + 1}` })),
    { key: 'Insert', label: 'ins' },
    { key: 'Delete', label: 'del', isRepeatable: true },
  ],
} satisfies Record<string, KeyDefinition[]>;

export type KeyPage = keyof typeof KEY_PAGES;
