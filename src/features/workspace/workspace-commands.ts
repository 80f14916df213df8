import type { Dialogs } from '@/components/ui/dialogs';
import type { SplitDirection } from '@/domain/split-layout';
import type { WorkspaceShortcut } from '@/domain/terminal-shortcuts';
import { requestHost } from '@/sessions/feature-prompts';
import {
  activateAdjacentPane,
  closePane,
  splitPane,
  togglePaneMaximized,
} from '@/sessions/workspace/panes';
import { openHost, renameTab, showAdjacentTab } from '@/sessions/workspace/tabs';
import type { TabSummary } from '@/sessions/workspace/workspace-state';
import type { AppContext } from '@/state/app-context';

export async function promptNewTab(context: AppContext): Promise<void> {
  const host = await requestHost(context, { title: 'New tab', protocol: null });
  if (host) {
    openHost(context, host.id, { newTab: true });
  }
}

export async function promptSplitHost(
  context: AppContext,
  sessionId: string,
  direction: SplitDirection,
): Promise<void> {
  const host = await requestHost(context, { title: 'Open in a new pane', protocol: 'ssh' });
  if (host) {
    splitPane(context, sessionId, direction, host.id);
  }
}

export async function promptRenameTab(
  context: AppContext,
  dialogs: Dialogs,
  tab: TabSummary,
): Promise<void> {
  const title = await dialogs.askText({
    title: 'Rename tab',
    subtitle: 'Leave it empty to use the host’s name.',
    label: 'Name',
    initialValue: tab.title,
    confirmTitle: 'Rename',
  });
  if (title !== null) {
    renameTab(context, tab.id, title);
  }
}

/** The action of each hardware shortcut. `sessionId` is the pane that received the keys. */
export const SHORTCUT_ACTIONS: Record<
  WorkspaceShortcut,
  (context: AppContext, sessionId: string) => void
> = {
  newTab: (context) => void promptNewTab(context),
  closePane,
  nextTab: (context) => showAdjacentTab(context, 1),
  previousTab: (context) => showAdjacentTab(context, -1),
  splitVertically: (context, sessionId) => splitPane(context, sessionId, 'vertical'),
  splitHorizontally: (context, sessionId) => splitPane(context, sessionId, 'horizontal'),
  nextPane: (context, sessionId) => activateAdjacentPane(context, sessionId, 1),
  previousPane: (context, sessionId) => activateAdjacentPane(context, sessionId, -1),
  toggleMaximize: togglePaneMaximized,
};
