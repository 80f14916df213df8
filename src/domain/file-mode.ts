import { z } from 'zod';

/** Each class's three bits start at `shift`. `specialBit` is shown in its execute position. */
export const PERMISSION_CLASSES = [
  { title: 'Owner', shift: 6, specialBit: 0o4000, specialLetter: 's' },
  { title: 'Group', shift: 3, specialBit: 0o2000, specialLetter: 's' },
  { title: 'Others', shift: 0, specialBit: 0o1000, specialLetter: 't' },
] as const;

export const PERMISSION_BITS = { Read: 4, Write: 2, Execute: 1 } as const;

/** Formats `mode` as `ls -l` does, without the type: `rwxr-xr-x`. */
export function formatSymbolicMode(mode: number): string {
  return PERMISSION_CLASSES.map(({ shift, specialBit, specialLetter }) => {
    const hasBit = (bit: number): boolean => (mode & (bit << shift)) !== 0;
    const { Read, Write, Execute } = PERMISSION_BITS;
    const executeLetters =
      (mode & specialBit) === 0 ? ['x', '-'] : [specialLetter, specialLetter.toUpperCase()];
    return [
      hasBit(Read) ? 'r' : '-',
      hasBit(Write) ? 'w' : '-',
      executeLetters[hasBit(Execute) ? 0 : 1],
    ].join('');
  }).join('');
}

export function formatOctalMode(mode: number): string {
  return mode.toString(8).padStart(3, '0');
}

/** Parses a typed octal mode. */
export const octalModeSchema = z
  .string()
  .trim()
  .regex(/^[0-7]{3,4}$/, 'Enter three or four digits from 0 to 7, such as 644.')
  .transform((text) => parseInt(text, 8));
