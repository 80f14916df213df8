import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { TMUX_STARTUP_COMMAND } from '@/domain/startup-command';
import { setFields, type HostSectionProps } from './use-host-form';

export function StartupSection({ form }: HostSectionProps): ReactElement {
  const command = useWatch({ control: form.control, name: 'startupCommand' });
  /** The command that the preset replaced. Turning the preset off restores it. */
  const [replacedCommand, setReplacedCommand] = useState('');

  function handlePresetChange(isOn: boolean): void {
    setReplacedCommand(isOn ? command : '');
    setFields(form, { startupCommand: isOn ? TMUX_STARTUP_COMMAND : replacedCommand });
  }

  return (
    <Section title="On connect">
      <Card>
        <FormTextField
          control={form.control}
          name="startupCommand"
          label="Startup command"
          layout="stacked"
          placeholder="None"
          keyboardType="ascii-capable"
          returnKeyType="done"
          className="font-mono text-[14px]"
        />
        <SwitchRow
          title="Resume with tmux"
          subtitle="Return to your work after a disconnect. The server needs tmux."
          value={command === TMUX_STARTUP_COMMAND}
          onValueChange={handlePresetChange}
        />
      </Card>
    </Section>
  );
}
