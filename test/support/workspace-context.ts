import { openHost, type OpenHostOptions } from '@/sessions/workspace/tabs';
import { activeTabAtom, type Tab } from '@/sessions/workspace/workspace-state';
import type { AppContext } from '@/state/app-context';
import { createTestContext } from './test-context';
import { createTestHost, storeTestRecords } from './test-records';

/** A context with the SSH hosts `web` and `db`. Their sessions stay live, waiting for Trust. */
export async function createWorkspaceContext() {
  const context = createTestContext();
  const hosts = [createTestHost({ id: 'web' }), createTestHost({ id: 'db' })];
  await storeTestRecords(context, { hosts });
  return context;
}

export function getActiveTab({ store }: AppContext): Tab {
  const tab = store.get(activeTabAtom);
  if (!tab) {
    throw new Error('expected an active tab, found none');
  }
  return tab;
}

export function openTab(context: AppContext, hostId: string, options?: OpenHostOptions): Tab {
  openHost(context, hostId, options);
  return getActiveTab(context);
}
