import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useDialogs } from '@/components/ui/dialogs';
import { useToast } from '@/components/ui/toast';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import type { Folder } from '@/domain/folder';
import { listFolderContents } from '@/domain/folder-hierarchy';
import { useAppContext } from '@/state/app-context';
import { foldersAtom, hostsAtom } from '@/state/collections';
import { deleteFolder, moveFolder, type FolderDeletion } from '@/state/folders';
import { describeDependents, describeFolderContents } from '../deletion-text';
import { CYCLE_MESSAGE, requestFolderEditor } from '../folders/folder-editor-sheet';
import { requestFolder, ROOT_NAME } from '../folders/folder-picker-sheet';
import type { MenuAction } from './menu-action';
import { useAddActions } from './use-add-actions';

export function useFolderActions(folder: Folder): MenuAction[] {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useFailureToast();
  const addActions = useAddActions(folder.id);

  async function handleMove(): Promise<void> {
    const choice = await requestFolder(dialogs, {
      title: `Move ${folder.name}`,
      currentId: folder.parentId,
      movedFolderId: folder.id,
    });
    if (!choice) {
      return;
    }
    const result = await moveFolder(context, folder.id, choice.id);
    if (result.status === 'saved') {
      toast.showSuccess(`Moved ${folder.name} to ${choice.name}`);
    } else {
      toast.showError(CYCLE_MESSAGE);
    }
  }

  function chooseDeletion(): Promise<FolderDeletion | null> {
    const folders = context.store.get(foldersAtom);
    const allHosts = context.store.get(hostsAtom);
    const { hosts, subfolders } = listFolderContents(folder.id, folders, allHosts);
    const title = `Delete ${folder.name}?`;
    if (hosts.length + subfolders.length === 0) {
      return dialogs.choose({
        title,
        message: 'This folder is empty.',
        choices: [{ value: 'moveContents', title: 'Delete folder', isDestructive: true }],
      });
    }
    const parentName = folders.get(folder.parentId ?? '')?.name ?? ROOT_NAME;
    const contentsText = `It holds ${describeFolderContents(hosts.length, subfolders.length)}. Deleting can’t be undone.`;
    const dependentsText = describeDependents(
      hosts.map((host) => host.id),
      allHosts,
    );
    return dialogs.choose({
      title,
      message: dependentsText
        ? `${contentsText} If you delete everything, ${dependentsText}`
        : contentsText,
      choices: [
        { value: 'moveContents', title: `Move contents to ${parentName}` },
        { value: 'deleteContents', title: 'Delete everything', isDestructive: true },
      ],
    });
  }

  async function handleDelete(): Promise<void> {
    const deletion = await chooseDeletion();
    if (deletion) {
      await deleteFolder(context, folder.id, deletion);
      toast.showSuccess(`Deleted ${folder.name}`);
    }
  }

  return [
    ...addActions,
    {
      title: 'Edit',
      icon: Pencil,
      symbolName: 'pencil',
      onSelect: () => void requestFolderEditor(dialogs, { mode: 'edit', folder }),
    },
    {
      title: 'Move to…',
      icon: FolderInput,
      symbolName: 'folder',
      onSelect: () => void runAction(handleMove),
    },
    {
      title: 'Delete',
      icon: Trash,
      symbolName: 'trash',
      isDestructive: true,
      onSelect: () => void runAction(handleDelete),
    },
  ];
}
