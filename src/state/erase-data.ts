import { ALL_COLLECTIONS } from './all-collections';
import type { AppContext } from './app-context';
import { isSecretRef } from './secrets';
import { getStorageKey, type StoreName } from './storage/collection';
import { loadCollections } from './storage/load-collections';
import { getStore } from './storage/stores';
import { enqueueWrite } from './storage/write-queue';

/** Deletes every record and secret, and resets the atoms. */
export function eraseAllData(context: AppContext): Promise<void> {
  return enqueueWrite(context, async () => {
    // The keychain holds the lock, so it is last: a failure leaves no unprotected records.
    await eraseStore(context, 'keyValueStore');
    await eraseStore(context, 'keychain');
    await loadCollections(context, ALL_COLLECTIONS);
  });
}

/** iOS keeps keychain items after an uninstall, including the lock of that installation. */
export async function erasePreviousInstallation(context: AppContext): Promise<void> {
  const { installMarker, keyValueStore } = context.services;
  if (await installMarker.checkExists()) {
    return;
  }
  // An uninstall also empties the key-value store. If it has records, only the marker was lost.
  const keys = await keyValueStore.listKeys();
  const keyPrefixes = ALL_COLLECTIONS.map((collection) => getStorageKey(collection, ''));
  if (!keys.some((key) => keyPrefixes.some((prefix) => key.startsWith(prefix)))) {
    await eraseStore(context, 'keychain');
  }
  await installMarker.createFile();
}

async function eraseStore(context: AppContext, storeName: StoreName): Promise<void> {
  const store = getStore(context, storeName);
  const keys = await store.listKeys();
  // Secrets go before the records that protect them, so that a failure leaves the lock on.
  const secretsFirst = [...keys].sort((a, b) => Number(isSecretRef(b)) - Number(isSecretRef(a)));
  if (keys.length > 0) {
    await store.removeValues(secretsFirst);
  }
}
