import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

const BYTE_ORDER_MARK = '\ufeff';

/** Decodes a text file as UTF-8, or as UTF-16 when its BOM says so. The BOM is removed. */
export function decodeText(bytes: Uint8Array): string {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const isBigEndian = bytes[0] === 0xfe && bytes[1] === 0xff;
  const text =
    isLittleEndian || isBigEndian ? decodeUtf16(bytes, isLittleEndian) : utf8toStringLoose(bytes);
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
}

// Hermes has no UTF-16 TextDecoder, and Metro resolves @exodus/bytes/utf16.js to a path that the
// package does not export.
function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) =>
    String.fromCharCode(view.getUint16(2 * index, isLittleEndian)),
  ).join('');
}
