import { formatOctalMode, formatSymbolicMode, octalModeSchema } from './file-mode';

describe('formatSymbolicMode', () => {
  it.each([
    ['640', 'rw-r-----'],
    ['4755', 'rwsr-xr-x'],
    ['2644', 'rw-r-Sr--'],
    ['1777', 'rwxrwxrwt'],
  ])('formats %s as %s', (octalText, expected) => {
    expect(formatSymbolicMode(parseInt(octalText, 8))).toBe(expected);
  });
});

describe('octalModeSchema', () => {
  it.each([0, 0o44, 0o644, 0o7777])('parses the formatted mode %d', (mode) => {
    expect(octalModeSchema.parse(formatOctalMode(mode))).toBe(mode);
  });

  it.each(['', '64', '648', '07777', 'rwx'])('rejects "%s"', (text) => {
    expect(octalModeSchema.safeParse(text).success).toBe(false);
  });
});
