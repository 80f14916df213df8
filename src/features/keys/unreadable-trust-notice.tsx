import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useDialogs } from '@/components/ui/dialogs';
import { Notice, NoticeButton } from '@/components/ui/notice';
import { useToast } from '@/components/ui/toast';
import { formatCount } from '@/domain/count-text';
import { useAppContext } from '@/state/app-context';
import { discardUnreadableRecords } from '@/state/storage/unreadable-records';
import { TRUST_COLLECTION_NAMES, unreadableTrustCountAtom } from './trusted-host-atoms';

/** Offers to remove the trust records that failed to load, which block connections. */
export function UnreadableTrustNotice(): ReactElement | null {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const recordCount = useAtomValue(unreadableTrustCountAtom);

  async function askToDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove unreadable records?',
      message:
        'The servers they belonged to will look new, so check each fingerprint before you trust it.',
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardUnreadableRecords(context, TRUST_COLLECTION_NAMES).then(
        () => toast.showSuccess('Unreadable records removed'),
        () => toast.showError('Couldn’t remove the records. Try again.'),
      );
    }
  }

  if (recordCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`${formatCount(recordCount, 'record')} can’t be read`}
      message="Fairlead blocks any connection that it can’t check against your trusted hosts."
      className="mb-2.5"
    >
      <NoticeButton
        title="Remove unreadable records"
        variant="destructive"
        onPress={() => void askToDiscard()}
      />
    </Notice>
  );
}
