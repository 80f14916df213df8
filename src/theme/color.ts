/** Splits `#rrggbb` into red, green and blue, each 0 to 255. */
export function parseHexColor(hexColor: string): [number, number, number] {
  const value = Number.parseInt(hexColor.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseHexColor(hexColor).join(', ')}, ${opacity})`;
}
