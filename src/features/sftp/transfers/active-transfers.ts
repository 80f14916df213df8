import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { Dialogs } from '@/components/ui/dialogs';
import { formatCount } from '@/domain/count-text';
import { isTransferActive } from '@/domain/transfer';
import { getTransfersAtom, stopTransfers } from '@/sessions/sftp/transfers';
import { tabsAtom } from '@/sessions/workspace/workspace-state';
import { useAppContext, type AppContext } from '@/state/app-context';

/** The number of a tab's queued and running transfers. It is 0 for other kinds of session. */
export function useActiveTransferCount(tabId: string): number {
  const context = useAppContext();
  const countAtom = useMemo(
    () =>
      atom((get) => {
        const tab = get(tabsAtom).find(({ id }) => id === tabId);
        const transfers = tab ? get(getTransfersAtom(context, tab.activeSessionId)) : [];
        return transfers.filter(isTransferActive).length;
      }),
    [context, tabId],
  );
  return useAtomValue(countAtom);
}

/** Resolves true at once when closing the session would cancel no transfer. */
export async function confirmCancelTransfers(
  context: AppContext,
  dialogs: Dialogs,
  sessionId: string,
): Promise<boolean> {
  const transfers = context.store.get(getTransfersAtom(context, sessionId));
  const activeCount = transfers.filter(isTransferActive).length;
  if (activeCount === 0) {
    return true;
  }
  const isConfirmed = await dialogs.confirm({
    title: `Cancel ${formatCount(activeCount, 'transfer')}?`,
    message: 'Closing this tab stops what is still being copied. Finished files are kept.',
    confirmTitle: 'Cancel and close',
    cancelTitle: 'Keep transferring',
    isDestructive: true,
  });
  if (isConfirmed) {
    await stopTransfers(context, sessionId);
  }
  return isConfirmed;
}
