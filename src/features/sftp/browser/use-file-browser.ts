import { useMemo, useState } from 'react';
import type { FileEntry } from '@/domain/file-entry';
import {
  filterEntries,
  findChildName,
  getNextSortOrder,
  sortEntries,
  type SortKey,
  type SortOrder,
} from '@/domain/file-listing';
import {
  useDirectoryListing,
  type DirectoryListing,
  type ListingSource,
} from './use-directory-listing';
import { useListingOptions } from './use-listing-options';

interface BrowserSource extends ListingSource {
  /** `This iPad`, or the host's name. */
  title: string;
}

/** The state of one pane. */
export interface FileBrowser extends BrowserSource, DirectoryListing {
  /** Sorted and filtered. */
  visibleEntries: readonly FileEntry[];
  /** After a move to an ancestor, the child that leads to the previous directory. */
  exitedChildName: string | null;
  sortOrder: SortOrder;
  sortByKey: (key: SortKey) => void;
  showsHidden: boolean;
  toggleHidden: () => void;
  /** Null while the filter field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  /** Null outside selection mode. */
  selectedNames: ReadonlySet<string> | null;
  /** Only visible entries, so that no action reaches a row that the filter hides. */
  selectedEntries: FileEntry[];
  /** Null leaves selection mode. */
  selectEntries: (entries: readonly FileEntry[] | null) => void;
  toggleSelected: (entry: FileEntry) => void;
}

export function useFileBrowser(source: BrowserSource): FileBrowser {
  const directoryListing = useDirectoryListing(source);
  const entries = directoryListing.listing?.entries;
  const [{ sortOrder, showsHidden }, updateOptions] = useListingOptions(source.side);
  const [exitedChildName, setExitedChildName] = useState<string | null>(null);
  const [query, setQuery] = useState<string | null>(null);
  const [selectedNames, setSelectedNames] = useState<ReadonlySet<string> | null>(null);

  const sortedEntries = useMemo(() => sortEntries(entries ?? [], sortOrder), [entries, sortOrder]);
  const visibleEntries = useMemo(
    () => filterEntries(sortedEntries, { query: query ?? '', showsHidden }),
    [query, showsHidden, sortedEntries],
  );
  const selectedEntries = useMemo(
    () => (selectedNames ? visibleEntries.filter(({ name }) => selectedNames.has(name)) : []),
    [selectedNames, visibleEntries],
  );

  return {
    ...source,
    ...directoryListing,
    openDirectory: (path) => {
      setQuery(null);
      setSelectedNames(null);
      setExitedChildName(findChildName(path, directoryListing.directory ?? path));
      directoryListing.openDirectory(path);
    },
    visibleEntries,
    exitedChildName,
    sortOrder,
    sortByKey: (key) => updateOptions({ sortOrder: getNextSortOrder(sortOrder, key) }),
    showsHidden,
    toggleHidden: () => updateOptions({ showsHidden: !showsHidden }),
    query,
    setQuery,
    selectedNames,
    selectedEntries,
    selectEntries: (selection) =>
      setSelectedNames(selection && new Set(selection.map(({ name }) => name))),
    toggleSelected: ({ name }) =>
      setSelectedNames((names) => {
        const nextNames = new Set(names);
        if (!nextNames.delete(name)) {
          nextNames.add(name);
        }
        return nextNames;
      }),
  };
}
