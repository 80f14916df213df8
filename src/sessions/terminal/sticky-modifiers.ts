import { atom } from 'jotai';
import type { TerminalInput } from '@/domain/key-encoding';
import type { AppContext } from '@/state/app-context';

export type StickyModifier = 'ctrl' | 'alt';
export type StickyState = 'off' | 'once' | 'locked';

/** The key bar's Ctrl and Alt. They apply to input from every source except a paste. */
export const stickyModifiersAtom = atom<Record<StickyModifier, StickyState>>({
  ctrl: 'off',
  alt: 'off',
});

export function setStickyModifier(
  { store }: AppContext,
  modifier: StickyModifier,
  state: StickyState,
): void {
  store.set(stickyModifiersAtom, (modifiers) => ({ ...modifiers, [modifier]: state }));
}

/** Adds the active modifiers to a key or a single character, and releases those set to `once`. */
export function applyStickyModifiers({ store }: AppContext, input: TerminalInput): TerminalInput {
  const { ctrl, alt } = store.get(stickyModifiersAtom);
  const isKeyPress =
    input.kind === 'key' || (input.kind === 'text' && [...input.text].length === 1);
  if ((ctrl === 'off' && alt === 'off') || !isKeyPress) {
    return input;
  }
  store.set(stickyModifiersAtom, {
    ctrl: ctrl === 'once' ? 'off' : ctrl,
    alt: alt === 'once' ? 'off' : alt,
  });
  const { key, modifiers } = input.kind === 'key' ? input : { key: input.text, modifiers: null };
  return {
    kind: 'key',
    key,
    modifiers: {
      ...modifiers,
      ctrl: modifiers?.ctrl || ctrl !== 'off',
      alt: modifiers?.alt || alt !== 'off',
    },
  };
}
