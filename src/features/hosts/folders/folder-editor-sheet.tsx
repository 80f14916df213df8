import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FolderIcon } from '@/components/host-icon';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { confirmDiscard } from '@/components/ui/confirm-discard';
import { useDialogs, type Dialogs } from '@/components/ui/dialogs';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useToast } from '@/components/ui/toast';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import type { Folder } from '@/domain/folder';
import { FOLDER_COLORS, folderFormSchema, type FolderDraft } from '@/domain/folder-form';
import { useAppContext } from '@/state/app-context';
import { saveFolder } from '@/state/folders';
import { createId } from '@/state/ids';
import { ChangeIconButton } from '../../icons/change-icon-button';
import { ColorPicker } from './color-picker';

export const CYCLE_MESSAGE = 'A folder can’t be moved into itself or one of its subfolders.';

type FolderEditorRequest =
  { mode: 'edit'; folder: Folder } | { mode: 'new'; parentId: string | null };

interface FolderEditorSheetProps {
  request: FolderEditorRequest;
  onAnswer: (folder: Folder | null) => void;
}

/** Resolves with the saved folder, or with null when the user cancels. */
export function requestFolderEditor(
  dialogs: Dialogs,
  request: FolderEditorRequest,
): Promise<Folder | null> {
  return dialogs.showSheet((onAnswer) => (
    <FolderEditorSheet request={request} onAnswer={onAnswer} />
  ));
}

function FolderEditorSheet({ request, onAnswer }: FolderEditorSheetProps): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useFailureToast();
  const [defaultValues] = useState<FolderDraft>(() =>
    request.mode === 'edit'
      ? request.folder
      : {
          id: createId(context),
          name: '',
          parentId: request.parentId,
          color: FOLDER_COLORS.Blue,
          iconRef: null,
        },
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(folderFormSchema),
  });
  const { isDirty, isSubmitting } = formState;
  const [color, iconRef] = useWatch({ control, name: ['color', 'iconRef'] });

  async function saveDraft(draft: FolderDraft): Promise<void> {
    const result = await saveFolder(context, draft);
    if (result.status === 'cycle') {
      toast.showError(CYCLE_MESSAGE);
      return;
    }
    context.services.haptics.playEffect('success');
    onAnswer(result.folder);
  }

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard(dialogs))) {
      onAnswer(null);
    }
  }

  const handleSave = (): void => void runAction(handleSubmit(saveDraft));

  return (
    <Sheet
      title={request.mode === 'edit' ? 'Edit Folder' : 'New Folder'}
      leading={
        <View className="h-12 w-12 items-center justify-center rounded-button bg-card">
          <FolderIcon folder={{ color, iconRef }} size={26} />
        </View>
      }
      trailing={
        <ChangeIconButton
          iconRef={iconRef}
          renderIcon={(choice) => <FolderIcon folder={{ color, iconRef: choice }} size={36} />}
          onSelect={(choice) => setValue('iconRef', choice, { shouldDirty: true })}
        />
      }
      onClose={() => void handleClose()}
      footer={
        <ButtonRow>
          <Button title="Cancel" variant="secondary" onPress={() => void handleClose()} />
          <Button title="Save" isBusy={isSubmitting} onPress={handleSave} />
        </ButtonRow>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Client, site or project"
          autoCapitalize="sentences"
          autoFocus={request.mode === 'new'}
          returnKeyType="done"
          onSubmitEditing={handleSave}
        />
      </Card>
      <Section title="Colour">
        <Card>
          <ColorPicker
            value={color}
            onValueChange={(value) => setValue('color', value, { shouldDirty: true })}
          />
        </Card>
      </Section>
    </Sheet>
  );
}
