import { HID_USAGES_BY_CODE } from '../../dev/desktop/hid-usages';
import { getCharacterScancodes, getUsageScancode, SCANCODES } from './scancodes';

function getCodeScancode(code: string): number | null {
  return getUsageScancode(HID_USAGES_BY_CODE.get(code) ?? 0);
}

describe('getUsageScancode', () => {
  it('agrees with getCharacterScancodes on every letter and digit', () => {
    for (const character of 'abcdefghijklmnopqrstuvwxyz0123456789') {
      const code = /\d/.test(character) ? `Digit${character}` : `Key${character.toUpperCase()}`;
      expect([getCodeScancode(code)]).toEqual(getCharacterScancodes(character));
    }
  });

  it('agrees with SCANCODES on every key that has the same name', () => {
    const entries = Object.entries(SCANCODES).filter(([key]) => HID_USAGES_BY_CODE.has(key));
    expect(entries.map(([key]) => [key, getCodeScancode(key)])).toEqual(entries);
  });

  it.each([
    ['ControlRight', 0xe01d],
    ['AltRight', 0xe038],
    ['MetaLeft', 0xe05b],
    ['NumpadEnter', 0xe01c],
    ['Numpad0', 0x52],
    ['IntlBackslash', 0x56],
  ])('maps %s', (code, expectedScancode) => {
    expect(getCodeScancode(code)).toBe(expectedScancode);
  });

  it('returns null for the volume key', () => {
    expect(getUsageScancode(0x80)).toBeNull();
  });
});

describe('getCharacterScancodes', () => {
  it('adds Shift to a shifted character', () => {
    expect(getCharacterScancodes('?')).toEqual([SCANCODES.Shift, 0x35]);
  });

  it.each(['é', 'qw', ''])('returns null for "%s"', (text) => {
    expect(getCharacterScancodes(text)).toBeNull();
  });
});
