import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { hasPasswordField } from '@/domain/host-form';
import { FieldError } from './field-error';
import { distributeAddress, setProtocol, type HostSectionProps } from './use-host-form';
import { useRouteError } from './use-route-error';

const PROTOCOL_OPTIONS = [
  { value: 'ssh', title: 'SSH' },
  { value: 'rdp', title: 'Remote Desktop' },
] as const;

const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

export function ConnectionSection({ form }: HostSectionProps): ReactElement {
  const { control, setFocus } = form;
  const protocol = useWatch({ control, name: 'protocol' });
  const protocolError = useRouteError(form, 'protocol');

  function focusPassword(): void {
    if (hasPasswordField(form.getValues())) {
      setFocus('password');
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <Section title="Connection">
      <SegmentedControl
        label="Protocol"
        options={PROTOCOL_OPTIONS}
        value={protocol}
        onValueChange={(value) => setProtocol(form, value)}
      />
      {protocolError !== null && <FieldError message={protocolError} />}
      <Card>
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="address"
          label="Address"
          placeholder="Hostname or IP address"
          inputMode="url"
          onBlur={() => distributeAddress(form)}
          onSubmitEditing={() => setFocus('port')}
        />
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="port"
          label="Port"
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={() => setFocus('username')}
        />
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="username"
          label="Username"
          placeholder="Ask when connecting"
          onSubmitEditing={protocol === 'rdp' ? () => setFocus('rdpDomain') : focusPassword}
        />
        {protocol === 'rdp' && (
          <FormTextField
            {...NEXT_KEY_PROPS}
            control={control}
            name="rdpDomain"
            label="Domain"
            placeholder="Optional"
            onSubmitEditing={focusPassword}
          />
        )}
      </Card>
    </Section>
  );
}
