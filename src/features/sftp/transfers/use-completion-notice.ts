import { useEffect, useEffectEvent, useRef } from 'react';
import { useToast } from '@/components/ui/toast';
import { formatCount } from '@/domain/count-text';
import type { TransferSummary } from '@/domain/transfer';
import { useServices } from '@/state/app-context';

/** Plays a haptic when the queue drains, and adds a toast if the tab is not on screen. */
export function useCompletionNotice(
  summary: TransferSummary,
  hostName: string,
  isActive: boolean,
): void {
  const toast = useToast();
  const { haptics } = useServices();
  const { done, failed } = summary;
  const isBusy = summary.queued + summary.running > 0;
  // Transfers of earlier batches stay in the queue, and must not be announced again.
  const announcedRef = useRef({ done, failed });

  const announceCompletion = useEffectEvent(() => {
    const failedCount = failed - announcedRef.current.failed;
    const doneCount = done - announcedRef.current.done;
    if (failedCount > 0 || doneCount > 0) {
      haptics.playEffect(failedCount > 0 ? 'error' : 'success');
    }
    if (!isActive && failedCount > 0) {
      toast.showError(`${hostName}: ${formatCount(failedCount, 'transfer')} failed`);
    } else if (!isActive && doneCount > 0) {
      toast.showSuccess(`${hostName}: ${formatCount(doneCount, 'transfer')} finished`);
    }
  });

  useEffect(() => {
    if (isBusy) {
      // Retry and Clear finished remove transfers that were announced.
      const announced = announcedRef.current;
      announcedRef.current = {
        done: Math.min(announced.done, done),
        failed: Math.min(announced.failed, failed),
      };
    } else {
      announceCompletion();
      announcedRef.current = { done, failed };
    }
  }, [isBusy, done, failed]);
}
