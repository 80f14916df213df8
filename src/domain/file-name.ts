import { z } from 'zod';
import { normalizeForSearch } from './names';

/** NAME_MAX of APFS, ext4 and f2fs. */
const MAX_NAME_BYTE_COUNT = 255;

export const PART_SUFFIX = '.part';

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Whether joining `name` to a directory yields a direct child of that directory. */
export function isSafeFileName(name: string): boolean {
  return name !== '' && name !== '.' && name !== '..' && !/[/\0]/.test(name);
}

/** Whether a Windows server, which also splits at backslashes, would resolve `name` upwards. */
export function hasWindowsTraversal(name: string): boolean {
  return name.split('\\').includes('..');
}

/** A name that the user types for a new or renamed entry. */
export const fileNameSchema = z
  .string()
  .refine((name) => name.trim() !== '', { error: 'Enter a name.', abort: true })
  .refine((name) => !name.includes('/'), { error: 'A name can’t contain “/”.', abort: true })
  .refine(isSafeFileName, 'Choose another name.')
  .refine((name) => countBytes(name) <= MAX_NAME_BYTE_COUNT, 'This name is too long.');

/** Appends `suffix`, and shortens `stem` as far as the name length limit requires. */
export function appendNameSuffix(stem: string, suffix: string): string {
  // A UTF-16 unit takes at most 3 bytes, so most names need no encoding.
  if ((stem.length + suffix.length) * 3 <= MAX_NAME_BYTE_COUNT) {
    return stem + suffix;
  }
  const characters = Array.from(stem);
  while (characters.length > 0 && countBytes(characters.join('') + suffix) > MAX_NAME_BYTE_COUNT) {
    characters.pop();
  }
  return characters.join('') + suffix;
}

/** The name under which a download is written until it is complete. */
export function getPartName(name: string): string {
  const partName = appendNameSuffix(name, PART_SUFFIX);
  // Shortening can turn a name of the maximum length that ends in .part into itself.
  return partName === name ? appendNameSuffix(name, `~${PART_SUFFIX}`) : partName;
}

/**
 * Names with the same key may be written to the same file. Windows and macOS ignore case, APFS
 * ignores Unicode normalization, and a download of `a` writes `a.part`.
 */
export function getCollisionKey(name: string): string {
  return normalizeForSearch(getPartName(name)).replace(/(\.part)+$/, '');
}

/** The name of a second copy: `dump.sql.gz` becomes `dump 2.sql.gz`. */
export function getNumberedName(name: string, copyNumber: number, isDirectory: boolean): string {
  const extensionMatch = /^(.+?)((?:\.(?:tar|sql|log))?\.\w{0,7}[a-z]\w{0,7})$/i.exec(name);
  const [, stem = name, extension = ''] = (isDirectory ? null : extensionMatch) ?? [];
  return appendNameSuffix(stem, ` ${copyNumber}${extension}`);
}
