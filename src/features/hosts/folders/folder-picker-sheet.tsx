import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderRoot from 'lucide-react-native/icons/folder-root';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FolderIcon } from '@/components/host-icon';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card-segment';
import { useDialogs, type Dialogs } from '@/components/ui/dialogs';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { Row } from '@/components/ui/row';
import { isWithinFolder } from '@/domain/folder-hierarchy';
import { foldersAtom } from '@/state/collections';
import { folderRowsAtom } from '@/state/host-lists';
import { useTheme } from '@/theme/theme-context';
import { getIndentation } from '../indentation';
import { requestFolderEditor } from './folder-editor-sheet';

export const ROOT_NAME = 'Root';
const ROW_HEIGHT = 48;

interface FolderRequest {
  title: string;
  currentId: string | null;
  /** This folder and its descendants cannot be chosen. */
  movedFolderId?: string;
}

/** A null `id` is the top level. */
interface FolderChoice {
  id: string | null;
  name: string;
}

/** Resolves with null when the user cancels. */
export function requestFolder(
  dialogs: Dialogs,
  request: FolderRequest,
): Promise<FolderChoice | null> {
  return dialogs.showSheet((onAnswer) => <FolderPickerSheet {...request} onAnswer={onAnswer} />);
}

function FolderPickerSheet({
  title,
  currentId,
  movedFolderId,
  onAnswer,
}: FolderRequest & { onAnswer: (choice: FolderChoice | null) => void }): ReactElement {
  const dialogs = useDialogs();
  const { colors } = useTheme();
  const folders = useAtomValue(foldersAtom);
  const folderRows = useAtomValue(folderRowsAtom);

  const options = [
    { id: null, name: ROOT_NAME, depth: 0, icon: <FolderRoot size={21} color={colors.muted} /> },
    ...folderRows.map(({ folder, depth }) => ({
      id: folder.id,
      name: folder.name,
      depth: depth + 1,
      icon: <FolderIcon folder={folder} />,
    })),
  ];

  async function handleNewFolder(): Promise<void> {
    const folder = await requestFolderEditor(dialogs, { mode: 'new', parentId: null });
    if (folder) {
      onAnswer(folder);
    }
  }

  return (
    <EditorSheet
      title={title}
      isScrollable={false}
      contentHeight={(options.length + 1) * ROW_HEIGHT}
      onClose={() => onAnswer(null)}
      footer={
        <Button
          title="New folder"
          icon={FolderPlus}
          variant="secondary"
          onPress={() => void handleNewFolder()}
        />
      }
    >
      <FlashList
        data={options}
        keyExtractor={(option) => option.id ?? ''}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        renderItem={({ item, index }) => (
          <CardSegment index={index} rowCount={options.length}>
            <Row
              title={item.name}
              leading={<View style={{ paddingLeft: getIndentation(item.depth) }}>{item.icon}</View>}
              isChecked={item.id === currentId}
              disabled={
                movedFolderId !== undefined && isWithinFolder(item.id, movedFolderId, folders)
              }
              onPress={() => onAnswer(item)}
              className="gap-2.5 rounded-button px-2.5"
            />
          </CardSegment>
        )}
      />
    </EditorSheet>
  );
}
