import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { formatCount } from '@/domain/count-text';
import { joinDetails } from '@/domain/file-text';
import { useAppContext } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { hasReadableDirectory, startPaneTransfer, TRANSFER_ACTIONS } from './pane-transfers';
import type { FileBrowser } from './use-file-browser';
import type { FileCommands } from './use-file-commands';
import type { FileMenus } from './use-file-menus';

function describeListing({ listing, visibleEntries, query, isAvailable }: FileBrowser): string {
  if (listing?.status !== 'complete') {
    return isAvailable && listing?.status !== 'failed' ? 'Loading…' : '';
  }
  const totalCount = listing.entries.length;
  const hiddenCount = totalCount - visibleEntries.length;
  return query?.trim()
    ? `${visibleEntries.length.toLocaleString('en-GB')} of ${formatCount(totalCount, 'item')}`
    : joinDetails(
        formatCount(visibleEntries.length, 'item'),
        hiddenCount > 0 && `${hiddenCount.toLocaleString('en-GB')} hidden`,
      );
}

interface PaneFooterProps {
  browser: FileBrowser;
  commands: FileCommands;
}

export function PaneFooter({ browser, commands }: PaneFooterProps): ReactElement {
  const { colors } = useTheme();
  const { task } = commands;
  const isBusy = task !== null || (browser.isAvailable && browser.listing?.status === 'partial');

  return (
    <View className="min-h-11 flex-row items-center pl-4 pr-0.5">
      {isBusy && <ActivityIndicator aria-hidden color={colors.muted} className="mr-2" />}
      <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
        {task?.title ?? describeListing(browser)}
      </Text>
      {task && (
        <Button title="Stop" variant="plain" size="small" onPress={() => task.controller.abort()} />
      )}
      {!task && browser.side === 'local' && hasReadableDirectory(browser) && (
        <Button title="Add from Files" variant="plain" size="small" onPress={commands.addFiles} />
      )}
      {!task && browser.visibleEntries.length > 0 && (
        <Button
          title="Select"
          variant="plain"
          size="small"
          onPress={() => browser.selectEntries([])}
        />
      )}
    </View>
  );
}

interface SelectionBarProps {
  browser: FileBrowser;
  destination: FileBrowser;
  menus: FileMenus;
}

export function SelectionBar({ browser, destination, menus }: SelectionBarProps): ReactElement {
  const context = useAppContext();
  const { selectedEntries: entries, visibleEntries } = browser;
  const { title, icon } = TRANSFER_ACTIONS[browser.side];
  const isAllSelected = entries.length === visibleEntries.length;
  const endSelection = (): void => browser.selectEntries(null);
  useBackHandler(endSelection, browser.isActive);

  return (
    <View className="flex-row items-center border-t border-border p-1">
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
