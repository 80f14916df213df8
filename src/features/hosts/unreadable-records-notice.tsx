import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useDialogs } from '@/components/ui/dialogs';
import { Notice, NoticeButton } from '@/components/ui/notice';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import { formatCount } from '@/domain/count-text';
import { useAppContext } from '@/state/app-context';
import {
  folderCollection,
  hostCollection,
  keyCollection,
  knownHostCollection,
  rdpCertPinCollection,
} from '@/state/collections';
import { settingsRecord } from '@/state/settings';
import {
  discardUnreadableRecords,
  unreadableRecordsAtom,
} from '@/state/storage/unreadable-records';

const NOUNS_BY_COLLECTION_NAME = new Map([
  [hostCollection.name, 'host'],
  [folderCollection.name, 'folder'],
  [keyCollection.name, 'key'],
  [knownHostCollection.name, 'trusted host key'],
  [rdpCertPinCollection.name, 'pinned certificate'],
  [settingsRecord.collection.name, 'settings record'],
]);

export function UnreadableRecordsNotice(): ReactElement | null {
  const context = useAppContext();
  const dialogs = useDialogs();
  const runAction = useFailureToast();
  const records = useAtomValue(unreadableRecordsAtom);
  if (records.length === 0) {
    return null;
  }

  const collectionNames = records.map((record) => record.collectionName);
  const nouns = collectionNames.map((name) => NOUNS_BY_COLLECTION_NAME.get(name) ?? 'other item');
  const summary = [...new Set(nouns)]
    .map((noun) => formatCount(nouns.filter((other) => other === noun).length, noun))
    .join(', ');

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete the unreadable data?',
      message: `This deletes ${summary} for good. If a newer version of Fairlead saved it, update the app instead.`,
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardUnreadableRecords(context, collectionNames);
    }
  }

  return (
    <Notice
      tone="warning"
      title="Some saved data couldn’t be read"
      message={`This affects ${summary}. Nothing was deleted, and restarting or updating the app may fix it.`}
      className="mb-3"
    >
      <NoticeButton
        title="Delete unreadable data"
        variant="destructive"
        onPress={() => void runAction(handleDiscard)}
      />
    </Notice>
  );
}
