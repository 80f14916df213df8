import type { SessionKind } from '@/domain/session';
import { createPaneLayout, listSessionIds } from '@/domain/split-layout';
import type { AppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { createId } from '@/state/ids';
import { isSessionActive } from '../connection/session';
import { getSession, sessionsAtom } from '../connection/session-atoms';
import { connectSession, removeSession } from '../connection/session-lifecycle';
import { startSession } from './start-session';
import {
  activeTabAtom,
  activeTabIdAtom,
  getTab,
  getTabOfSession,
  isHostListCollapsedAtom,
  isWorkspaceInFrontAtom,
  showRequestCountAtom,
  tabsAtom,
  updateTab,
  type Tab,
} from './workspace-state';

export interface OpenHostOptions {
  /** Defaults to the host's protocol. */
  kind?: SessionKind;
  /** Opens another tab even when the host has one. */
  newTab?: boolean;
}

/** Shows the host's pane, reconnecting it if it has ended, or opens a tab when there is none. */
export function openHost(context: AppContext, hostId: string, options: OpenHostOptions = {}): void {
  const host = context.store.get(hostsAtom).get(hostId);
  if (!host) {
    return;
  }
  const kind = options.kind ?? host.protocol;
  const sessionId = options.newTab ? null : findSessionId(context, hostId, kind);
  const tab = sessionId && getTabOfSession(context, sessionId);

  if (tab) {
    updateTab(context, tab.id, { activeSessionId: sessionId });
    showTab(context, tab.id);
    reconnectIfEnded(context, sessionId);
  } else {
    addTab(context, kind, startSession(context, kind, hostId));
  }
}

/** Prefers a live session to an ended one, and the active pane to the others. */
function findSessionId({ store }: AppContext, hostId: string, kind: SessionKind): string | null {
  const sessions = store
    .get(sessionsAtom)
    .filter((session) => session.hostId === hostId && session.kind === kind);
  const liveSessions = sessions.filter(isSessionActive);
  const candidates = liveSessions.length > 0 ? liveSessions : sessions;
  const activeSessionId = store.get(activeTabAtom)?.activeSessionId;
  return (candidates.find(({ id }) => id === activeSessionId) ?? candidates.at(-1))?.id ?? null;
}

function reconnectIfEnded(context: AppContext, sessionId: string): void {
  const session = getSession(context, sessionId);
  if (session && !isSessionActive(session)) {
    connectSession(context, sessionId);
  }
}

function addTab(context: AppContext, kind: SessionKind, sessionId: string): void {
  const tab: Tab = {
    id: createId(context),
    kind,
    customTitle: null,
    layout: createPaneLayout(sessionId),
    activeSessionId: sessionId,
    isMaximized: false,
    isBroadcastEnabled: false,
  };
  context.store.set(tabsAtom, (tabs) => [...tabs, tab]);
  showTab(context, tab.id);
}

/** Activates the tab and brings the workspace into view from any screen. */
export function showTab({ store }: AppContext, tabId: string): void {
  store.set(activeTabIdAtom, tabId);
  store.set(isWorkspaceInFrontAtom, true);
  store.set(showRequestCountAtom, (count) => count + 1);
}

/** Wraps around at both ends. */
export function showAdjacentTab(context: AppContext, offset: 1 | -1): void {
  const tabs = context.store.get(tabsAtom);
  const activeIndex = tabs.findIndex(({ id }) => id === context.store.get(activeTabIdAtom));
  const tab = tabs.at((activeIndex + offset) % tabs.length);
  if (tab) {
    showTab(context, tab.id);
  }
}

/** A blank `title` restores the host's name. */
export function renameTab(context: AppContext, tabId: string, title: string): void {
  updateTab(context, tabId, { customTitle: title.trim() || null });
}

export function countLivePanes(context: AppContext, tabId: string): number {
  const tab = getTab(context, tabId);
  const sessionIds = tab ? listSessionIds(tab.layout) : [];
  return context.store
    .get(sessionsAtom)
    .filter((session) => sessionIds.includes(session.id) && isSessionActive(session)).length;
}

/** Ends the tab's sessions and activates its neighbour. After the last tab the host list returns. */
export function closeTab(context: AppContext, tabId: string): void {
  const { store } = context;
  const tab = getTab(context, tabId);
  if (!tab) {
    return;
  }
  const tabIndex = store.get(tabsAtom).indexOf(tab);
  const remainingTabs = store.get(tabsAtom).filter(({ id }) => id !== tabId);

  if (store.get(activeTabIdAtom) === tabId) {
    store.set(activeTabIdAtom, (remainingTabs[tabIndex] ?? remainingTabs.at(-1))?.id ?? null);
  }
  store.set(tabsAtom, remainingTabs);
  if (remainingTabs.length === 0) {
    store.set(isWorkspaceInFrontAtom, false);
    store.set(isHostListCollapsedAtom, false);
  }
  listSessionIds(tab.layout).forEach((sessionId) => removeSession(context, sessionId));
}
