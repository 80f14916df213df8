import type { Folder } from './folder';
import type { Host } from './host';

type FoldersById = ReadonlyMap<string, Folder>;

/** Lists the folders from the top level down to `folderId`. Stops at a missing or repeated one. */
export function listFolderPath(folderId: string | null, folders: FoldersById): Folder[] {
  const path: Folder[] = [];
  let folder = folderId === null ? undefined : folders.get(folderId);
  while (folder && !path.includes(folder)) {
    path.unshift(folder);
    folder = folder.parentId === null ? undefined : folders.get(folder.parentId);
  }
  return path;
}

export function formatFolderPath(folderId: string | null, folders: FoldersById): string {
  return listFolderPath(folderId, folders)
    .map((folder) => folder.name)
    .join(' / ');
}

/** True when `folderId` is `ancestorId` or one of its descendants. */
export function isWithinFolder(
  folderId: string | null,
  ancestorId: string,
  folders: FoldersById,
): boolean {
  return listFolderPath(folderId, folders).some((folder) => folder.id === ancestorId);
}

/** Lists the subfolders and hosts below `folderId`, at any depth. */
export function listFolderContents(
  folderId: string,
  folders: FoldersById,
  hosts: ReadonlyMap<string, Host>,
): { subfolders: Folder[]; hosts: Host[] } {
  const subfolders = [...folders.values()].filter(
    (folder) => folder.id !== folderId && isWithinFolder(folder.id, folderId, folders),
  );
  const folderIds = new Set<string | null>([folderId, ...subfolders.map((folder) => folder.id)]);
  return { subfolders, hosts: [...hosts.values()].filter((host) => folderIds.has(host.folderId)) };
}

/** Returns the `sortIndex` that follows every child of `parentId`. */
export function getNextSortIndex(parentId: string | null, folders: FoldersById): number {
  return [...folders.values()]
    .filter((folder) => folder.parentId === parentId)
    .reduce((nextIndex, folder) => Math.max(nextIndex, folder.sortIndex + 1), 0);
}
