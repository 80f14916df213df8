import { atom } from 'jotai';
import { getHostName } from '@/domain/host';
import type { SessionKind, SessionState } from '@/domain/session';
import { listSessionIds, type SplitLayout } from '@/domain/split-layout';
import type { AppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { sessionsAtom } from '../connection/session-atoms';

export interface Tab {
  id: string;
  kind: SessionKind;
  /** Null shows the name of the first pane's host. */
  customTitle: string | null;
  layout: SplitLayout;
  activeSessionId: string;
  /** The active pane fills the tab. The other panes keep running. */
  isMaximized: boolean;
  /** "Type in all panes". It is false while the tab has one pane. */
  isBroadcastEnabled: boolean;
}

export interface TabSummary {
  id: string;
  kind: SessionKind;
  title: string;
  /** The host of the first pane. */
  hostId: string;
  /** The state of the active pane. */
  state: SessionState;
  paneCount: number;
}

export const tabsAtom = atom<Tab[]>([]);
export const activeTabIdAtom = atom<string | null>(null);

/** The user's choice in a window that has space for both the host list and the workspace. */
export const isHostListCollapsedAtom = atom(false);

/** In a window that has space for only one of them, whether the workspace is that one. */
export const isWorkspaceInFrontAtom = atom(false);

/** Increases with each `showTab`, so that the view can navigate to the workspace. */
export const showRequestCountAtom = atom(0);

export const activeTabAtom = atom(
  (get) => get(tabsAtom).find((tab) => tab.id === get(activeTabIdAtom)) ?? null,
);

export const activeHostIdAtom = atom((get) => {
  const sessionId = get(activeTabAtom)?.activeSessionId;
  return get(sessionsAtom).find((session) => session.id === sessionId)?.hostId ?? null;
});

export const tabSummariesAtom = atom((get) => {
  const sessions = new Map(get(sessionsAtom).map((session) => [session.id, session]));

  return get(tabsAtom).flatMap((tab): TabSummary[] => {
    const sessionIds = listSessionIds(tab.layout);
    const [firstSession] = sessionIds.map((sessionId) => sessions.get(sessionId));
    const activeSession = sessions.get(tab.activeSessionId);
    if (!firstSession || !activeSession) {
      return [];
    }
    // A session outlives the deletion of its host, and its last hop still holds the record.
    const host = get(hostsAtom).get(firstSession.hostId) ?? firstSession.hops.at(-1)?.host;
    return [
      {
        id: tab.id,
        kind: tab.kind,
        title: tab.customTitle ?? (host ? getHostName(host) : 'Deleted host'),
        hostId: firstSession.hostId,
        state: activeSession.state,
        paneCount: sessionIds.length,
      },
    ];
  });
});

export function getTab({ store }: AppContext, tabId: string): Tab | null {
  return store.get(tabsAtom).find((tab) => tab.id === tabId) ?? null;
}

export function getTabOfSession({ store }: AppContext, sessionId: string): Tab | null {
  return store.get(tabsAtom).find((tab) => listSessionIds(tab.layout).includes(sessionId)) ?? null;
}

export function updateTab({ store }: AppContext, tabId: string, changes: Partial<Tab>): void {
  store.set(tabsAtom, (tabs) =>
    tabs.map((tab) => (tab.id === tabId ? { ...tab, ...changes } : tab)),
  );
}
