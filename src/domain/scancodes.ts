/** Set 1 scancodes. An extended key has the prefix 0xe0 in its high byte. */
export const SCANCODES = {
  Escape: 0x01,
  Backspace: 0x0e,
  Tab: 0x0f,
  Enter: 0x1c,
  Control: 0x1d,
  Shift: 0x2a,
  Alt: 0x38,
  F1: 0x3b,
  F2: 0x3c,
  F3: 0x3d,
  F4: 0x3e,
  F5: 0x3f,
  F6: 0x40,
  F7: 0x41,
  F8: 0x42,
  F9: 0x43,
  F10: 0x44,
  F11: 0x57,
  F12: 0x58,
  PrintScreen: 0xe037,
  Home: 0xe047,
  ArrowUp: 0xe048,
  PageUp: 0xe049,
  ArrowLeft: 0xe04b,
  ArrowRight: 0xe04d,
  End: 0xe04f,
  ArrowDown: 0xe050,
  PageDown: 0xe051,
  Insert: 0xe052,
  Delete: 0xe053,
  Windows: 0xe05b,
  ContextMenu: 0xe05d,
} as const;

export type DesktopKey = keyof typeof SCANCODES;

/** The rows of a US keyboard. Scancodes increase by one along a row. */
const CHARACTER_ROWS = [
  { firstScancode: 0x02, plain: '1234567890-=', shifted: '!@#$%^&*()_+' },
  { firstScancode: 0x10, plain: 'qwertyuiop[]', shifted: 'QWERTYUIOP{}' },
  { firstScancode: 0x1e, plain: "asdfghjkl;'`", shifted: 'ASDFGHJKL:"~' },
  { firstScancode: 0x2b, plain: '\\zxcvbnm,./', shifted: '|ZXCVBNM<>?' },
  { firstScancode: 0x39, plain: ' ', shifted: '' },
];

/** Returns the keys that type `character` on a US keyboard, in press order, or null. */
export function getCharacterScancodes(character: string): number[] | null {
  for (const { firstScancode, plain, shifted } of CHARACTER_ROWS) {
    const plainIndex = [...plain].indexOf(character);
    if (plainIndex !== -1) {
      return [firstScancode + plainIndex];
    }
    const shiftedIndex = [...shifted].indexOf(character);
    if (shiftedIndex !== -1) {
      return [SCANCODES.Shift, firstScancode + shiftedIndex];
    }
  }
  return null;
}

/** Runs of consecutive usage ids on the USB HID keyboard page. */
// prettier-ignore
const USAGE_RUNS: { firstUsage: number; scancodes: number[] }[] = [
  // A to M, then N to Z
  { firstUsage: 0x04, scancodes: [0x1e, 0x30, 0x2e, 0x20, 0x12, 0x21, 0x22, 0x23, 0x17, 0x24, 0x25, 0x26, 0x32] },
  { firstUsage: 0x11, scancodes: [0x31, 0x18, 0x19, 0x10, 0x13, 0x1f, 0x14, 0x16, 0x2f, 0x11, 0x2d, 0x15, 0x2c] },
  // 1 to 9, 0
  { firstUsage: 0x1e, scancodes: [0x02, 0x03, 0x04, 0x05, 0x06, 0x07, 0x08, 0x09, 0x0a, 0x0b] },
  // Enter, Escape, Backspace, Tab, Space
  { firstUsage: 0x28, scancodes: [0x1c, 0x01, 0x0e, 0x0f, 0x39] },
  // - = [ ] \ non-US # ; ' ` , . / Caps Lock
  { firstUsage: 0x2d, scancodes: [0x0c, 0x0d, 0x1a, 0x1b, 0x2b, 0x2b, 0x27, 0x28, 0x29, 0x33, 0x34, 0x35, 0x3a] },
  // F1 to F12
  { firstUsage: 0x3a, scancodes: [0x3b, 0x3c, 0x3d, 0x3e, 0x3f, 0x40, 0x41, 0x42, 0x43, 0x44, 0x57, 0x58] },
  // Print Screen, Scroll Lock, Pause, Insert, Home, Page Up, Delete, End, Page Down
  { firstUsage: 0x46, scancodes: [0xe037, 0x46, 0xe145, 0xe052, 0xe047, 0xe049, 0xe053, 0xe04f, 0xe051] },
  // Right, Left, Down, Up
  { firstUsage: 0x4f, scancodes: [0xe04d, 0xe04b, 0xe050, 0xe048] },
  // Keypad: Num Lock / * - + Enter, then 1 to 9, 0 and the decimal point
  { firstUsage: 0x53, scancodes: [0x45, 0xe035, 0x37, 0x4a, 0x4e, 0xe01c] },
  { firstUsage: 0x59, scancodes: [0x4f, 0x50, 0x51, 0x4b, 0x4c, 0x4d, 0x47, 0x48, 0x49, 0x52, 0x53] },
  // Non-US \, Application
  { firstUsage: 0x64, scancodes: [0x56, 0xe05d] },
  // Keypad =, F13 to F24
  { firstUsage: 0x67, scancodes: [0x59, 0x64, 0x65, 0x66, 0x67, 0x68, 0x69, 0x6a, 0x6b, 0x6c, 0x6d, 0x6e, 0x76] },
  // Ro, Katakana/Hiragana, Yen, Henkan, Muhenkan
  { firstUsage: 0x87, scancodes: [0x73, 0x70, 0x7d, 0x79, 0x7b] },
  // Left, then right: Control, Shift, Alt, GUI
  { firstUsage: 0xe0, scancodes: [0x1d, 0x2a, 0x38, 0xe05b, 0xe01d, 0x36, 0xe038, 0xe05c] },
];

const SCANCODES_BY_USAGE = new Map(
  USAGE_RUNS.flatMap(({ firstUsage, scancodes }) =>
    scancodes.map((scancode, index) => [firstUsage + index, scancode] as const),
  ),
);

const FIRST_MODIFIER_USAGE = 0xe0;
/** Caps Lock, Scroll Lock, Pause and Num Lock. */
const TOGGLE_USAGES = [0x39, 0x47, 0x48, 0x53];

/** Returns null for a key that a PC keyboard does not have. */
export function getUsageScancode(hidUsage: number): number | null {
  return SCANCODES_BY_USAGE.get(hidUsage) ?? null;
}

export function isRepeatingUsage(hidUsage: number): boolean {
  return hidUsage < FIRST_MODIFIER_USAGE && !TOGGLE_USAGES.includes(hidUsage);
}
