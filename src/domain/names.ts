/** Digit runs are padded to this length, which holds a 64-bit number or a timestamp in a name. */
const PADDED_DIGIT_COUNT = 20;

/** Removes case and accents. */
export function normalizeForSearch(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Most names are ASCII, and `normalize` is a slow native call on Hermes.
  return /^[\x20-\x7e]*$/.test(text)
    ? lowerCaseText
    : lowerCaseText.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

/** Sorts in natural order (web2 before web10), ignoring case and accents. */
export function sortByName<Item>(items: Iterable<Item>, getName: (item: Item) => string): Item[] {
  // Each key is computed once. Intl.Collator makes a native call per comparison on Hermes.
  const entries = Array.from(items, (item) => ({
    item,
    sortKey: normalizeForSearch(getName(item)).replace(/\d+/g, (digits) =>
      digits.padStart(PADDED_DIGIT_COUNT, '0'),
    ),
  }));
  entries.sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey !== b.sortKey)));
  return entries.map((entry) => entry.item);
}

/** Returns the first of `baseName`, `baseName 2`, … that is not in `usedNames`. */
export function getUnusedName(baseName: string, usedNames: readonly string[]): string {
  let name = baseName;
  for (let suffix = 2; usedNames.includes(name); suffix += 1) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}

/** Returns the first of `name copy`, `name copy 2`, … that is not in `usedNames`. */
export function getCopyName(name: string, usedNames: readonly string[]): string {
  return getUnusedName(`${name.replace(/ copy(?: \d+)?$/, '')} copy`, usedNames);
}
