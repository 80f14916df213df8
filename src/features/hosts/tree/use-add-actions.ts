import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Import from 'lucide-react-native/icons/import';
import Server from 'lucide-react-native/icons/server';
import { useDialogs } from '@/components/ui/dialogs';
import { requestHostEditor, requestImport } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { requestFolderEditor } from '../folders/folder-editor-sheet';
import type { MenuAction } from './menu-action';

/** The actions that add an item to `folderId`, or to the top level when it is null. */
export function useAddActions(folderId: string | null): MenuAction[] {
  const context = useAppContext();
  const dialogs = useDialogs();
  const importAction: MenuAction = {
    title: 'Import from a file',
    icon: Import,
    symbolName: 'square.and.arrow.down',
    onSelect: () => void requestImport(context),
  };
  return [
    {
      title: 'New host',
      icon: Server,
      symbolName: 'server.rack',
      onSelect: () => void requestHostEditor(context, { mode: 'new', folderId }),
    },
    {
      title: 'New folder',
      icon: FolderPlus,
      symbolName: 'folder.badge.plus',
      onSelect: () => void requestFolderEditor(dialogs, { mode: 'new', parentId: folderId }),
    },
    // An imported file decides the folder of each host.
    ...(folderId === null ? [importAction] : []),
  ];
}
