/** Formats `1 host` or `1,200 hosts`. `noun` must take a plain `s` in the plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}
