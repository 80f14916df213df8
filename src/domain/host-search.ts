import type { Folder } from './folder';
import { formatFolderPath } from './folder-hierarchy';
import type { Host } from './host';
import { normalizeForSearch } from './names';

export interface SearchEntry {
  type: 'result';
  host: Host;
  /** Empty for a host at the top level. */
  folderPath: string;
  searchText: string;
}

/** Normalises every host once, so that a keystroke only compares strings. */
export function buildSearchIndex(
  sortedHosts: readonly Host[],
  folders: ReadonlyMap<string, Folder>,
): SearchEntry[] {
  const pathsByFolderId = new Map<string | null, string>(
    [...folders.keys()].map((folderId) => [folderId, formatFolderPath(folderId, folders)]),
  );
  return sortedHosts.map((host) => {
    const folderPath = pathsByFolderId.get(host.folderId) ?? '';
    const text = `${host.label} ${host.username}@${host.address} ${folderPath}`;
    return { type: 'result', host, folderPath, searchText: normalizeForSearch(text) };
  });
}

/** Returns the entries that contain every word of `query`, ignoring case and accents. */
export function searchHosts(index: readonly SearchEntry[], query: string): SearchEntry[] {
  const words = normalizeForSearch(query).match(/\S+/g) ?? [];
  return index.filter((entry) => words.every((word) => entry.searchText.includes(word)));
}
