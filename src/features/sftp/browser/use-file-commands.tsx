import { useState } from 'react';
import { useDialogs } from '@/components/ui/dialogs';
import type { TextRequest } from '@/components/ui/text-prompt-sheet';
import { useToast } from '@/components/ui/toast';
import { formatCount } from '@/domain/count-text';
import type { FileEntry } from '@/domain/file-entry';
import { fileNameSchema } from '@/domain/file-name';
import { joinPath } from '@/domain/file-path';
import { hasFileErrorCode } from '@/services/file-system';
import { addFromFiles } from '@/sessions/sftp/add-from-files';
import { getFileErrorText } from '@/sessions/sftp/file-error-text';
import { useAppContext } from '@/state/app-context';
import { getDirectoryTitle } from './directory-title';
import { describeDeletion, getEntriesTitle } from './entry-text';
import { PermissionsSheet } from './permissions-sheet';
import type { FileBrowser } from './use-file-browser';

/** A change to several entries that is in progress. */
interface PaneTask {
  title: string;
  controller: AbortController;
}

/** Each command asks what it needs, and reports its own failure. */
export interface FileCommands {
  task: PaneTask | null;
  showError: (error: unknown) => void;
  goToPath: () => void;
  createDirectory: () => void;
  addFiles: () => void;
  copyPaths: (paths: string[]) => void;
  renameEntry: (entry: FileEntry) => void;
  deleteEntries: (entries: readonly FileEntry[]) => void;
  changePermissions: (entries: readonly FileEntry[]) => void;
}

export function useFileCommands(browser: FileBrowser): FileCommands {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const [task, setTask] = useState<PaneTask | null>(null);
  const { operations } = browser;
  const directory = browser.directory ?? operations.rootDirectory;
  // The location of the documents directory means nothing to the user.
  const getShownPath = (path: string): string =>
    joinPath('/', path.slice(joinPath(operations.rootDirectory, '').length));

  function showError(error: unknown): void {
    if (!hasFileErrorCode(error, 'cancelled')) {
      toast.showError(getFileErrorText(context, error));
    }
  }

  /** Reopens the sheet with the typed text and the error when `submitText` rejects. */
  async function promptText(
    request: TextRequest,
    submitText: (text: string) => Promise<unknown>,
  ): Promise<void> {
    const text = await dialogs.askText(request);
    if (text !== null) {
      await submitText(text).catch((error) => {
        const initialError = getFileErrorText(context, error);
        return promptText({ ...request, initialValue: text, initialError }, submitText);
      });
    }
  }

  function getNameError(name: string): string | null {
    if (browser.listing?.entries.some((entry) => entry.name === name)) {
      return 'This folder already has an item with that name.';
    }
    return fileNameSchema.safeParse(name).error?.issues[0]?.message ?? null;
  }

  /** Stops at the first failure, and leaves the remaining entries selected. */
  async function changeEntries(
    entries: readonly FileEntry[],
    texts: { progress: string; success: string },
    changeEntry: (path: string, signal: AbortSignal) => Promise<void> | undefined,
  ): Promise<void> {
    const controller = new AbortController();
    setTask({ title: texts.progress, controller });
    try {
      for (const { name } of entries) {
        if (controller.signal.aborted) {
          return;
        }
        await changeEntry(joinPath(directory, name), controller.signal);
      }
      browser.selectEntries(null);
      toast.showSuccess(texts.success);
    } finally {
      // Change notifications are throttled, and would leave deleted rows for up to a second.
      browser.refreshSilently();
      setTask((current) => (current?.controller === controller ? null : current));
    }
  }

  async function deleteEntries(entries: readonly FileEntry[]): Promise<void> {
    const title = getEntriesTitle(entries);
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${title}?`,
      message: describeDeletion(entries, browser),
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      const texts = { progress: `Deleting ${title}…`, success: `Deleted ${title}` };
      await changeEntries(entries, texts, (path, signal) => operations.deleteEntry(path, signal));
    }
  }

  async function changePermissions(entries: readonly FileEntry[]): Promise<void> {
    const mode = await dialogs.showSheet<number>((onAnswer) => (
      <PermissionsSheet entries={entries} onAnswer={onAnswer} />
    ));
    if (mode !== null) {
      const texts = { progress: 'Changing permissions…', success: 'Permissions changed' };
      await changeEntries(entries, texts, (path) => operations.setPermissions?.(path, mode));
    }
  }

  async function addFiles(): Promise<void> {
    const names = await addFromFiles(context, directory);
    if (names.length > 0) {
      toast.showSuccess(`Added ${formatCount(names.length, 'file')}`);
    }
  }

  async function copyPaths(paths: string[]): Promise<void> {
    await context.services.clipboard.writeText(paths.map(getShownPath).join('\n'));
    toast.showSuccess(paths.length === 1 ? 'Path copied' : 'Paths copied');
  }

  return {
    task,
    showError,
    goToPath: () =>
      void promptText(
        {
          title: 'Go to path',
          subtitle: browser.title,
          label: 'Path',
          initialValue: getShownPath(directory),
          confirmTitle: 'Go',
          getError: (text) => (text.trim() === '' ? 'Enter a path.' : null),
        },
        (text) => operations.resolveDirectory(text, directory).then(browser.openDirectory),
      ),
    createDirectory: () =>
      void promptText(
        {
          title: 'New folder',
          subtitle: `In ${getDirectoryTitle(browser)}`,
          label: 'Name',
          confirmTitle: 'Create',
          getError: getNameError,
        },
        (name) => operations.createDirectory(directory, name),
      ),
    renameEntry: ({ name }) =>
      void promptText(
        {
          title: 'Rename',
          subtitle: name,
          label: 'Name',
          initialValue: name,
          confirmTitle: 'Rename',
          getError: (newName) => (newName === name ? null : getNameError(newName)),
        },
        async (newName) => {
          if (newName !== name) {
            await operations.renameEntry(directory, name, newName);
            browser.selectEntries(null);
          }
        },
      ),
    addFiles: () => void addFiles().catch(showError),
    copyPaths: (paths) => void copyPaths(paths).catch(showError),
    deleteEntries: (entries) => void deleteEntries(entries).catch(showError),
    changePermissions: (entries) => void changePermissions(entries).catch(showError),
  };
}
