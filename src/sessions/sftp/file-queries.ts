import type { FileAttributes, FileEntry } from '@/domain/file-entry';
import { hasFileErrorCode, type FileOperations } from '@/services/file-system';

/** Resolves with null instead of rejecting with `notFound`. */
export async function findAttributes(
  request: Promise<FileAttributes>,
): Promise<FileAttributes | null> {
  try {
    return await request;
  } catch (error) {
    if (hasFileErrorCode(error, 'notFound')) {
      return null;
    }
    throw error;
  }
}

export async function hasEntry(files: FileOperations, path: string): Promise<boolean> {
  return (await findAttributes(files.getAttributes(path))) !== null;
}

export async function listAllEntries(
  files: FileOperations,
  directory: string,
  signal?: AbortSignal,
): Promise<FileEntry[]> {
  const batches: FileEntry[][] = [];
  await files.listDirectory(directory, (entries) => batches.push(entries), signal);
  return batches.flat();
}
