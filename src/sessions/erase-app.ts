import type { AppContext } from '@/state/app-context';
import { eraseAllData } from '@/state/erase-data';
import { cancelFeaturePrompts } from './feature-prompts';
import { deleteContents } from './sftp/delete-entry';
import { closeTab } from './workspace/tabs';
import { tabsAtom } from './workspace/workspace-state';

/** Ends every session and prompt, then deletes everything that the app has stored. */
export async function eraseApp(context: AppContext): Promise<void> {
  for (const tab of context.store.get(tabsAtom)) {
    closeTab(context, tab.id);
  }
  cancelFeaturePrompts(context);
  // The lock goes last, so that a failure leaves no document unprotected.
  const { fileSystem, sharing } = context.services;
  await sharing.deleteSharedTextFiles();
  await deleteContents({ files: fileSystem, side: 'local' }, fileSystem.documentsDirectory);
  await eraseAllData(context);
}
