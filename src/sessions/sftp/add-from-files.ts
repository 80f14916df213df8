import { getNumberedName, isSafeFileName } from '@/domain/file-name';
import { joinPath } from '@/domain/file-path';
import { hasFileErrorCode, type FileSystem, type PickedFile } from '@/services/file-system';
import type { AppContext } from '@/state/app-context';
import { runWithLockGrace } from '@/state/lock/inactivity';
import { reportDirectoryChange } from './directory-changes';

const FALLBACK_NAME = 'Untitled';

/**
 * Copies the files that the user picks into `directory`, and resolves with their names there.
 * A name that is in use gets a number.
 */
export async function addFromFiles(context: AppContext, directory: string): Promise<string[]> {
  const { fileSystem } = context.services;
  const pickedFiles = await runWithLockGrace(context, () => fileSystem.pickFiles());
  const addedNames: string[] = [];
  try {
    for (const file of pickedFiles) {
      addedNames.push(await moveWithoutOverwriting(fileSystem, file, directory));
    }
    return addedNames;
  } finally {
    const unusedFiles = pickedFiles.slice(addedNames.length);
    await Promise.allSettled(unusedFiles.map(({ path }) => fileSystem.removeFile(path)));
    reportDirectoryChange(context, null, 'local', directory);
  }
}

async function moveWithoutOverwriting(
  fileSystem: FileSystem,
  file: PickedFile,
  directory: string,
): Promise<string> {
  // Another app's document provider chooses the name.
  const baseName = isSafeFileName(file.name) ? file.name : FALLBACK_NAME;
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = copyNumber === 1 ? baseName : getNumberedName(baseName, copyNumber, false);
    try {
      await fileSystem.renameEntry(file.path, joinPath(directory, name));
      return name;
    } catch (error) {
      if (!hasFileErrorCode(error, 'alreadyExists')) {
        throw error;
      }
    }
  }
}
