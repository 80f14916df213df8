import { getBaseName } from '@/domain/file-path';
import type { FileBrowser } from './use-file-browser';

/** The name that the Files app gives the documents directory. */
export const DOCUMENTS_TITLE = 'Fairlead';

export function getDirectoryTitle({ side, title, directory, operations }: FileBrowser): string {
  if (directory === null || directory === operations.rootDirectory) {
    return side === 'local' ? DOCUMENTS_TITLE : title;
  }
  return getBaseName(directory);
}
