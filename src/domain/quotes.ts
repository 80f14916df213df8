/** Reverts the typographic quotation marks that keyboards and editors substitute. */
export function straightenQuotes(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}
