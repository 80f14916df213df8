import { z } from 'zod';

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

/** A name that the user types for a new or renamed entry. */
export const fileNameSchema = z
  .string()
  .refine((name) => name.trim() !== '', { error: 'Enter a name.', abort: true })
  .refine((name) => !name.includes('/'), { error: 'A name can’t contain “/”.', abort: true })
  .refine(isSafeFileName, 'Choose another name.')
  .refine((name) => countBytes(name) <= MAX_NAME_BYTE_COUNT, 'This name is too long.');

/** Appends `suffix`, and shortens `stem` as far as the name length limit requires. */
export function appendNameSuffix(stem: string, suffix: string): string {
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

/** The name of a second copy: `dump.sql.gz` becomes `dump 2.sql.gz`. */
export function getNumberedName(name: string, copyNumber: number, isDirectory: boolean): string {
  const extensionMatch = /^(.+?)((?:\.(?:tar|sql|log))?\.\w{0,7}[a-z]\w{0,7})$/i.exec(name);
  const [, stem = name, extension = ''] = (isDirectory ? null : extensionMatch) ?? [];
  return appendNameSuffix(stem, ` ${copyNumber}${extension}`);
}
