import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/card';
import type { Transfer, TransferState } from '@/domain/transfer';
import { TransferRow } from './transfer-row';

/** What needs attention comes first, so a long queue needs no scrolling. */
const STATE_ORDER: TransferState[] = ['running', 'failed', 'queued', 'done', 'cancelled'];
const MIN_ROW_HEIGHT = 48;

interface TransferListProps {
  sessionId: string;
  transfers: readonly Transfer[];
  isWide: boolean;
  maxHeight: number;
}

/** As high as its rows, up to `maxHeight`. */
export function TransferList(props: TransferListProps): ReactElement {
  const { sessionId, transfers, isWide, maxHeight } = props;
  const [rowsHeight, setRowsHeight] = useState(0);
  const height = Math.min(Math.max(rowsHeight, transfers.length * MIN_ROW_HEIGHT), maxHeight);

  return (
    <View className="shrink" style={{ height }}>
      <FlashList
        data={STATE_ORDER.flatMap((state) => transfers.filter((item) => item.state === state))}
        keyExtractor={(transfer) => transfer.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={(_width, contentHeight) => setRowsHeight(contentHeight)}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <TransferRow sessionId={sessionId} transfer={item} isWide={isWide} />
        )}
      />
    </View>
  );
}
