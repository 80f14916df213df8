import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { isTransferActive, type Transfer } from '@/domain/transfer';
import { formatTransferStatus } from '@/domain/transfer-text';
import { cancelTransfer, retryTransfer } from '@/sessions/sftp/transfers';
import { useAppContext } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { useShareFile } from '../use-share-file';
import { ProgressBar } from './progress-bar';

/** An active transfer has no icon of its own: it shows the arrow of its direction. */
const STATE_STYLES = {
  queued: { icon: null, tone: 'muted' },
  running: { icon: null, tone: 'primary' },
  done: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'destructive' },
  cancelled: { icon: CircleSlash, tone: 'muted' },
} as const;

interface TransferProps {
  sessionId: string;
  transfer: Transfer;
}

interface TransferRowProps extends TransferProps {
  /** Puts the name, the bar and the status on one line. */
  isWide: boolean;
}

export const TransferRow = memo(function TransferRow(props: TransferRowProps): ReactElement {
  const { sessionId, transfer, isWide } = props;
  const { name, state, direction, bytesDone, bytesTotal } = transfer;
  const { colors } = useTheme();
  const { icon, tone } = STATE_STYLES[state];
  const Icon = icon ?? (direction === 'up' ? ArrowUp : ArrowDown);
  const hasProgress = state === 'running' && !transfer.isAwaitingAnswer && !transfer.isDirectory;

  return (
    <View role="group" aria-label={name} className="ml-4 flex-row items-center gap-3 pr-1">
      <View>
        <Icon size={19} color={colors[tone]} />
      </View>
      <View
        className={
          isWide
            ? 'min-h-12 flex-1 flex-row items-center gap-3 py-1.5'
            : 'min-h-[60px] flex-1 justify-center gap-1 py-2'
        }
      >
        <Text numberOfLines={1} ellipsizeMode="middle" className={isWide ? 'w-[30%]' : 'w-full'}>
          {name}
        </Text>
        {hasProgress && (
          <ProgressBar
            label={name}
            bytesDone={bytesDone}
            bytesTotal={bytesTotal}
            className={isWide ? 'flex-1' : 'my-0.5'}
          />
        )}
        <Text
          variant="footnote"
          tone={state === 'failed' ? 'destructive' : 'muted'}
          className={isWide && hasProgress ? 'min-w-[250px] text-right' : 'shrink'}
          style={{ fontVariant: hasProgress ? ['tabular-nums'] : [] }}
        >
          {formatTransferStatus(transfer)}
        </Text>
      </View>
      <View className={isWide ? 'min-w-16 items-end' : 'min-w-11'}>
        <TransferAction sessionId={sessionId} transfer={transfer} />
      </View>
    </View>
  );
});

function TransferAction({ sessionId, transfer }: TransferProps): ReactElement | null {
  const context = useAppContext();
  const shareFile = useShareFile();

  if (isTransferActive(transfer)) {
    const cancel = (): void => cancelTransfer(context, sessionId, transfer.id);
    return <IconButton label="Cancel" icon={X} iconSize={18} onPress={cancel} />;
  }
  if (transfer.state !== 'done') {
    const retry = (): void => retryTransfer(context, sessionId, transfer.id);
    return <Button title="Retry" variant="plain" size="small" onPress={retry} />;
  }
  if (transfer.direction === 'down' && !transfer.isDirectory) {
    const share = (): void => shareFile(transfer.localPath);
    return <IconButton label="Share" icon={Share} iconSize={18} onPress={share} />;
  }
  return null;
}
