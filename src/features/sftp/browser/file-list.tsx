import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { mergeClasses } from '@/components/ui/class-names';
import type { FileEntry } from '@/domain/file-entry';
import { useTheme } from '@/theme/theme-context';
import { findVisibleRowIndex } from '../drag/drag-geometry';
import { useDragGesture } from '../drag/use-drag-gesture';
import { isEntryHighlighted, type FileDrag } from '../drag/use-file-drag';
import type { Columns } from './columns';
import { FileRow } from './file-row';
import { ListingState } from './listing-state';
import type { FileBrowser } from './use-file-browser';
import type { FileMenus } from './use-file-menus';

/** The height of an empty state with its icon and a button. */
const FULL_STATE_HEIGHT = 240;
const BORDER_WIDTH = 1;
const DISCONNECTED_OPACITY = 0.55;

interface FileListProps {
  browser: FileBrowser;
  columns: Columns;
  menus: FileMenus;
  drag: FileDrag;
}

/** The rows of one directory. It must be a direct child of the pane, for the drag's geometry. */
export function FileList({ browser, columns, menus, drag }: FileListProps): ReactElement {
  const { colors } = useTheme();
  const { side, directory, query, sortOrder, selectedNames, visibleEntries } = browser;
  const { geometry } = drag;
  const listRef = useRef<FlashListRef<FileEntry>>(null);
  const [height, setHeight] = useState(0);
  const gesture = useDragGesture(drag, side, menus.showEntryMenu);
  const isComplete = browser.listing?.status === 'complete';
  const isOverflowing = visibleEntries.length * columns.rowHeight > height;
  const isStale = !browser.isAvailable && visibleEntries.length > 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    geometry.updatePane(side, { scrollOffset: 0 });
  }, [directory, query, sortOrder, geometry, side]);

  const scrollToExitedChild = useEffectEvent(() => {
    const index = visibleEntries.findIndex(({ name }) => name === browser.exitedChildName);
    if ((index + 1) * columns.rowHeight > height) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  });

  useEffect(() => {
    if (isComplete) {
      scrollToExitedChild();
    }
  }, [directory, isComplete]);

  useEffect(() => {
    geometry.updatePane(side, {
      scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
      findRowIndex: (contentY) => findVisibleRowIndex(listRef.current, contentY),
    });
    return () => geometry.updatePane(side, { listHeight: 0 });
  }, [geometry, side]);

  return (
    <View
      className={mergeClasses(
        'flex-1 border-b',
        isOverflowing || selectedNames ? 'border-border' : 'border-transparent',
      )}
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        geometry.updatePane(side, { listTop: layout.y, listHeight: layout.height });
      }}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1"
          style={{ opacity: isStale ? DISCONNECTED_OPACITY : 1 }}
        >
          <FlashList
            ref={listRef}
            data={visibleEntries}
            keyExtractor={(entry) => entry.name}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onScroll={({ nativeEvent }) =>
              geometry.updatePane(side, { scrollOffset: nativeEvent.contentOffset.y })
            }
            onContentSizeChange={(_width, contentHeight) =>
              geometry.updatePane(side, { contentHeight })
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
              <View style={{ minHeight: height - BORDER_WIDTH }}>
                <ListingState
                  browser={browser}
                  columns={columns}
                  isShort={height < FULL_STATE_HEIGHT}
                />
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
