import type { Folder } from '@/domain/folder';
import type { FolderDraft } from '@/domain/folder-form';
import {
  getNextSortIndex,
  isWithinFolder,
  listFolderContents,
  listFolderPath,
} from '@/domain/folder-hierarchy';
import type { AppContext } from './app-context';
import { folderCollection, foldersAtom, hostCollection, hostsAtom } from './collections';
import { deleteUnusedImages } from './custom-images';
import { runTransaction, type Transaction } from './storage/transaction';

/** `cycle` means that the new parent is the folder itself or one of its descendants. */
export type SaveFolderResult = { status: 'saved'; folder: Folder } | { status: 'cycle' };

export type FolderDeletion = 'moveContents' | 'deleteContents';

export function saveFolder(context: AppContext, draft: FolderDraft): Promise<SaveFolderResult> {
  return runTransaction(context, (transaction) => stageFolder(transaction, draft));
}

export function moveFolder(
  context: AppContext,
  folderId: string,
  parentId: string | null,
): Promise<SaveFolderResult> {
  return runTransaction(context, (transaction) => {
    const folder = transaction.get(foldersAtom).get(folderId);
    if (!folder) {
      throw new Error(`folderId ${folderId} does not exist`);
    }
    return stageFolder(transaction, { ...folder, parentId });
  });
}

/** Reads the current value inside the transaction, so that two quick taps cancel out. */
export function toggleFolder(context: AppContext, folderId: string): Promise<void> {
  return runTransaction(context, ({ get, putRecord }) => {
    const folder = get(foldersAtom).get(folderId);
    if (folder) {
      putRecord(folderCollection, { ...folder, collapsed: !folder.collapsed });
    }
  });
}

export async function deleteFolder(
  context: AppContext,
  folderId: string,
  deletion: FolderDeletion,
): Promise<void> {
  await runTransaction(context, ({ get, putRecord, removeRecord }) => {
    const folders = get(foldersAtom);
    const { subfolders, hosts } = listFolderContents(folderId, folders, get(hostsAtom));
    if (deletion === 'deleteContents') {
      hosts.forEach((host) => removeRecord(hostCollection, host.id));
      subfolders.forEach((subfolder) => removeRecord(folderCollection, subfolder.id));
    } else {
      const parentId = folders.get(folderId)?.parentId ?? null;
      const firstSortIndex = getNextSortIndex(parentId, folders);
      for (const host of hosts.filter((other) => other.folderId === folderId)) {
        putRecord(hostCollection, { ...host, folderId: parentId });
      }
      for (const child of subfolders.filter((other) => other.parentId === folderId)) {
        const sortIndex = firstSortIndex + child.sortIndex;
        putRecord(folderCollection, { ...child, parentId, sortIndex });
      }
    }
    removeRecord(folderCollection, folderId);
  });
  await deleteUnusedImages(context);
}

/**
 * Expands `folderId` and its ancestors, so that an item put there is visible. Returns `folderId`,
 * or null when that folder was deleted while the user was choosing it.
 */
export function stageDestination(
  { get, putRecord }: Transaction,
  folderId: string | null,
): string | null {
  const path = listFolderPath(folderId, get(foldersAtom));
  for (const folder of path.filter(({ collapsed }) => collapsed)) {
    putRecord(folderCollection, { ...folder, collapsed: false });
  }
  return path.length > 0 ? folderId : null;
}

function stageFolder(transaction: Transaction, draft: FolderDraft): SaveFolderResult {
  const folders = transaction.get(foldersAtom);
  if (isWithinFolder(draft.parentId, draft.id, folders)) {
    return { status: 'cycle' };
  }
  const storedFolder = folders.get(draft.id);
  const parentId = stageDestination(transaction, draft.parentId);
  const folder: Folder = {
    ...draft,
    parentId,
    collapsed: storedFolder?.collapsed ?? false,
    sortIndex:
      storedFolder?.parentId === parentId
        ? storedFolder.sortIndex
        : getNextSortIndex(parentId, folders),
  };
  transaction.putRecord(folderCollection, folder);
  return { status: 'saved', folder };
}
