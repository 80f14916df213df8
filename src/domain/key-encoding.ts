const ESC = '\x1b';

/** Keys that send `CSI final`, or `SS3 final` in application cursor mode. */
const CURSOR_KEY_FINALS = {
  ArrowUp: 'A',
  ArrowDown: 'B',
  ArrowRight: 'C',
  ArrowLeft: 'D',
  Home: 'H',
  End: 'F',
} as const;

/** Keys that send `SS3 final` in every mode. */
const FUNCTION_KEY_FINALS = { F1: 'P', F2: 'Q', F3: 'R', F4: 'S' } as const;

/** Keys that send `CSI code ~`. */
const TILDE_KEY_CODES = {
  Insert: 2,
  Delete: 3,
  PageUp: 5,
  PageDown: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
} as const;

const CONTROL_KEY_CHARACTERS = { Escape: ESC, Tab: '\t', Enter: '\r', Backspace: '\x7f' } as const;

/** The characters outside `@` to `_` and the letters that have a control code, as in xterm. */
const CONTROL_ALIASES: Record<string, string> = {
  ' ': '\x00',
  '2': '\x00',
  '3': '\x1b',
  '4': '\x1c',
  '5': '\x1d',
  '6': '\x1e',
  '7': '\x1f',
  '8': '\x7f',
  '/': '\x1f',
  '-': '\x1f',
  '?': '\x7f',
};

/** A key that has no character, by its `KeyboardEvent.key` name. */
export type NamedKey =
  | keyof typeof CURSOR_KEY_FINALS
  | keyof typeof FUNCTION_KEY_FINALS
  | keyof typeof TILDE_KEY_CODES
  | keyof typeof CONTROL_KEY_CHARACTERS;

export interface KeyModifiers {
  ctrl?: boolean;
  alt?: boolean;
  shift?: boolean;
}

/** The modes, set by the remote program, that change how input is encoded. */
export interface InputModes {
  applicationCursor: boolean;
  bracketedPaste: boolean;
}

/** User input before encoding. `key` is a `NamedKey` or one character. */
export type TerminalInput =
  | { kind: 'key'; key: string; modifiers: KeyModifiers }
  | { kind: 'text'; text: string }
  | { kind: 'paste'; text: string };

function hasKey<Table extends object>(table: Table, key: string): key is keyof Table & string {
  return Object.hasOwn(table, key);
}

export function isNamedKey(key: string): key is NamedKey {
  return [CURSOR_KEY_FINALS, FUNCTION_KEY_FINALS, TILDE_KEY_CODES, CONTROL_KEY_CHARACTERS].some(
    (table) => Object.hasOwn(table, key),
  );
}

function applyControl(character: string): string {
  if (/^[@-_a-z]$/.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  }
  if (character === CONTROL_KEY_CHARACTERS.Backspace) {
    return '\b';
  }
  return CONTROL_ALIASES[character] ?? character;
}

function encodeKey(key: string, { ctrl, alt, shift }: KeyModifiers, modes: InputModes): string {
  const modifierCode = 1 + (shift ? 1 : 0) + (alt ? 2 : 0) + (ctrl ? 4 : 0);
  const isModified = modifierCode > 1;

  if (hasKey(CURSOR_KEY_FINALS, key)) {
    const plainPrefix = modes.applicationCursor ? 'O' : '[';
    return `${ESC}${isModified ? `[1;${modifierCode}` : plainPrefix}${CURSOR_KEY_FINALS[key]}`;
  }
  if (hasKey(FUNCTION_KEY_FINALS, key)) {
    return `${ESC}${isModified ? `[1;${modifierCode}` : 'O'}${FUNCTION_KEY_FINALS[key]}`;
  }
  if (hasKey(TILDE_KEY_CODES, key)) {
    return `${ESC}[${TILDE_KEY_CODES[key]}${isModified ? `;${modifierCode}` : ''}~`;
  }
  if (key === 'Tab' && shift) {
    return `${ESC}[Z`;
  }
  const character = hasKey(CONTROL_KEY_CHARACTERS, key) ? CONTROL_KEY_CHARACTERS[key] : key;
  return `${alt ? ESC : ''}${ctrl ? applyControl(character) : character}`;
}

function normalizeLineBreaks(text: string): string {
  return text.replace(/\r?\n/g, '\r');
}

function encodePaste(text: string, modes: InputModes): string {
  // Control characters are removed: ESC could end the bracket, and others act as key presses.
  const printableText = normalizeLineBreaks(text).replace(/[^\t\r\x20-\x7e\xa0-\uffff]/g, '');
  return modes.bracketedPaste ? `${ESC}[200~${printableText}${ESC}[201~` : printableText;
}

/** Returns the characters that xterm sends for `input`. */
export function encodeInput(input: TerminalInput, modes: InputModes): string {
  switch (input.kind) {
    case 'key':
      return encodeKey(input.key, input.modifiers, modes);
    case 'text':
      return normalizeLineBreaks(input.text);
    case 'paste':
      return encodePaste(input.text, modes);
  }
}

/** Without bracketed paste, the shell runs a pasted line as soon as its line break arrives. */
export function needsPasteConfirmation(text: string, modes: InputModes): boolean {
  return !modes.bracketedPaste && /[\r\n]/.test(text);
}
