import type { Folder } from './folder';
import { isWithinFolder } from './folder-hierarchy';
import { getHostName, type Host } from './host';
import { sortByName } from './names';
import { groupByKey } from './record-maps';

export interface FolderTreeRow {
  type: 'folder';
  folder: Folder;
  depth: number;
  /** Includes the hosts of subfolders. */
  hostCount: number;
}

export interface HostTreeRow {
  type: 'host';
  host: Host;
  depth: number;
}

export type TreeRow = FolderTreeRow | HostTreeRow;

export function sortHosts(hosts: ReadonlyMap<string, Host>): Host[] {
  return sortByName(hosts.values(), getHostName);
}

/**
 * Flattens the fully expanded tree: at each level, folders by `sortIndex` and then hosts in the
 * order of `sortedHosts`. An item whose parent is unreadable appears at the top level.
 */
export function listTreeRows(
  sortedHosts: readonly Host[],
  folders: ReadonlyMap<string, Folder>,
): TreeRow[] {
  const resolveId = (id: string | null) => (id !== null && folders.has(id) ? id : null);
  const sortedFolders = sortByName(folders.values(), (folder) => folder.name).sort(
    (a, b) => a.sortIndex - b.sortIndex,
  );
  const hostsByFolderId = groupByKey(sortedHosts, (host) => resolveId(host.folderId));
  const foldersByParentId = groupByKey(sortedFolders, ({ id, parentId }) =>
    isWithinFolder(parentId, id, folders) ? null : resolveId(parentId),
  );

  const rows: TreeRow[] = [];
  /** Returns the number of hosts that it appended. */
  const appendChildren = (parentId: string | null, depth: number): number => {
    const hosts = hostsByFolderId.get(parentId) ?? [];
    let hostCount = hosts.length;
    for (const folder of foldersByParentId.get(parentId) ?? []) {
      const row: FolderTreeRow = { type: 'folder', folder, depth, hostCount: 0 };
      rows.push(row);
      row.hostCount = appendChildren(folder.id, depth + 1);
      hostCount += row.hostCount;
    }
    for (const host of hosts) {
      rows.push({ type: 'host', host, depth });
    }
    return hostCount;
  };
  appendChildren(null, 0);
  return rows;
}

/** Drops the descendants of collapsed folders. */
export function listVisibleRows(rows: readonly TreeRow[]): TreeRow[] {
  const visibleRows: TreeRow[] = [];
  let maxVisibleDepth = Infinity;
  for (const row of rows) {
    if (row.depth <= maxVisibleDepth) {
      visibleRows.push(row);
      maxVisibleDepth = row.type === 'folder' && row.folder.collapsed ? row.depth : Infinity;
    }
  }
  return visibleRows;
}
