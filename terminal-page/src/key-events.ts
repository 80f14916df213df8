import { isNamedKey, type TerminalInput } from '../../src/domain/key-encoding';

export type KeyEventFields = Pick<
  KeyboardEvent,
  'key' | 'code' | 'keyCode' | 'ctrlKey' | 'altKey' | 'shiftKey' | 'metaKey' | 'getModifierState'
>;

/** The unshifted and shifted characters of the punctuation and digit keys on a US layout. */
const US_CHARACTERS: Record<string, string> = {
  Backquote: '`~',
  Digit1: '1!',
  Digit2: '2@',
  Digit3: '3#',
  Digit4: '4$',
  Digit5: '5%',
  Digit6: '6^',
  Digit7: '7&',
  Digit8: '8*',
  Digit9: '9(',
  Digit0: '0)',
  Minus: '-_',
  Equal: '=+',
  BracketLeft: '[{',
  BracketRight: ']}',
  Backslash: '\\|',
  Semicolon: ';:',
  Quote: `'"`,
  Comma: ',<',
  Period: '.>',
  Slash: '/?',
  Space: '  ',
};

/** The names that some iPadOS versions report for hardware keys. */
const KEY_ALIASES: Record<string, string> = {
  UIKeyInputEscape: 'Escape',
  UIKeyInputUpArrow: 'ArrowUp',
  UIKeyInputDownArrow: 'ArrowDown',
  UIKeyInputLeftArrow: 'ArrowLeft',
  UIKeyInputRightArrow: 'ArrowRight',
  UIKeyInputPageUp: 'PageUp',
  UIKeyInputPageDown: 'PageDown',
};

/** Cmd chords that terminals on Apple systems map to keys. */
const COMMAND_KEYS: Record<string, string> = {
  '.': 'Escape',
  ArrowLeft: 'Home',
  ArrowRight: 'End',
};

/** Returns the ASCII character of the key when neither Option nor the layout changes it. */
function getBaseCharacter({ code, keyCode, shiftKey }: KeyEventFields): string | undefined {
  // keyCode follows a Latin layout, where code names only the position.
  const letter = /[A-Z]/.exec(String.fromCharCode(keyCode))?.[0] ?? /^Key(.)$/.exec(code)?.[1];
  if (letter) {
    return shiftKey ? letter : letter.toLowerCase();
  }
  return US_CHARACTERS[code]?.[shiftKey ? 1 : 0];
}

function translateChord(event: KeyEventFields, optionAsMeta: boolean): TerminalInput | null {
  const { key, ctrlKey, altKey } = event;
  const isCharacter = [...key].length === 1;
  const baseCharacter = getBaseCharacter(event);
  const isAscii = /^[ -~]$/.test(key);
  const isChangedByOption = altKey && key !== baseCharacter && !/^[a-z0-9]$/i.test(key);

  if (event.getModifierState('AltGraph') || (isChangedByOption && !ctrlKey && !optionAsMeta)) {
    return isCharacter ? { kind: 'text', text: key } : null;
  }
  const character = isAscii && !isChangedByOption ? key : baseCharacter;
  return character
    ? { kind: 'key', key: character, modifiers: { ctrl: ctrlKey, alt: altKey } }
    : null;
}

/**
 * Returns the input for a `keydown`, or null if the event is left to edit the input field.
 * It reads `key` before `keyCode`, because iPadOS reports Ctrl+C with the `keyCode` of Enter.
 */
export function translateKeyEvent(
  event: KeyEventFields,
  optionAsMeta: boolean,
): TerminalInput | null {
  const { ctrlKey, altKey, shiftKey, metaKey } = event;
  const key = KEY_ALIASES[event.key] ?? event.key;
  if (metaKey) {
    const mappedKey = COMMAND_KEYS[key];
    return mappedKey ? { kind: 'key', key: mappedKey, modifiers: {} } : null;
  }
  // iOS repeats a held Backspace only while it deletes text from the field.
  const isFieldBackspace = key === 'Backspace' && !ctrlKey && !altKey;
  if (isNamedKey(key) && !isFieldBackspace) {
    return { kind: 'key', key, modifiers: { ctrl: ctrlKey, alt: altKey, shift: shiftKey } };
  }
  return ctrlKey || altKey ? translateChord(event, optionAsMeta) : null;
}
