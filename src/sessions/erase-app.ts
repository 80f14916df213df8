import type { AppContext } from '@/state/app-context';
import { eraseAllData } from '@/state/load-state';
import { cancelFeaturePrompts } from './feature-prompts';
import { closeTab } from './workspace/tabs';
import { tabsAtom } from './workspace/workspace-state';

/** Ends every session and prompt, then deletes everything that the app has stored. */
export async function eraseApp(context: AppContext): Promise<void> {
  for (const tab of context.store.get(tabsAtom)) {
    closeTab(context, tab.id);
  }
  cancelFeaturePrompts(context);
  await eraseAllData(context);
}
