import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/count-text';
import { joinDetails } from '@/domain/file-text';
import { useTheme } from '@/theme/theme-context';
import { hasReadableDirectory } from './pane-transfers';
import type { FileBrowser } from './use-file-browser';
import type { FileCommands } from './use-file-commands';

function describeListing({ listing, visibleEntries, query }: FileBrowser): string {
  if (listing?.status !== 'complete') {
    return listing?.status === 'failed' ? '' : 'Loading…';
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
  const isBusy = task !== null || browser.listing?.status === 'partial';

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
