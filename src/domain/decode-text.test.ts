import { decodeText } from './decode-text';

describe('decodeText', () => {
  it.each([
    ['UTF-8', [0x61, 0xc3, 0xa9]],
    ['UTF-8 with a BOM', [0xef, 0xbb, 0xbf, 0x61, 0xc3, 0xa9]],
    ['UTF-16LE with a BOM', [0xff, 0xfe, 0x61, 0, 0xe9, 0]],
    ['UTF-16BE with a BOM', [0xfe, 0xff, 0, 0x61, 0, 0xe9]],
  ])('decodes %s', (_encoding, bytes) => {
    expect(decodeText(Uint8Array.from(bytes))).toBe('aé');
  });

  it('decodes a UTF-16 surrogate pair', () => {
    expect(decodeText(Uint8Array.of(0xff, 0xfe, 0x3d, 0xd8, 0x80, 0xde))).toBe('🚀');
  });

  it('marks the odd last byte of truncated UTF-16 with U+FFFD', () => {
    expect(decodeText(Uint8Array.of(0xff, 0xfe, 0x61, 0, 0x62))).toBe('a\ufffd');
  });
});
