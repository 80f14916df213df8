import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { FileEntry } from '@/domain/file-entry';
import { useTheme } from '@/theme/theme-context';
import { findVisibleRowIndex } from '../drag/drag-geometry';
import { isEntryHighlighted, useDragGesture, type FileDrag } from '../drag/use-file-drag';
import type { Columns } from './columns';
import { FileRow } from './file-row';
import { ListingState } from './listing-state';
import type { FileBrowser } from './use-file-browser';
import type { FileMenus } from './use-file-menus';

/** The height of an empty state with its icon and a button. */
const FULL_STATE_HEIGHT = 240;

interface FileListProps {
  browser: FileBrowser;
  columns: Columns;
  menus: FileMenus;
  drag: FileDrag;
}

/** The rows of one directory. It must be a direct child of the pane, for the drag's geometry. */
export function FileList({ browser, columns, menus, drag }: FileListProps): ReactElement {
  const { colors } = useTheme();
  const { side, directory, query, sortOrder, selectedNames } = browser;
  const { geometry } = drag;
  const listRef = useRef<FlashListRef<FileEntry>>(null);
  const [height, setHeight] = useState(0);
  const gesture = useDragGesture(drag, side, menus.showEntryMenu);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    geometry.updatePane(side, { scrollOffset: 0 });
  }, [directory, query, sortOrder, geometry, side]);

  useEffect(() => {
    geometry.updatePane(side, {
      findRowIndex: (contentY) => findVisibleRowIndex(listRef.current, contentY),
    });
    return () => geometry.updatePane(side, { listHeight: 0 });
  }, [geometry, side]);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        geometry.updatePane(side, { listTop: layout.y, listHeight: layout.height });
      }}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <FlashList
            ref={listRef}
            data={browser.visibleEntries}
            keyExtractor={(entry) => entry.name}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onScroll={({ nativeEvent }) =>
              geometry.updatePane(side, { scrollOffset: nativeEvent.contentOffset.y })
            }
            refreshControl={
              <RefreshControl
                refreshing={browser.isRefreshing}
                tintColor={colors.muted}
                colors={[colors.primary]}
                progressBackgroundColor={colors.raised}
                onRefresh={browser.refresh}
              />
            }
            ListEmptyComponent={
              <View style={{ minHeight: height }}>
                <ListingState browser={browser} isLow={height < FULL_STATE_HEIGHT} />
              </View>
            }
            renderItem={({ item }) => (
              <FileRow
                entry={item}
                columns={columns}
                isSelected={selectedNames?.has(item.name)}
                isHighlighted={isEntryHighlighted(drag.state, side, item.name)}
                onPress={() =>
                  selectedNames ? browser.toggleSelected(item) : menus.openEntry(item)
                }
              />
            )}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
