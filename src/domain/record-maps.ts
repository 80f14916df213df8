export function indexById<Item extends { id: string }>(
  records: readonly Item[],
): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Each group keeps the order of `items`. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
