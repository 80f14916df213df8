import type { Dialogs } from '@/components/ui/dialogs';
import { closeTab, countLivePanes } from '@/sessions/workspace/tabs';
import { getTab, type TabSummary } from '@/sessions/workspace/workspace-state';
import type { AppContext } from '@/state/app-context';
import { getSessionView } from './session-views';

/** Asks first when more than one live session would end, or when its view says so. */
export async function requestCloseTab(
  context: AppContext,
  dialogs: Dialogs,
  tab: TabSummary,
): Promise<void> {
  const sessionId = getTab(context, tab.id)?.activeSessionId;
  const { confirmClose } = getSessionView(tab.kind);
  if (sessionId && confirmClose && !(await confirmClose(context, dialogs, sessionId))) {
    return;
  }
  const livePaneCount = countLivePanes(context, tab.id);
  const isConfirmed =
    livePaneCount <= 1 ||
    (await dialogs.confirm({
      title: `Close ${tab.title}?`,
      message: `This ends ${livePaneCount} sessions and the programs running in them.`,
      confirmTitle: `Close ${livePaneCount} sessions`,
      isDestructive: true,
    }));
  if (isConfirmed) {
    closeTab(context, tab.id);
  }
}
