import { zodResolver } from '@hookform/resolvers/zod';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useToast } from '@/components/ui/toast';
import { importKeyFormSchema, suggestKeyName, type ImportKeyForm } from '@/domain/key-forms';
import { getFingerprint, getKeyLabel } from '@/domain/public-key';
import type { SshKey } from '@/domain/ssh-key';
import { useAppContext } from '@/state/app-context';
import { importKey, sortedKeysAtom } from '@/state/keys';
import { ImportKeyFrame } from './import-key-frame';
import type { ImportProblem } from './key-problem-text';
import { MonoField } from './mono-field';
import type { KeyCandidate } from './read-key-source';

const PASSPHRASE_ERRORS = {
  passphraseRequired: 'Enter the key’s passphrase.',
  wrongPassphrase: 'Wrong passphrase. Check it and try again.',
};

interface ImportKeyDetailsProps {
  candidate: KeyCandidate;
  onBack: () => void;
  /** Called with null when the user closes the sheet. */
  onDone: (key: SshKey | null) => void;
}

/** The second step of an import: the name and, for an encrypted key, the passphrase. */
export function ImportKeyDetails({
  candidate: { source, text, fileName, publicKey },
  onBack,
  onDone,
}: ImportKeyDetailsProps): ReactElement {
  const context = useAppContext();
  const toast = useToast();
  const keys = useAtomValue(sortedKeysAtom);
  const [problem, setProblem] = useState<ImportProblem | null>(null);
  const { control, formState, handleSubmit, setError, setFocus } = useForm<ImportKeyForm>({
    resolver: zodResolver(importKeyFormSchema),
    defaultValues: {
      name: suggestKeyName(fileName?.replace(/\.(key|pem|txt)$/i, '') ?? 'Imported key', keys),
      passphrase: '',
      savesPassphrase: false,
    },
  });
  const { isSubmitting } = formState;
  const isEncrypted = publicKey === null;

  function finishImport(key: SshKey, message: string): void {
    if (source === 'clipboard') {
      // Other apps can read the clipboard, and it may be shared with the user's other devices.
      context.services.clipboard.writeText('').catch(() => {
        toast.showError('Couldn’t clear the clipboard. It still holds your private key.');
      });
    }
    toast.showSuccess(message);
    onDone(key);
  }

  const submitForm = handleSubmit(async (form) => {
    setProblem(null);
    const request = { ...form, text, passphrase: form.passphrase || null };
    const result = await importKey(context, request).catch(() => ({
      status: 'saveFailed' as const,
    }));
    switch (result.status) {
      case 'imported':
        finishImport(result.key, 'Key imported');
        break;
      case 'duplicate':
        finishImport(result.key, `You already have this key, as “${result.key.name}”`);
        break;
      case 'passphraseRequired':
      case 'wrongPassphrase':
        setError('passphrase', { message: PASSPHRASE_ERRORS[result.status] });
        break;
      default:
        setProblem(result.status);
    }
  });

  return (
    <ImportKeyFrame
      subtitle={fileName ?? 'The clipboard is cleared afterwards.'}
      problem={problem}
      onClose={() => onDone(null)}
      footer={
        <ButtonRow>
          <Button title="Back" variant="secondary" disabled={isSubmitting} onPress={onBack} />
          <Button title="Import" isBusy={isSubmitting} onPress={() => void submitForm()} />
        </ButtonRow>
      }
    >
      <Card>
        <FormTextField
          selectTextOnFocus
          control={control}
          name="name"
          label="Name"
          returnKeyType={isEncrypted ? 'next' : 'done'}
          onSubmitEditing={isEncrypted ? () => setFocus('passphrase') : undefined}
        />
        {!isEncrypted && (
          <MonoField
            label={`${getKeyLabel(publicKey)} fingerprint`}
            value={getFingerprint(publicKey)}
          />
        )}
      </Card>
      {isEncrypted && (
        <Section footer="Unless you save it, Fairlead asks for the passphrase when you connect.">
          <Card>
            <FormTextField
              isSecret
              control={control}
              name="passphrase"
              label="Passphrase"
              placeholder="Required"
              returnKeyType="done"
              onSubmitEditing={() => void submitForm()}
            />
            <Controller
              control={control}
              name="savesPassphrase"
              render={({ field }) => (
                <SwitchRow
                  title="Save in keychain"
                  value={field.value}
                  onValueChange={field.onChange}
                />
              )}
            />
          </Card>
        </Section>
      )}
    </ImportKeyFrame>
  );
}
