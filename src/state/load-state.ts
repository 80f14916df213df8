import { ALL_COLLECTIONS } from './all-collections';
import type { AppContext } from './app-context';
import { deleteUnusedImages } from './custom-images';
import { erasePreviousInstallation } from './erase-data';
import { deleteOrphanedSecrets } from './secrets';
import { initializeSettings } from './settings';
import { loadCollections } from './storage/load-collections';
import { enqueueWrite } from './storage/write-queue';

/** Loads every stored record. Rejects when a store cannot be read, and can then be retried. */
export async function loadState(context: AppContext, colorScheme: 'dark' | 'light'): Promise<void> {
  await enqueueWrite(context, async () => {
    await erasePreviousInstallation(context);
    await loadCollections(context, ALL_COLLECTIONS);
  });
  await initializeSettings(context, colorScheme);
}

/** Deletes unreferenced secrets and images, and the last shared backup. No screen waits for it. */
export async function deleteOrphans(context: AppContext): Promise<void> {
  // If this fails, the next launch tries again.
  await enqueueWrite(context, () => deleteOrphanedSecrets(context, ALL_COLLECTIONS)).catch(
    () => undefined,
  );
  await context.services.sharing.deleteSharedTextFiles().catch(() => undefined);
  await deleteUnusedImages(context);
}
