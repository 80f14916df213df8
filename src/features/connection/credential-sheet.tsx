import { zodResolver } from '@hookform/resolvers/zod';
import { atom, useAtom } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SIGN_IN_FORM_SCHEMAS, type SignInForm } from '@/domain/sign-in-form';
import type { CredentialAnswer, CredentialRequest } from '@/sessions/connection/connection-prompts';
import { TILE_COLORS } from '@/theme/tokens';
import { getCredentialForm } from './credential-form';
import { ServerBanner } from './server-banner';

const ICONS = {
  username: UserRound,
  password: LockKeyhole,
  passphrase: KeyRound,
  challenge: ShieldCheck,
};

/** By host id. Each attempt asks a host without a saved username again, and offers the last answer. */
const typedUsernamesAtom = atom<Record<string, string>>({});

interface CredentialSheetProps {
  request: CredentialRequest;
  onSubmit: (answer: CredentialAnswer) => void;
  onCancel: () => void;
}

export function CredentialSheet({
  request,
  onSubmit,
  onCancel,
}: CredentialSheetProps): ReactElement {
  const { route, question, rejectedKeyName } = request;
  const form = getCredentialForm(request);
  const { fields, saveLabel } = form;
  const [typedUsernames, setTypedUsernames] = useAtom(typedUsernamesAtom);
  const isUsername = question.type === 'username';
  const initialText = isUsername ? (typedUsernames[route.host.id] ?? '') : '';
  const { control, handleSubmit, setFocus } = useForm<SignInForm>({
    resolver: zodResolver(SIGN_IN_FORM_SCHEMAS[question.type]),
    defaultValues: { answers: fields.map(() => ({ text: initialText })), shouldSave: false },
  });
  const submitForm = (): void => {
    void handleSubmit(({ answers, shouldSave }) => {
      const values = answers.map(({ text }) => text);
      if (isUsername) {
        setTypedUsernames({ ...typedUsernames, [route.host.id]: values[0] ?? '' });
      }
      onSubmit({ values, shouldSave });
    })();
  };

  return (
    <Sheet
      title={form.title}
      subtitle={form.subtitle}
      leading={<IconTile icon={ICONS[question.type]} color={TILE_COLORS.blue} size={48} />}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button title="Cancel" variant="secondary" onPress={onCancel} />
          <Button title={form.submitTitle} onPress={submitForm} />
        </ButtonRow>
      }
    >
      {rejectedKeyName !== null && (
        <Notice tone="warning" message={`The server didn’t accept ${rejectedKeyName}.`} />
      )}
      {form.serverText !== '' && <ServerBanner host={route.host} text={form.serverText} />}
      {form.description !== null && <Text tone="muted">{form.description}</Text>}
      <Card>
        {fields.map(({ label, isSecret }, index) => {
          const isLastField = index === fields.length - 1;
          return (
            <Controller
              key={index}
              control={control}
              name={`answers.${index}.text`}
              render={({ field, fieldState: { error, isDirty } }) => (
                <TextField
                  ref={field.ref}
                  label={label}
                  layout={question.type === 'challenge' ? 'stacked' : 'inline'}
                  placeholder={question.type === 'challenge' ? 'Your answer' : 'Required'}
                  isSecret={isSecret}
                  value={field.value}
                  onChangeText={field.onChange}
                  error={error?.message ?? (isDirty ? undefined : (form.initialError ?? undefined))}
                  autoFocus={index === 0}
                  returnKeyType={isLastField ? 'go' : 'next'}
                  submitBehavior="submit"
                  onSubmitEditing={
                    isLastField ? submitForm : () => setFocus(`answers.${index + 1}.text`)
                  }
                />
              )}
            />
          );
        })}
        {saveLabel !== null && (
          <Controller
            control={control}
            name="shouldSave"
            render={({ field }) => (
              <SwitchRow
                title={saveLabel}
                subtitle="Kept in the keychain if it works"
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        )}
      </Card>
    </Sheet>
  );
}
