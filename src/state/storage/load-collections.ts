import type { AppContext } from '../app-context';
import { getStorageKey, type Collection, type StoredRecord } from './collection';
import { getStore } from './stores';
import { unreadableSourceAtom, type UnreadableRecord } from './unreadable-records';

/** Replaces the atoms of `collections` with the stored records. Rejects if a store cannot be read. */
export async function loadCollections(
  context: AppContext,
  collections: readonly Collection[],
): Promise<void> {
  const [keyValueStoreKeys, keychainKeys] = await Promise.all([
    getStore(context, 'keyValueStore').listKeys(),
    getStore(context, 'keychain').listKeys(),
  ]);
  const keysByStore = { keyValueStore: keyValueStoreKeys, keychain: keychainKeys };
  const results = await Promise.all(
    collections.map((collection) =>
      readCollection(context, collection, keysByStore[collection.storeName]),
    ),
  );
  for (const { collection, records } of results) {
    context.store.set(collection.sourceAtom, records);
  }
  context.store.set(
    unreadableSourceAtom,
    results.flatMap((result) => result.unreadableRecords),
  );
}

async function readCollection(
  context: AppContext,
  collection: Collection,
  storeKeys: readonly string[],
) {
  const { name: collectionName, storeName } = collection;
  const keyPrefix = getStorageKey(collection, '');
  const keys = storeKeys.filter((key) => key.startsWith(keyPrefix));
  const entries = keys.length > 0 ? await getStore(context, storeName).readValues(keys) : [];

  const records = new Map<string, StoredRecord>();
  const unreadableRecords: UnreadableRecord[] = [];
  for (const [storageKey, storedValue] of entries) {
    if (storedValue === null) {
      continue;
    }
    const record = collection.decodeRecord(storedValue);
    if (record && getStorageKey(collection, record.id) === storageKey) {
      records.set(record.id, record);
    } else {
      unreadableRecords.push({ collectionName, storeName, storageKey, storedValue });
    }
  }
  return { collection, records, unreadableRecords };
}
