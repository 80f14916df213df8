import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirmDiscard } from '@/components/ui/confirm-discard';
import { useDialogs } from '@/components/ui/dialogs';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import { snippetFormSchema, type Snippet, type SnippetForm } from '@/domain/snippet';
import { useAppContext } from '@/state/app-context';
import { createId } from '@/state/ids';
import { deleteSnippet, saveSnippet } from '@/state/snippets';

interface SnippetEditorProps {
  /** Null creates a snippet. */
  snippet: Snippet | null;
  onSaved: () => void;
  onClose: () => void;
}

export function SnippetEditor({ snippet, onSaved, onClose }: SnippetEditorProps): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const runAction = useFailureToast();
  // The id exists before the first save, so that saving twice stores one snippet.
  const [snippetId] = useState(() => snippet?.id ?? createId(context));
  const { control, formState, handleSubmit, setFocus } = useForm<SnippetForm>({
    resolver: zodResolver(snippetFormSchema),
    defaultValues: { name: snippet?.name ?? '', command: snippet?.command ?? '' },
  });
  const { isDirty, isSubmitting } = formState;

  const submitForm = handleSubmit((form) =>
    runAction(async () => {
      await saveSnippet(context, snippetId, form);
      onSaved();
      onClose();
    }),
  );

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard(dialogs))) {
      onClose();
    }
  }

  async function handleDelete(name: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${name}?`,
      message: 'This can’t be undone.',
      confirmTitle: 'Delete snippet',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSnippet(context, snippetId);
      onClose();
    }
  }

  return (
    <EditorSheet
      title={snippet ? 'Edit Snippet' : 'New Snippet'}
      isSaving={isSubmitting}
      onSave={() => void submitForm()}
      onClose={() => void handleClose()}
    >
      <Section footer="Snippets aren’t kept in the keychain and are part of backups, so leave passwords out.">
        <Card>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="e.g. Restart nginx"
            autoFocus={!snippet}
            autoCapitalize="sentences"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('command')}
          />
          <FormTextField
            multiline
            control={control}
            name="command"
            label="Command"
            layout="stacked"
            keyboardType="ascii-capable"
            placeholder="e.g. sudo systemctl restart nginx"
            className="min-h-28 font-mono text-[14px]"
          />
        </Card>
      </Section>
      {snippet && (
        <Button
          title="Delete snippet"
          variant="destructive"
          onPress={() => void runAction(() => handleDelete(snippet.name))}
        />
      )}
    </EditorSheet>
  );
}
