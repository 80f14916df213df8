import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { summarizeTransfers, type Transfer } from '@/domain/transfer';
import { formatTransferSummary } from '@/domain/transfer-text';
import { getTransfersAtom } from '@/sessions/sftp/transfers';
import { useAppContext } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { ProgressBar } from './progress-bar';
import { QueueActions } from './queue-actions';
import { TransferList } from './transfer-list';
import { TransferSheet } from './transfer-sheet';
import { useCompletionNotice } from './use-completion-notice';

/** Three or five rows and a half: the half shows that the list scrolls. */
const INLINE_LIST_MAX_HEIGHTS = { regular: 172, tall: 270 };
const TALL_WINDOW_MIN_HEIGHT = 1000;

interface TransferPanelProps {
  sessionId: string;
  hostName: string;
  /** The tab is on screen. */
  isActive: boolean;
  /** Lists the transfers under the panes. Otherwise a bar opens them in a sheet. */
  isInline: boolean;
}

/** The transfer queue of one session. It takes no space while the queue is empty. */
export function TransferPanel(props: TransferPanelProps): ReactElement | null {
  const { sessionId, hostName, isActive, isInline } = props;
  const transfers = useAtomValue(getTransfersAtom(useAppContext(), sessionId));
  useCompletionNotice(summarizeTransfers(transfers), hostName, isActive);

  if (transfers.length === 0) {
    return null;
  }
  const Queue = isInline ? InlineQueue : QueueBar;
  return (
    <View role="region" aria-label="Transfers" className="overflow-hidden rounded-card bg-card">
      <Queue sessionId={sessionId} transfers={transfers} />
    </View>
  );
}

interface QueueProps {
  sessionId: string;
  transfers: readonly Transfer[];
}

function InlineQueue({ sessionId, transfers }: QueueProps): ReactElement {
  const isTall = useLayout().height >= TALL_WINDOW_MIN_HEIGHT;
  const [isExpanded, setIsExpanded] = useState(true);
  const summary = summarizeTransfers(transfers);
  return (
    <>
      <View className="min-h-12 flex-row items-center pl-4 pr-1">
        <QueueTitle transfers={transfers} />
        <QueueActions sessionId={sessionId} summary={summary} variant="plain" />
        <IconButton
          label={isExpanded ? 'Hide transfers' : 'Show transfers'}
          icon={isExpanded ? ChevronDown : ChevronUp}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded ? (
        <>
          <Divider />
          <TransferList
            isWide
            sessionId={sessionId}
            transfers={transfers}
            maxHeight={INLINE_LIST_MAX_HEIGHTS[isTall ? 'tall' : 'regular']}
          />
        </>
      ) : (
        <QueueProgress transfers={transfers} />
      )}
    </>
  );
}

function QueueBar({ sessionId, transfers }: QueueProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-2 px-4 active:bg-foreground/10"
        style={{ minHeight: isShort ? 44 : 52 }}
      >
        <QueueTitle transfers={transfers} />
        <ChevronUp size={20} color={colors.muted} />
      </Pressable>
      <QueueProgress transfers={transfers} />
      {isSheetOpen && (
        <TransferSheet
          sessionId={sessionId}
          transfers={transfers}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function QueueTitle({ transfers }: Pick<QueueProps, 'transfers'>): ReactElement {
  const summary = summarizeTransfers(transfers);
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <Text variant="label" className="font-semibold">
        Transfers
      </Text>
      {summary.failed > 0 && <View className="-mr-1 h-2 w-2 rounded-full bg-destructive" />}
      <Text variant="footnote" tone="muted" numberOfLines={1} className="flex-1">
        {formatTransferSummary(summary)}
      </Text>
    </View>
  );
}

/** The progress of the whole queue, along the bottom edge, while anything runs. */
function QueueProgress({ transfers }: Pick<QueueProps, 'transfers'>): ReactElement | null {
  if (!transfers.some(({ state }) => state === 'running')) {
    return null;
  }
  const counted = transfers.filter(({ state }) => state !== 'failed' && state !== 'cancelled');
  return (
    <ProgressBar
      label="All transfers"
      bytesDone={counted.reduce((sum, { bytesDone }) => sum + bytesDone, 0)}
      bytesTotal={counted.reduce((sum, { bytesTotal }) => sum + bytesTotal, 0)}
      className="absolute bottom-1.5 left-4 right-4 h-[3px]"
    />
  );
}
