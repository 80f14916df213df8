import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { useBackHandler } from '@/components/ui/use-back-handler';
import type { FileBrowser } from './use-file-browser';

export function FilterBar({ browser }: { browser: FileBrowser }): ReactElement {
  const closeFilter = (): void => browser.setQuery(null);
  useBackHandler(closeFilter, browser.isActive);

  return (
    <View className="flex-row items-center pb-1.5 pl-3 pr-0.5">
      <SearchField
        autoFocus={browser.query === ''}
        placeholder="Filter by name"
        value={browser.query ?? ''}
        onChangeText={browser.setQuery}
        className="flex-1 bg-background"
      />
      <Button title="Cancel" variant="plain" size="small" onPress={closeFilter} />
    </View>
  );
}
