import { groupByKey } from '../record-maps';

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
    const candidatesByKey = groupByKey(
      [...storedRecords.values()].filter(({ id }) => !matchedIds.has(id)),
      (record) => getKey(record, storedRecords),
    );
    for (const record of importedRecords.values()) {
      if (candidatesByKey.size > 0 && !storedIds.has(record.id)) {
        const storedId = candidatesByKey.get(getKey(record, importedRecords))?.shift()?.id;
        if (storedId !== undefined) {
          storedIds.set(record.id, storedId);
        }
      }
    }
  }
  return storedIds;
}
