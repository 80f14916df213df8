import type { AppContext } from './app-context';
import {
  folderCollection,
  hostCollection,
  keyCollection,
  knownHostCollection,
  rdpCertPinCollection,
} from './collections';
import { customImageCollection, deleteUnusedImages } from './custom-images';
import { lockRecord } from './lock/lock-record';
import { deleteOrphanedSecrets, isSecretRef } from './secrets';
import { initializeSettings, settingsRecord } from './settings';
import { snippetCollection } from './snippets';
import { getStorageKey, type Collection, type StoreName } from './storage/collection';
import { loadCollections } from './storage/load-collections';
import { getStore } from './storage/stores';
import { enqueueWrite } from './storage/write-queue';

const COLLECTIONS: readonly Collection[] = [
  hostCollection,
  folderCollection,
  keyCollection,
  knownHostCollection,
  rdpCertPinCollection,
  customImageCollection,
  snippetCollection,
  settingsRecord.collection,
  lockRecord.collection,
];

/** Loads every stored record. Rejects when a store cannot be read, and can then be retried. */
export async function loadState(context: AppContext, colorScheme: 'dark' | 'light'): Promise<void> {
  await enqueueWrite(context, async () => {
    await erasePreviousInstallation(context);
    await loadCollections(context, COLLECTIONS);
  });
  await initializeSettings(context, colorScheme);
}

/** Deletes unreferenced secrets and images, and the last shared backup. No screen waits for it. */
export async function deleteOrphans(context: AppContext): Promise<void> {
  // If this fails, the next launch tries again.
  await enqueueWrite(context, () => deleteOrphanedSecrets(context, COLLECTIONS)).catch(
    () => undefined,
  );
  await context.services.sharing.deleteSharedTextFiles().catch(() => undefined);
  await deleteUnusedImages(context);
}

/** Deletes every record and secret, and resets the atoms. */
export function eraseAllData(context: AppContext): Promise<void> {
  return enqueueWrite(context, async () => {
    // The keychain holds the lock, so it is last: a failure leaves no unprotected records.
    await eraseStore(context, 'keyValueStore');
    await eraseStore(context, 'keychain');
    await loadCollections(context, COLLECTIONS);
  });
}

/** iOS keeps keychain items after an uninstall, including the lock of that installation. */
async function erasePreviousInstallation(context: AppContext): Promise<void> {
  const { installMarker, keyValueStore } = context.services;
  if (await installMarker.checkExists()) {
    return;
  }
  // An uninstall also empties the key-value store. If it has records, only the marker was lost.
  const keys = await keyValueStore.listKeys();
  const keyPrefixes = COLLECTIONS.map((collection) => getStorageKey(collection, ''));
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
