/** Pasted text can keep a BOM or a Markdown code fence. Line numbers are preserved. */
export function normalizeText(text: string): string {
  return text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/^```[\w-]*$/gm, '');
}
