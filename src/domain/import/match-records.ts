type RecordsById<Item> = ReadonlyMap<string, Item>;

/** `records` is the map that holds `record`, for keys that follow references. */
type GetMatchKey<Item> = (record: Item, records: RecordsById<Item>) => string;

/**
 * Pairs imported records with stored ones, one to one: by id, then by each of `keyGetters` in
 * turn. Returns the stored id by imported id.
 */
export function matchRecords<Item extends { id: string }>(
  importedRecords: RecordsById<Item>,
  storedRecords: RecordsById<Item>,
  keyGetters: readonly GetMatchKey<Item>[],
): Map<string, string> {
  const storedIds = new Map<string, string>();
  for (const getKey of [(record: Item) => record.id, ...keyGetters]) {
    const matchedIds = new Set(storedIds.values());
    const candidateIdsByKey = new Map<string, string[]>();
    for (const record of storedRecords.values()) {
      if (!matchedIds.has(record.id)) {
        const key = getKey(record, storedRecords);
        const candidateIds = candidateIdsByKey.get(key) ?? [];
        candidateIds.push(record.id);
        candidateIdsByKey.set(key, candidateIds);
      }
    }
    for (const record of importedRecords.values()) {
      if (candidateIdsByKey.size > 0 && !storedIds.has(record.id)) {
        const storedId = candidateIdsByKey.get(getKey(record, importedRecords))?.shift();
        if (storedId !== undefined) {
          storedIds.set(record.id, storedId);
        }
      }
    }
  }
  return storedIds;
}
