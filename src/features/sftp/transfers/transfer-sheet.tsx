import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SheetFrame } from '@/components/ui/sheet-frame';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { summarizeTransfers, type Transfer } from '@/domain/transfer';
import { formatTransferSummary } from '@/domain/transfer-text';
import { QueueActions } from './queue-actions';
import { TransferList } from './transfer-list';

/** The share of the window's height that the list may take. */
const LIST_HEIGHT_RATIO = 0.55;

interface TransferSheetProps {
  sessionId: string;
  transfers: readonly Transfer[];
  onClose: () => void;
}

export function TransferSheet({ sessionId, transfers, onClose }: TransferSheetProps): ReactElement {
  const { height } = useLayout();
  const summary = summarizeTransfers(transfers);
  return (
    <SheetFrame label="Transfers" variant="prompt" onClose={onClose}>
      <View className="shrink gap-3 p-4">
        <View className="flex-row items-center gap-3 pl-1">
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="headline">
              Transfers
            </Text>
            <Text variant="footnote" tone="muted">
              {formatTransferSummary(summary)}
            </Text>
          </View>
          <IconButton label="Close" icon={X} variant="card" onPress={onClose} />
        </View>
        <View className="shrink overflow-hidden rounded-card bg-card">
          <TransferList
            sessionId={sessionId}
            transfers={transfers}
            isWide={false}
            maxHeight={height * LIST_HEIGHT_RATIO}
          />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <QueueActions sessionId={sessionId} summary={summary} variant="tinted" />
        </View>
      </View>
    </SheetFrame>
  );
}
