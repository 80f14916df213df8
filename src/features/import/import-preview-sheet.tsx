import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { Notice, NoticeButton } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import { formatCount } from '@/domain/count-text';
import { listImportRecords } from '@/domain/import/import-records';
import { requestProUpgrade } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { importBackup } from '@/state/backup';
import { FREE_HOST_LIMIT } from '@/state/host-limit';
import type { ImportFile } from '@/state/read-import';
import { retryAfterUpgrade } from '../hosts/retry-after-upgrade';
import { countSkippedItems, formatCounts, listPreviewItems } from './preview-items';
import { PreviewRow } from './preview-row';
import { PreviewSummary } from './preview-summary';
import { useImportPreview } from './use-import-preview';
import { waitForPaint } from './wait-for-paint';

interface ImportPreviewSheetProps {
  file: ImportFile;
  onClose: () => void;
}

export function ImportPreviewSheet({ file, onClose }: ImportPreviewSheetProps): ReactElement {
  const context = useAppContext();
  const toast = useToast();
  const runWithFailureToast = useFailureToast();
  const preview = useImportPreview(file);
  const { plan, choices, remainingSlotCount } = preview;
  const [isImporting, setIsImporting] = useState(false);
  const items = useMemo(() => listPreviewItems(plan, file.skipped), [plan, file]);
  const records = useMemo(() => listImportRecords(plan, choices.hostIds), [plan, choices.hostIds]);

  const hostCount = records.hosts.length;
  const otherRecordsText = formatCounts({
    folder: records.folders.length,
    'startup command': records.hosts.filter((host) => host.startupCommand !== null).length,
    'trusted host key': records.knownHosts.length,
    'trusted certificate': records.rdpCertPins.length,
    snippet: records.snippets.length,
  });
  const hasOtherChanges =
    otherRecordsText !== '' || (plan.appearance !== null && choices.appliesAppearance);
  const isUpToDate = plan.newHosts.size === 0 && otherRecordsText === '' && !plan.appearance;

  async function importHosts(hostIds: ReadonlySet<string>): Promise<void> {
    setIsImporting(true);
    await waitForPaint();
    await runWithFailureToast(async () => {
      const result = await retryAfterUpgrade(context, () =>
        importBackup(context, file.contents, { ...choices, hostIds }),
      );
      if (result.status !== 'imported') {
        return;
      }
      onClose();
      if (result.hostCount > 0) {
        router.navigate('/hosts');
      }
      toast.showSuccess(
        `Imported ${result.hostCount > 0 ? formatCount(result.hostCount, 'host') : 'the backup'}`,
      );
    });
    setIsImporting(false);
  }

  const footer = isUpToDate ? (
    <Button title="Done" variant="secondary" onPress={onClose} />
  ) : (
    <>
      {otherRecordsText !== '' && (
        <Text variant="footnote" tone="muted" className="text-center">
          {`Includes ${otherRecordsText}`}
        </Text>
      )}
      <Button
        title={formatImportTitle(hostCount, remainingSlotCount)}
        disabled={hostCount === 0 && !hasOtherChanges}
        isBusy={isImporting}
        onPress={() => void importHosts(choices.hostIds)}
      />
    </>
  );

  const summary = (
    <PreviewSummary file={file} plan={plan}>
      {isUpToDate && (
        <Notice
          title="Nothing to add"
          message={
            countSkippedItems(plan, file.skipped) > 0
              ? 'Everything in this file is already here or was skipped. The reasons are below.'
              : 'You already have everything in this file.'
          }
        />
      )}
      {plan.newHosts.size > remainingSlotCount && (
        <Notice
          title={`The free plan holds ${FREE_HOST_LIMIT} hosts`}
          message={
            remainingSlotCount > 0
              ? `There’s room for ${remainingSlotCount} more. Pick what fits: jump hosts count too.`
              : 'There’s no room for more. Unlock Pro, or delete a host first.'
          }
        >
          {file.uncertainHostIds.size > 0 ? (
            <NoticeButton
              title="Unlock Pro"
              onPress={() => void requestProUpgrade(context, 'hostLimit')}
            />
          ) : (
            <NoticeButton
              title="Unlock Pro and import all"
              disabled={isImporting}
              onPress={() => void importHosts(new Set(plan.newHosts.keys()))}
            />
          )}
        </Notice>
      )}
    </PreviewSummary>
  );

  return (
    <EditorSheet title="Import Preview" isScrollable={false} footer={footer} onClose={onClose}>
      <FlashList
        data={items}
        extraData={choices}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={summary}
        renderItem={({ item }) => <PreviewRow item={item} preview={preview} />}
      />
    </EditorSheet>
  );
}

function formatImportTitle(hostCount: number, remainingSlotCount: number): string {
  if (hostCount === 0) {
    return 'Import';
  }
  const action = hostCount > remainingSlotCount ? 'Unlock Pro to import' : 'Import';
  return `${action} ${formatCount(hostCount, 'host')}`;
}
