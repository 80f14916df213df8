import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Size } from './geometry';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** 8 bits per channel, RGBA, and the default compression, filter and interlace methods. */
const RGBA_FORMAT = Uint8Array.of(8, 6, 0, 0, 0);
const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const ADLER_MODULUS = 65_521;
const CRC_POLYNOMIAL = 0xedb88320;

/**
 * Encodes RGBA rows as an uncompressed PNG, because `Image` cannot show raw pixels. Each row is
 * one stored deflate block, so `width` must be below 16384.
 */
export function encodePngDataUri({ width, height }: Size, pixels: Uint8Array): string {
  const rowByteCount = width * 4;
  const rows = Array.from({ length: height }, (_, rowIndex) => {
    // The leading zero is the row's filter type.
    const row = new Uint8Array(1 + rowByteCount);
    row.set(pixels.subarray(rowIndex * rowByteCount, (rowIndex + 1) * rowByteCount), 1);
    return row;
  });
  const blocks = rows.flatMap((row, rowIndex) => [
    createBlockHeader(row.length, rowIndex === height - 1),
    row,
  ]);
  const checksum = encodeUint32(computeAdler32(concatBytes(...rows)));
  const file = concatBytes(
    SIGNATURE,
    createChunk('IHDR', encodeUint32(width), encodeUint32(height), RGBA_FORMAT),
    createChunk('IDAT', ZLIB_HEADER, ...blocks, checksum),
    createChunk('IEND'),
  );
  return `data:image/png;base64,${base64.encode(file)}`;
}

function createBlockHeader(byteCount: number, isFinal: boolean): Uint8Array {
  return Uint8Array.of(Number(isFinal), byteCount, byteCount >> 8, ~byteCount, ~byteCount >> 8);
}

function createChunk(type: string, ...parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(utf8ToBytes(type), ...parts);
  const length = encodeUint32(body.length - type.length);
  return concatBytes(length, body, encodeUint32(computeCrc32(body)));
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function computeAdler32(bytes: Uint8Array): number {
  let low = 1;
  let high = 0;
  for (const byte of bytes) {
    low = (low + byte) % ADLER_MODULUS;
    high = (high + low) % ADLER_MODULUS;
  }
  return (high << 16) | low;
}

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
    }
  }
  return ~crc;
}
