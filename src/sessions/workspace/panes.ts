import {
  canSplit,
  insertPane,
  listSessionIds,
  removePane,
  setSplitRatio,
  type SplitDirection,
  type SplitPath,
} from '@/domain/split-layout';
import type { AppContext } from '@/state/app-context';
import { getSession } from '../connection/session-atoms';
import { removeSession } from '../connection/session-lifecycle';
import { startSession } from './start-session';
import { closeTab, showTab } from './tabs';
import { getTab, getTabOfSession, updateTab } from './workspace-state';

/**
 * Opens a pane beside or below the pane of `sessionId`, on `hostId` or else on the same host.
 * A narrow window then hides the host list. Does nothing when the tab already has MAX_PANE_COUNT panes.
 */
export function splitPane(
  context: AppContext,
  sessionId: string,
  direction: SplitDirection,
  hostId?: string,
): void {
  const tab = getTabOfSession(context, sessionId);
  const session = getSession(context, sessionId);
  if (!tab || !session || !canSplit(tab.layout)) {
    return;
  }
  const newSessionId = startSession(context, tab.kind, hostId ?? session.hostId);
  updateTab(context, tab.id, {
    layout: insertPane(tab.layout, sessionId, direction, newSessionId),
    activeSessionId: newSessionId,
    isMaximized: false,
  });
  showTab(context, tab.id);
}

/** Ends the pane's session. Closing the only pane closes its tab. */
export function closePane(context: AppContext, sessionId: string): void {
  const tab = getTabOfSession(context, sessionId);
  if (!tab) {
    return;
  }
  const layout = removePane(tab.layout, sessionId);
  const previousIndex = Math.max(listSessionIds(tab.layout).indexOf(sessionId) - 1, 0);
  const neighborId = layout && listSessionIds(layout)[previousIndex];
  if (!neighborId) {
    closeTab(context, tab.id);
    return;
  }
  updateTab(context, tab.id, {
    layout,
    activeSessionId: tab.activeSessionId === sessionId ? neighborId : tab.activeSessionId,
    isMaximized: false,
    isBroadcastEnabled: tab.isBroadcastEnabled && layout.type === 'split',
  });
  removeSession(context, sessionId);
}

export function activatePane(context: AppContext, sessionId: string): void {
  const tab = getTabOfSession(context, sessionId);
  if (tab && tab.activeSessionId !== sessionId) {
    updateTab(context, tab.id, { activeSessionId: sessionId });
  }
}

/** Activates the pane after or before `sessionId`, wrapping around at both ends. */
export function activateAdjacentPane(context: AppContext, sessionId: string, offset: 1 | -1): void {
  const tab = getTabOfSession(context, sessionId);
  const sessionIds = tab ? listSessionIds(tab.layout) : [];
  const adjacentId = sessionIds.at((sessionIds.indexOf(sessionId) + offset) % sessionIds.length);
  if (adjacentId) {
    activatePane(context, adjacentId);
  }
}

export function togglePaneMaximized(context: AppContext, sessionId: string): void {
  const tab = getTabOfSession(context, sessionId);
  if (tab?.layout.type === 'split') {
    updateTab(context, tab.id, { activeSessionId: sessionId, isMaximized: !tab.isMaximized });
  }
}

export function resizeSplit(
  context: AppContext,
  tabId: string,
  path: SplitPath,
  ratio: number,
): void {
  const tab = getTab(context, tabId);
  if (tab) {
    updateTab(context, tabId, { layout: setSplitRatio(tab.layout, path, ratio) });
  }
}
