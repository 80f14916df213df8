import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const MB = 1024 * 1024;

/** Jest compares large buffers slowly, and prints them on failure. */
export function hashBytes(bytes: string | Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function hashFile(filePath: string): string {
  return hashBytes(readFileSync(filePath));
}
