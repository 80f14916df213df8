import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useAppContext } from '@/state/app-context';
import { hasReadableDirectory, startPaneTransfer, TRANSFER_ACTIONS } from './pane-transfers';
import type { FileBrowser } from './use-file-browser';
import type { FileMenus } from './use-file-menus';

interface SelectionBarProps {
  browser: FileBrowser;
  destination: FileBrowser;
  menus: FileMenus;
}

/** Replaces the footer in selection mode. */
export function SelectionBar({ browser, destination, menus }: SelectionBarProps): ReactElement {
  const context = useAppContext();
  const { selectedEntries: entries, visibleEntries } = browser;
  const { title, icon } = TRANSFER_ACTIONS[browser.side];
  const isAllSelected = entries.length === visibleEntries.length;
  const endSelection = (): void => browser.selectEntries(null);
  useBackHandler(endSelection, browser.isActive);

  return (
    <View className="flex-row items-center p-1">
      <IconButton label="Done" icon={X} iconSize={18} onPress={endSelection} />
      <Text role="status" variant="footnote" numberOfLines={2} className="flex-1 font-medium">
        {entries.length.toLocaleString('en-GB')} selected
      </Text>
      <Button
        title={isAllSelected ? 'None' : 'All'}
        variant="plain"
        size="small"
        className="min-w-11 px-2"
        onPress={() => browser.selectEntries(isAllSelected ? [] : visibleEntries)}
      />
      <IconButton
        label="More for selection"
        icon={Ellipsis}
        disabled={entries.length === 0}
        onPress={() => menus.showEntryMenu(entries)}
      />
      <Button
        title={title}
        icon={icon}
        size="small"
        className="ml-1 rounded-tile"
        disabled={entries.length === 0 || !hasReadableDirectory(destination)}
        onPress={() => startPaneTransfer(context, { source: browser, destination, entries })}
      />
    </View>
  );
}
