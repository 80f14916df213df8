import { zodResolver } from '@hookform/resolvers/zod';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useToast } from '@/components/ui/toast';
import { generateKeyFormSchema, suggestKeyName, type GenerateKeyForm } from '@/domain/key-forms';
import type { SshKey } from '@/domain/ssh-key';
import { useAppContext } from '@/state/app-context';
import { generateKey, sortedKeysAtom } from '@/state/keys';
import { IMPORT_PROBLEM_TEXT } from './key-problem-text';
import { KeyTile } from './key-tile';

const TYPE_OPTIONS = [
  { value: 'ed25519', title: 'ED25519' },
  { value: 'rsa', title: 'RSA 4096' },
] as const;

const TYPE_HINTS: Record<GenerateKeyForm['type'], string> = {
  ed25519: 'Recommended. Works with current servers.',
  rsa: 'For older servers. Takes a few seconds.',
};

export function GenerateKeySheet({
  onDone,
}: {
  onDone: (key: SshKey | null) => void;
}): ReactElement {
  const context = useAppContext();
  const toast = useToast();
  const keys = useAtomValue(sortedKeysAtom);
  const { control, formState, handleSubmit, setError, setValue } = useForm<GenerateKeyForm>({
    resolver: zodResolver(generateKeyFormSchema),
    defaultValues: { name: suggestKeyName('My key', keys), type: 'ed25519' },
  });
  const type = useWatch({ control, name: 'type' });
  const { errors, isSubmitting } = formState;

  const submitForm = handleSubmit(async (form) => {
    try {
      onDone(await generateKey(context, form));
      toast.showSuccess('Key generated');
    } catch {
      setError('root', { type: 'saveFailed' });
    }
  });

  function closeSheet(): void {
    // Generation cannot be aborted, so closing now would store a key that the user cancelled.
    if (!isSubmitting) {
      onDone(null);
    }
  }

  return (
    <Sheet
      title="Generate a key"
      subtitle="The private key never leaves this device."
      leading={<KeyTile type={type} size={48} />}
      onClose={closeSheet}
      footer={
        <ButtonRow>
          <Button title="Cancel" variant="secondary" disabled={isSubmitting} onPress={closeSheet} />
          <Button title="Generate" isBusy={isSubmitting} onPress={() => void submitForm()} />
        </ButtonRow>
      }
    >
      {errors.root && <Notice tone="destructive" {...IMPORT_PROBLEM_TEXT.saveFailed} />}
      <Card>
        <FormTextField
          selectTextOnFocus
          control={control}
          name="name"
          label="Name"
          autoCapitalize="sentences"
          returnKeyType="done"
        />
      </Card>
      <Section footer={TYPE_HINTS[type]}>
        <SegmentedControl
          label="Key type"
          options={TYPE_OPTIONS}
          value={type}
          onValueChange={(value) => setValue('type', value)}
        />
      </Section>
    </Sheet>
  );
}
