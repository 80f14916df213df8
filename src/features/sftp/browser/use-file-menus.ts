import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import type { SheetAction } from '@/components/ui/action-sheet';
import { useDialogs } from '@/components/ui/dialogs';
import type { FileEntry } from '@/domain/file-entry';
import type { SortKey } from '@/domain/file-listing';
import { formatSymbolicMode } from '@/domain/file-mode';
import { joinPath } from '@/domain/file-path';
import { joinDetails } from '@/domain/file-text';
import { useAppContext } from '@/state/app-context';
import { useShareFile } from '../use-share-file';
import { SORT_TITLES } from './columns';
import { getDirectoryTitle } from './directory-title';
import { describeEntry, getEntriesTitle, getLocationText } from './entry-text';
import { hasReadableDirectory, startPaneTransfer, TRANSFER_ACTIONS } from './pane-transfers';
import type { FileBrowser } from './use-file-browser';
import type { FileCommands } from './use-file-commands';

const ORDER_TITLES: Record<SortKey, { ascending: string; descending: string }> = {
  name: { ascending: 'A to Z', descending: 'Z to A' },
  size: { ascending: 'Smallest first', descending: 'Largest first' },
  modifiedAt: { ascending: 'Oldest first', descending: 'Newest first' },
};

export interface FileMenus {
  showDirectoryMenu: () => void;
  showEntryMenu: (entries: readonly FileEntry[]) => void;
  /** Enters a directory or a symlink to one, and shows the menu of anything else. */
  openEntry: (entry: FileEntry) => void;
}

/** `destination` is the opposite pane. */
export function useFileMenus(
  browser: FileBrowser,
  destination: FileBrowser,
  commands: FileCommands,
): FileMenus {
  const context = useAppContext();
  const dialogs = useDialogs();
  const shareFile = useShareFile();
  const { operations, sortOrder, showsHidden } = browser;
  const directory = browser.directory ?? operations.rootDirectory;
  const getPath = (entry: FileEntry): string => joinPath(directory, entry.name);

  function showActions(title: string, subtitle: string, actions: (SheetAction | false)[]): void {
    dialogs.showActions({ title, subtitle, actions: actions.filter((action) => action !== false) });
  }

  function showSortMenu(): void {
    const orderTitle =
      ORDER_TITLES[sortOrder.key][sortOrder.isDescending ? 'descending' : 'ascending'];
    showActions(
      'Sort by',
      'Choose the current order again to reverse it.',
      (['name', 'size', 'modifiedAt'] as const).map((key) => ({
        title: SORT_TITLES[key],
        subtitle: key === sortOrder.key ? orderTitle : undefined,
        isChecked: key === sortOrder.key,
        onSelect: () => browser.sortByKey(key),
      })),
    );
  }

  function showDirectoryMenu(): void {
    showActions(getDirectoryTitle(browser), `Folder on ${getLocationText(browser)}`, [
      {
        title: 'New folder',
        icon: FolderPlus,
        disabled: !browser.isAvailable,
        onSelect: commands.createDirectory,
      },
      {
        title: 'Go to path…',
        icon: FolderInput,
        disabled: !browser.isAvailable,
        onSelect: commands.goToPath,
      },
      { title: 'Filter', icon: ListFilter, onSelect: () => browser.setQuery(browser.query ?? '') },
      { title: 'Sort by…', icon: ArrowDownUp, onSelect: showSortMenu },
      {
        title: showsHidden ? 'Hide hidden files' : 'Show hidden files',
        icon: showsHidden ? EyeOff : Eye,
        onSelect: browser.toggleHidden,
      },
      { title: 'Copy path', icon: Copy, onSelect: () => commands.copyPaths([directory]) },
      {
        title: 'Refresh',
        icon: RefreshCw,
        disabled: !browser.isAvailable,
        onSelect: browser.refresh,
      },
    ]);
  }

  function showEntryMenu(entries: readonly FileEntry[], linkText?: string): void {
    const { title, icon } = TRANSFER_ACTIONS[browser.side];
    const entry = entries.length === 1 ? entries[0] : undefined;
    const isConnected = browser.isAvailable && destination.isAvailable;
    const hasModes = browser.side === 'remote' && entries.every(({ type }) => type !== 'symlink');
    const details = entry
      ? joinDetails(
          describeEntry(entry),
          hasModes && entry.mode !== null && formatSymbolicMode(entry.mode),
        )
      : `In ${getDirectoryTitle(browser)}`;

    showActions(getEntriesTitle(entries), linkText ?? details, [
      {
        title,
        icon,
        subtitle: joinDetails(
          `To ${getDirectoryTitle(destination)}`,
          !isConnected && 'Starts when you reconnect',
        ),
        disabled: !hasReadableDirectory(destination),
        onSelect: () => startPaneTransfer(context, { source: browser, destination, entries }),
      },
      browser.side === 'local' &&
        entry?.type === 'file' && {
          title: 'Share',
          icon: Share,
          onSelect: () => shareFile(getPath(entry)),
        },
      browser.selectedNames === null && {
        title: 'Select',
        icon: CircleCheck,
        onSelect: () => browser.selectEntries(entries),
      },
      entry !== undefined && {
        title: 'Rename',
        icon: Pencil,
        disabled: !browser.isAvailable,
        onSelect: () => commands.renameEntry(entry),
      },
      hasModes && {
        title: 'Permissions',
        icon: Shield,
        disabled: !browser.isAvailable,
        onSelect: () => commands.changePermissions(entries),
      },
      { title: 'Copy path', icon: Copy, onSelect: () => commands.copyPaths(entries.map(getPath)) },
      {
        title: 'Delete',
        icon: Trash,
        isDestructive: true,
        disabled: !browser.isAvailable,
        onSelect: () => commands.deleteEntries(entries),
      },
    ]);
  }

  async function openSymlink(entry: FileEntry): Promise<void> {
    const target = await operations.getSymlinkTarget(getPath(entry));
    if (target?.type === 'directory') {
      browser.openDirectory(getPath(entry));
    } else {
      showEntryMenu([entry], target ? `Link to ${target.path}` : 'Broken link: its target is gone');
    }
  }

  function openEntry(entry: FileEntry): void {
    if (entry.type === 'directory') {
      browser.openDirectory(getPath(entry));
    } else if (entry.type === 'symlink') {
      openSymlink(entry).catch(commands.showError);
    } else {
      showEntryMenu([entry]);
    }
  }

  return { showDirectoryMenu, showEntryMenu, openEntry };
}
