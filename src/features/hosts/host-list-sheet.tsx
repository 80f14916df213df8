import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { HostRow } from '@/components/host-row';
import { CardSegment } from '@/components/ui/card-segment';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { SearchField } from '@/components/ui/search-field';
import type { Host } from '@/domain/host';
import { searchHosts } from '@/domain/host-search';
import { getHostSubtitle } from '@/domain/host-subtitle';
import { hostsAtom } from '@/state/collections';
import { searchIndexAtom } from '@/state/host-lists';
import { useTheme } from '@/theme/theme-context';
import { NoResults } from './no-results';

const ROW_HEIGHT = 70;
/** The search field, the list's padding and one `header` row. */
const FIXED_HEIGHT = 160;

interface HostListSheetProps {
  title: string;
  /** Takes the end of the sheet's header. */
  action?: ReactElement;
  onClose: () => void;
  isListed: (host: Host) => boolean;
  onSelect: (host: Host) => void;
  /** This host has a tick. */
  currentId?: string | null;
  header?: ReactElement;
  /** Shown when `isListed` accepts no host. */
  emptyState: ReactElement;
}

/** A sheet that lists hosts under a search field. */
export function HostListSheet({
  title,
  action,
  onClose,
  isListed,
  onSelect,
  currentId,
  header,
  emptyState,
}: HostListSheetProps): ReactElement {
  const { colors } = useTheme();
  const hosts = useAtomValue(hostsAtom);
  const entries = useAtomValue(searchIndexAtom).filter((entry) => isListed(entry.host));
  const [query, setQuery] = useState('');
  const results = searchHosts(entries, query);

  return (
    <EditorSheet
      title={title}
      action={action}
      isScrollable={false}
      contentHeight={FIXED_HEIGHT + entries.length * ROW_HEIGHT}
      onClose={onClose}
    >
      {entries.length > 0 && (
        <SearchField value={query} onChangeText={setQuery} className="mx-4 mb-3.5" />
      )}
      <FlashList
        data={results}
        keyExtractor={(entry) => entry.host.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={
          entries.length === 0 ? emptyState : <NoResults onClear={() => setQuery('')} />
        }
        renderItem={({ item: { host, folderPath }, index }) => (
          <CardSegment index={index} rowCount={results.length}>
            <HostRow
              host={host}
              subtitle={getHostSubtitle(host, hosts)}
              folderPath={folderPath}
              trailing={
                host.id === currentId && (
                  <Check aria-label="Current" size={20} color={colors.primary} />
                )
              }
              onPress={() => onSelect(host)}
              className="rounded-button px-2.5"
            />
          </CardSegment>
        )}
      />
    </EditorSheet>
  );
}
