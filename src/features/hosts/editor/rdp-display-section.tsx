import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { setFields, type HostSectionProps } from './use-host-form';

export function RdpDisplaySection({ form }: HostSectionProps): ReactElement {
  const isNative = useWatch({ control: form.control, name: 'rdpNativeResolution' });
  return (
    <Section title="Display">
      <Card>
        <SwitchRow
          title="Native resolution"
          subtitle="Sharper text. Turn it off on a slow link."
          value={isNative}
          onValueChange={(value) => setFields(form, { rdpNativeResolution: value })}
        />
      </Card>
    </Section>
  );
}
