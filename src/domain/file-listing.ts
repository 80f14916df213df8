import { z } from 'zod';
import type { FileEntry } from './file-entry';
import { joinPath } from './file-path';
import { normalizeForSearch, sortByName } from './names';

const sortOrderSchema = z.object({
  key: z.enum(['name', 'size', 'modifiedAt']),
  isDescending: z.boolean(),
});

export type SortOrder = z.infer<typeof sortOrderSchema>;
export type SortKey = SortOrder['key'];

export const listingOptionsSchema = z.object({
  sortOrder: sortOrderSchema,
  showsHidden: z.boolean(),
});

export type ListingOptions = z.infer<typeof listingOptionsSchema>;

export const DEFAULT_SORT_ORDER: SortOrder = { key: 'name', isDescending: false };

/** The current key reverses. Another key starts with A, the largest or the newest. */
export function getNextSortOrder(current: SortOrder, key: SortKey): SortOrder {
  return { key, isDescending: key === current.key ? !current.isDescending : key !== 'name' };
}

/** The size of anything but a regular file says nothing about its content. */
function getContentSize({ type, size }: Pick<FileEntry, 'type' | 'size'>): number | null {
  return type === 'file' ? size : null;
}

/** Directories come first in either direction. Equal sizes and dates keep the order by name. */
export function sortEntries(entries: readonly FileEntry[], order: SortOrder): FileEntry[] {
  const sorted = sortByName(entries, (entry) => entry.name);
  if (order.key !== 'name') {
    const getValue = (entry: FileEntry): number =>
      (order.key === 'size' ? getContentSize(entry) : entry.modifiedAt) ?? -1;
    sorted.sort((a, b) => (getValue(a) - getValue(b)) * (order.isDescending ? -1 : 1));
  } else if (order.isDescending) {
    sorted.reverse();
  }
  return [
    ...sorted.filter(({ type }) => type === 'directory'),
    ...sorted.filter(({ type }) => type !== 'directory'),
  ];
}

export interface EntryFilter {
  /** Matches any part of a name, ignoring case and accents. */
  query: string;
  showsHidden: boolean;
}

/** A `query` that starts with a dot also finds hidden entries. */
export function filterEntries(entries: readonly FileEntry[], filter: EntryFilter): FileEntry[] {
  const query = normalizeForSearch(filter.query.trim());
  const includesHidden = filter.showsHidden || query.startsWith('.');
  return entries.filter(
    ({ name }) =>
      (includesHidden || !name.startsWith('.')) &&
      (query === '' || normalizeForSearch(name).includes(query)),
  );
}

export interface Breadcrumb {
  name: string;
  path: string;
}

/** The directories below `rootDirectory`, down to and including `directory`. */
export function listBreadcrumbs(rootDirectory: string, directory: string): Breadcrumb[] {
  const names = directory.slice(rootDirectory.length).split('/').filter(Boolean);
  return names.map((name, index) => ({
    name,
    path: joinPath(rootDirectory, names.slice(0, index + 1).join('/')),
  }));
}

/** The name of the child of `ancestor` that is or contains `directory`, or null if there is none. */
export function findChildName(ancestor: string, directory: string): string | null {
  const isDescendant = directory.startsWith(joinPath(ancestor, ''));
  return isDescendant ? (listBreadcrumbs(ancestor, directory)[0]?.name ?? null) : null;
}
