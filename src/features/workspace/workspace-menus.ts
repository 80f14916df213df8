import Columns2 from 'lucide-react-native/icons/columns-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';
import type { SheetAction } from '@/components/ui/action-sheet';
import type { Dialogs } from '@/components/ui/dialogs';
import { getHostName } from '@/domain/host';
import { canSplit, MAX_PANE_COUNT } from '@/domain/split-layout';
import { isSessionActive } from '@/sessions/connection/session';
import { getSession } from '@/sessions/connection/session-atoms';
import { closeSession, connectSession } from '@/sessions/connection/session-lifecycle';
import { splitPane } from '@/sessions/workspace/panes';
import type { Tab, TabSummary } from '@/sessions/workspace/workspace-state';
import type { AppContext } from '@/state/app-context';
import { requestCloseTab } from './request-close-tab';
import type { Overlays } from './session-view';
import { getSessionView } from './session-views';
import { promptNewTab, promptRenameTab, promptSplitHost } from './workspace-commands';

export function showSplitMenu(context: AppContext, dialogs: Dialogs, tab: Tab): void {
  const sessionId = tab.activeSessionId;
  const disabled = !canSplit(tab.layout);
  const actions: SheetAction[] = [
    {
      title: 'Split vertically',
      subtitle: 'This host, side by side',
      icon: Columns2,
      onSelect: () => splitPane(context, sessionId, 'vertical'),
    },
    {
      title: 'Split horizontally',
      subtitle: 'This host, stacked',
      icon: Rows2,
      onSelect: () => splitPane(context, sessionId, 'horizontal'),
    },
    {
      title: 'Another host, side by side…',
      icon: Columns2,
      onSelect: () => void promptSplitHost(context, sessionId, 'vertical'),
    },
    {
      title: 'Another host, stacked…',
      icon: Rows2,
      onSelect: () => void promptSplitHost(context, sessionId, 'horizontal'),
    },
  ];
  dialogs.showActions({
    title: 'Split pane',
    subtitle: disabled
      ? `A tab holds up to ${MAX_PANE_COUNT} panes. Close one, or open a new tab.`
      : undefined,
    actions: actions.map((action) => ({ ...action, disabled })),
  });
}

function listTabActions(context: AppContext, dialogs: Dialogs, tab: TabSummary): SheetAction[] {
  return [
    {
      title: 'Rename tab',
      icon: Pencil,
      onSelect: () => void promptRenameTab(context, dialogs, tab),
    },
    {
      title: 'Close tab',
      icon: X,
      isDestructive: true,
      onSelect: () => void requestCloseTab(context, dialogs, tab),
    },
  ];
}

export function showTabMenu(context: AppContext, dialogs: Dialogs, tab: TabSummary): void {
  dialogs.showActions({ title: tab.title, actions: listTabActions(context, dialogs, tab) });
}

/** The actions of the active pane, then those of its tab. */
export function showMoreMenu(
  context: AppContext,
  overlays: Overlays,
  tab: TabSummary,
  sessionId: string,
): void {
  const { dialogs } = overlays;
  const host = getSession(context, sessionId)?.hops.at(-1)?.host;
  const connectionAction: SheetAction = isSessionActive(tab)
    ? {
        title: 'Disconnect',
        icon: Unplug,
        onSelect: () => closeSession(context, sessionId, { type: 'user' }),
      }
    : { title: 'Reconnect', icon: Plug, onSelect: () => connectSession(context, sessionId) };

  dialogs.showActions({
    title: tab.title,
    subtitle: host && tab.paneCount > 1 ? `Active pane: ${getHostName(host)}` : undefined,
    actions: [
      ...getSessionView(tab.kind).listActions(context, overlays, sessionId),
      connectionAction,
      { title: 'New tab', icon: Plus, onSelect: () => void promptNewTab(context) },
      ...listTabActions(context, dialogs, tab),
    ],
  });
}
