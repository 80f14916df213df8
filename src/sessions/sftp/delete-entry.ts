import type { FileSide } from '@/domain/file-entry';
import { isSafeFileName } from '@/domain/file-name';
import { joinPath } from '@/domain/file-path';
import { FileError, hasFileErrorCode, type FileOperations } from '@/services/file-system';
import { listAllEntries } from './file-queries';

interface Deletion {
  files: FileOperations;
  side: FileSide;
  signal?: AbortSignal;
}

/** Deletes `path` and everything below it. A symlink is removed, and its target is left alone. */
export async function deleteEntry(deletion: Deletion, path: string): Promise<void> {
  // The type in a listing may be stale, and some servers list a symlink as its target.
  const { type } = await deletion.files.getAttributes(path);
  if (type === 'directory') {
    await deleteContents(deletion, path);
    await deletion.files.removeDirectory(path);
  } else {
    await deletion.files.removeFile(path);
  }
}

export async function deleteContents(deletion: Deletion, directory: string): Promise<void> {
  const { files, side, signal } = deletion;
  for (const { name, type } of await listAllEntries(files, directory, signal)) {
    if (signal?.aborted) {
      throw new FileError('cancelled', side);
    }
    if (!isSafeFileName(name)) {
      throw new FileError('invalidName', side, `${directory} lists the name ${name}`);
    }
    const path = joinPath(directory, name);
    try {
      await (type === 'file' ? files.removeFile(path) : deleteEntry(deletion, path));
    } catch (error) {
      // Another process may have removed the entry since the listing.
      if (!hasFileErrorCode(error, 'notFound')) {
        throw error;
      }
    }
  }
}
