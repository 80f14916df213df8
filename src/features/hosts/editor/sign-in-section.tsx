import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { hasPasswordField } from '@/domain/host-form';
import { KeyPickerRow } from '../../keys/key-picker-row';
import { FieldError } from './field-error';
import { setFields, type HostSectionProps } from './use-host-form';

const AUTH_OPTIONS = [
  { value: 'key', title: 'Key' },
  { value: 'password', title: 'Password' },
  { value: 'keyboardInteractive', title: 'Interactive' },
] as const;

const FOOTERS = {
  key: undefined,
  password: 'A saved password stays in this device’s keychain.',
  keyboardInteractive:
    'The server asks its own questions, such as a one-time code. Codes are never saved.',
};

export function SignInSection({ form }: HostSectionProps): ReactElement {
  const { control } = form;
  const [protocol, authMethod, keyId, keepsSavedPassword] = useWatch({
    control,
    name: ['protocol', 'authMethod', 'keyId', 'keepsSavedPassword'],
  });
  const keyError = useFormState({ control, name: 'keyId' }).errors.keyId?.message;
  const isSsh = protocol === 'ssh';
  const showsPassword = hasPasswordField({ protocol, authMethod });

  return (
    <Section
      title={isSsh ? 'Sign in with' : 'Sign in'}
      footer={FOOTERS[isSsh ? authMethod : 'password']}
    >
      {isSsh && (
        <SegmentedControl
          label="Sign in with"
          options={AUTH_OPTIONS}
          value={authMethod}
          onValueChange={(value) => setFields(form, { authMethod: value })}
        />
      )}
      <Card>
        {showsPassword ? (
          <FormTextField
            control={control}
            name="password"
            label="Password"
            placeholder={keepsSavedPassword ? 'Saved. Type to replace' : 'Ask when connecting'}
            isSecret
            returnKeyType="done"
          />
        ) : (
          <KeyPickerRow keyId={keyId} onSelect={(value) => setFields(form, { keyId: value })} />
        )}
        {keepsSavedPassword && (
          <Row
            title="Forget saved password"
            tone="destructive"
            onPress={() => setFields(form, { keepsSavedPassword: false })}
          />
        )}
      </Card>
      {!showsPassword && keyError !== undefined && <FieldError message={keyError} />}
    </Section>
  );
}
