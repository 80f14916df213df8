import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { CardSegment } from '@/components/ui/card-segment';
import { useLayout } from '@/components/ui/use-layout';
import { searchHosts, type SearchEntry } from '@/domain/host-search';
import type { TreeRow } from '@/domain/host-tree';
import { searchIndexAtom, visibleRowsAtom } from '@/state/host-lists';
import { FolderItem } from './folder-item';
import { HostItem } from './host-item';

/** In a regular window the workspace's key bar overlaps the bottom of the list. */
const KEY_BAR_CLEARANCE = 80;

type ListRow = TreeRow | SearchEntry;

interface HostTreeProps {
  /** Blank shows the tree. Anything else shows the matching hosts as a flat list. */
  query: string;
  header: ReactElement;
  footer: ReactElement;
  emptyState: ReactElement;
}

export function HostTree({ query, header, footer, emptyState }: HostTreeProps): ReactElement {
  const { isCompact, contentBottomPadding } = useLayout();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const treeRows = useAtomValue(visibleRowsAtom);
  const searchIndex = useAtomValue(searchIndexAtom);
  const rows = useMemo<ListRow[]>(
    () => (query.trim() === '' ? treeRows : searchHosts(searchIndex, query)),
    [query, searchIndex, treeRows],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => (row.type === 'folder' ? `folder:${row.folder.id}` : row.host.id)}
      getItemType={(row) => row.type}
      renderItem={({ item, index }) => (
        <CardSegment
          index={index}
          rowCount={rows.length}
          className={isCompact ? undefined : 'bg-background p-0'}
        >
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: isCompact ? 16 : 12,
        paddingBottom: contentBottomPadding + (isCompact ? 0 : KEY_BAR_CLEARANCE),
      }}
    />
  );
}

function renderRow(row: ListRow): ReactElement {
  switch (row.type) {
    case 'folder':
      return <FolderItem {...row} />;
    case 'host':
      return <HostItem host={row.host} depth={row.depth} />;
    case 'result':
      return <HostItem host={row.host} depth={0} folderPath={row.folderPath} />;
  }
}
