import type { FileEntry, FileSide, FileType } from '@/domain/file-entry';
import { isSafeFileName } from '@/domain/file-name';
import { getParentPath, joinPath, resolveTypedPath } from '@/domain/file-path';
import { FileError, type FileOperations } from '@/services/file-system';
import type { SftpChannel } from '@/services/sftp-channel';
import type { AppContext } from '@/state/app-context';
import { deleteEntry } from './delete-entry';
import { reportDirectoryChange } from './directory-changes';
import { findAttributes, hasEntry } from './file-queries';
import { getSftpStates } from './sftp-state';

/** A pane sorts its rows again for each batch. */
const MIN_BATCH_INTERVAL_MS = 100;

export interface SymlinkTarget {
  path: string;
  type: FileType;
  size: number;
}

/** What a pane can do on its side. Paths are absolute, and promises reject with `FileError`. */
export interface DirectoryOperations {
  /** The pane does not go above it. */
  rootDirectory: string;
  getHomeDirectory: () => Promise<string>;
  /** Passes unsorted batches as they arrive, and resolves after the last. */
  listDirectory: (
    path: string,
    onEntries: (entries: FileEntry[]) => void,
    signal?: AbortSignal,
  ) => Promise<void>;
  /** Converts a typed path, in which `/` is `rootDirectory`, and checks that it is a directory. */
  resolveDirectory: (input: string, currentDirectory: string) => Promise<string>;
  /** Resolves with null for a broken symlink. */
  getSymlinkTarget: (path: string) => Promise<SymlinkTarget | null>;
  createDirectory: (parentDirectory: string, name: string) => Promise<void>;
  renameEntry: (directory: string, name: string, newName: string) => Promise<void>;
  /** Recursive. It never follows a symlink. */
  deleteEntry: (path: string, signal?: AbortSignal) => Promise<void>;
  /** Null on the device, where permissions mean nothing to the user. */
  setPermissions: ((path: string, mode: number) => Promise<void>) | null;
}

/** The result stays valid across reconnects. While disconnected, the remote side rejects. */
export function getDirectoryOperations(
  context: AppContext,
  sessionId: string,
  side: FileSide,
): DirectoryOperations {
  const { fileSystem } = context.services;
  const rootDirectory = side === 'local' ? fileSystem.documentsDirectory : '/';

  const getChannel = (): SftpChannel => {
    const channel = getSftpStates(context).get(sessionId)?.pool?.getPrimaryChannel();
    if (!channel) {
      throw new FileError('disconnected', 'remote', `session ${sessionId} is not open`);
    }
    return channel;
  };
  const getFiles = (): FileOperations => (side === 'local' ? fileSystem : getChannel());
  const getHomeDirectory = async (): Promise<string> =>
    side === 'local' ? rootDirectory : getChannel().resolvePath('.');
  const getChildPath = (directory: string, name: string): string => {
    if (!isSafeFileName(name)) {
      throw new FileError('invalidName', side, `name must be one path segment, received ${name}`);
    }
    return joinPath(directory, name);
  };
  // A failed operation may have changed the directory too, or shown that the listing is stale.
  const changeDirectory = async (directory: string, change: () => Promise<void>): Promise<void> => {
    try {
      await change();
    } finally {
      reportDirectoryChange(context, sessionId, side, directory);
    }
  };

  return {
    rootDirectory,
    getHomeDirectory,
    listDirectory: async (path, onEntries, signal) =>
      listInBatches(getFiles(), path, onEntries, signal),
    resolveDirectory: async (input, currentDirectory) => {
      const homeDirectory = input.startsWith('~') ? await getHomeDirectory() : rootDirectory;
      const path = resolveTypedPath(input, { rootDirectory, homeDirectory, currentDirectory });
      if ((await getFiles().getTargetAttributes(path)).type !== 'directory') {
        throw new FileError('notDirectory', side, `${path} is not a directory`);
      }
      return path;
    },
    getSymlinkTarget: async (path) => {
      const target = await findAttributes(getFiles().getTargetAttributes(path));
      return (
        target && { path: await getFiles().resolvePath(path), type: target.type, size: target.size }
      );
    },
    createDirectory: (parentDirectory, name) =>
      changeDirectory(parentDirectory, () =>
        getFiles().createDirectory(getChildPath(parentDirectory, name)),
      ),
    renameEntry: (directory, name, newName) =>
      changeDirectory(directory, async () => {
        const newPath = getChildPath(directory, newName);
        // Contrary to the protocol, some servers rename over an existing file.
        if (await hasEntry(getFiles(), newPath)) {
          throw new FileError('alreadyExists', side, `${newPath} exists`);
        }
        await getFiles().renameEntry(getChildPath(directory, name), newPath);
      }),
    deleteEntry: (path, signal) =>
      changeDirectory(getParentPath(path), () =>
        deleteEntry({ files: getFiles(), side, signal }, path),
      ),
    setPermissions:
      side === 'local'
        ? null
        : (path, mode) =>
            changeDirectory(getParentPath(path), () => getChannel().setPermissions(path, mode)),
  };
}

/** Passes the first entries at once, and merges later ones. Drops names that are not one segment. */
async function listInBatches(
  files: FileOperations,
  path: string,
  onEntries: (entries: FileEntry[]) => void,
  signal: AbortSignal | undefined,
): Promise<void> {
  const pendingBatches: FileEntry[][] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const flush = (): void => {
    const entries = pendingBatches.splice(0).flat();
    timer = undefined;
    if (entries.length > 0 && !signal?.aborted) {
      timer = setTimeout(flush, MIN_BATCH_INTERVAL_MS);
      onEntries(entries);
    }
  };
  const addBatch = (entries: FileEntry[]): void => {
    pendingBatches.push(entries.filter(({ name }) => isSafeFileName(name)));
    if (timer === undefined) {
      flush();
    }
  };

  try {
    await files.listDirectory(path, addBatch, signal);
    clearTimeout(timer);
    flush();
  } finally {
    clearTimeout(timer);
  }
}
