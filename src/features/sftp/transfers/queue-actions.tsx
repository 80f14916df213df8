import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import type { TransferSummary } from '@/domain/transfer';
import {
  cancelAllTransfers,
  clearFinishedTransfers,
  retryFailedTransfers,
} from '@/sessions/sftp/transfers';
import { useAppContext } from '@/state/app-context';

interface QueueActionsProps {
  sessionId: string;
  summary: TransferSummary;
  variant: 'plain' | 'tinted';
}

/** The buttons that apply to the whole queue. A single transfer has its own Cancel and Retry. */
export function QueueActions({ sessionId, summary, variant }: QueueActionsProps): ReactElement {
  const context = useAppContext();
  const { queued, running, done, failed, cancelled, skipped } = summary;
  const actions = [
    { title: 'Retry failed', isShown: failed > 1, onPress: retryFailedTransfers },
    { title: 'Cancel all', isShown: queued + running > 1, onPress: cancelAllTransfers },
    {
      title: 'Clear finished',
      isShown: done + failed + cancelled + skipped > 0,
      onPress: clearFinishedTransfers,
    },
  ];

  return (
    <>
      {actions
        .filter(({ isShown }) => isShown)
        .map(({ title, onPress }) => (
          <Button
            key={title}
            title={title}
            variant={variant}
            size="small"
            className={variant === 'tinted' ? 'grow' : 'px-2.5'}
            onPress={() => onPress(context, sessionId)}
          />
        ))}
    </>
  );
}
