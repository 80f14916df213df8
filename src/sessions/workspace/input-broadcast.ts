import { listSessionIds } from '@/domain/split-layout';
import type { AppContext } from '@/state/app-context';
import { getTabOfSession, updateTab, type Tab } from './workspace-state';

/** Maximising suspends the broadcast, so that no hidden pane receives input. */
export function isBroadcasting(tab: Tab): boolean {
  return tab.isBroadcastEnabled && !tab.isMaximized;
}

/** Toggles "Type in all panes" for the tab of `sessionId`. Does nothing unless the tab is split. */
export function toggleBroadcast(context: AppContext, sessionId: string): void {
  const tab = getTabOfSession(context, sessionId);
  if (tab?.layout.type === 'split') {
    updateTab(context, tab.id, { isBroadcastEnabled: !isBroadcasting(tab), isMaximized: false });
  }
}

/** Returns the other sessions that receive the user's input to `sessionId`. */
export function listBroadcastPeerIds(context: AppContext, sessionId: string): string[] {
  const tab = getTabOfSession(context, sessionId);
  return tab && isBroadcasting(tab)
    ? listSessionIds(tab.layout).filter((peerId) => peerId !== sessionId)
    : [];
}
