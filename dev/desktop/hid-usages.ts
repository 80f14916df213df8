const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => `Key${letter}`);
const DIGITS = [...'1234567890'];
const FUNCTION_KEYS = Array.from({ length: 12 }, (_, index) => `F${index + 1}`);

/** `KeyboardEvent.code` values in the order of the USB HID keyboard page, from usage 0x04. */
const KEY_CODES = [
  ...LETTERS,
  ...DIGITS.map((digit) => `Digit${digit}`),
  ...'Enter Escape Backspace Tab Space Minus Equal BracketLeft BracketRight Backslash'.split(' '),
  ...'IntlHash Semicolon Quote Backquote Comma Period Slash CapsLock'.split(' '),
  ...FUNCTION_KEYS,
  ...'PrintScreen ScrollLock Pause Insert Home PageUp Delete End PageDown'.split(' '),
  ...'ArrowRight ArrowLeft ArrowDown ArrowUp NumLock'.split(' '),
  ...['Divide', 'Multiply', 'Subtract', 'Add', 'Enter', ...DIGITS, 'Decimal'].map(
    (name) => `Numpad${name}`,
  ),
  'IntlBackslash',
  'ContextMenu',
];

/** From usage 0xe0. */
const MODIFIER_CODES = ['Left', 'Right'].flatMap((side) =>
  ['Control', 'Shift', 'Alt', 'Meta'].map((name) => name + side),
);

export const HID_USAGES_BY_CODE = new Map([
  ...KEY_CODES.map((code, index) => [code, 0x04 + index] as const),
  ...MODIFIER_CODES.map((code, index) => [code, 0xe0 + index] as const),
]);
