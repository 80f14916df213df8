import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Decodes a text file as UTF-8, or as UTF-16 when its BOM says so. The BOM is removed. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8');
}
