import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/card';
import type { Transfer } from '@/domain/transfer';
import { sortTransfers } from './sort-transfers';
import { TransferRow } from './transfer-row';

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
        data={sortTransfers(transfers)}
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
