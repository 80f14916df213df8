import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { MAX_FONT_SCALE } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import type { FileDrag } from '../drag/use-file-drag';
import { ColumnHeader } from './column-header';
import { computeColumns } from './columns';
import { FileList } from './file-list';
import { FilterBar } from './filter-bar';
import { PaneFooter } from './pane-footer';
import { PaneToolbar, type PaneStacking } from './pane-toolbar';
import { SelectionBar } from './selection-bar';
import type { FileBrowser } from './use-file-browser';
import { useFileCommands } from './use-file-commands';
import { useFileMenus } from './use-file-menus';

interface FilePaneProps {
  browser: FileBrowser;
  /** The opposite pane. */
  destination: FileBrowser;
  drag: FileDrag;
  /** Null when the panes are side by side. */
  stacking: PaneStacking | null;
  /** The connection's state, drawn over the list. */
  overlay?: ReactNode;
}

/** One side of the SFTP screen: the device or the server. */
export function FilePane(props: FilePaneProps): ReactElement {
  const { browser, destination, drag, stacking, overlay } = props;
  const { side, query } = browser;
  const { isShort } = useLayout();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const columns = computeColumns(width, fontScale, side);
  const commands = useFileCommands(browser);
  const menus = useFileMenus(browser, destination, commands);
  const isCollapsed = stacking?.size === 'collapsed';
  const isSelecting = browser.selectedNames !== null && commands.task === null;

  return (
    <View
      role="region"
      aria-label={side === 'local' ? 'Device files' : 'Server files'}
      className={mergeClasses(
        'overflow-hidden rounded-card border-[1.5px] bg-card',
        isCollapsed ? 'flex-none' : 'flex-1',
        drag.state?.target?.side === side ? 'border-primary' : 'border-card',
      )}
      onLayout={({ nativeEvent: { layout } }) => {
        setWidth(layout.width);
        drag.geometry.updatePane(side, { frame: layout });
      }}
    >
      <PaneToolbar
        browser={browser}
        isWide={columns.hasDetailColumns}
        stacking={stacking}
        onCreateDirectory={commands.createDirectory}
        onShowMenu={menus.showDirectoryMenu}
      />
      {!isCollapsed && (
        <>
          {query !== null && <FilterBar browser={browser} />}
          {columns.hasDetailColumns && !isShort && (
            <ColumnHeader
              columns={columns}
              sortOrder={browser.sortOrder}
              onSort={browser.sortByKey}
            />
          )}
          <View className="h-px bg-border" />
          <FileList browser={browser} columns={columns} menus={menus} drag={drag} />
          {isSelecting && (
            <SelectionBar browser={browser} destination={destination} menus={menus} />
          )}
          {!isSelecting && browser.isAvailable && (
            <PaneFooter browser={browser} commands={commands} />
          )}
          {overlay}
        </>
      )}
    </View>
  );
}
