import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';

/** While it is on, the switch sets `field` of a stand-in's config to `value`. */
export type ConfigSwitch<Config> = {
  [Field in keyof Config]: [title: string, field: Field, value: Config[Field]];
}[keyof Config];

interface ConfigSectionProps<Config> {
  title: string;
  switches: ConfigSwitch<Config>[];
  initialConfig: Config;
  /** A switch that is turned off restores its field from here. */
  defaultConfig: Config;
  onChange: (changes: Partial<Config>) => void;
  /** The buttons under the switches, by title. */
  actions: Record<string, () => void>;
}

export function ConfigSection<Config>(props: ConfigSectionProps<Config>): ReactElement {
  const { switches, initialConfig, defaultConfig, onChange, actions } = props;
  const [config, setConfig] = useState(initialConfig);

  function setField(field: keyof Config, value: Config[keyof Config]): void {
    const changes = { [field]: value } as Partial<Config>;
    onChange(changes);
    setConfig({ ...config, ...changes });
  }

  return (
    <Section title={props.title}>
      {switches.map(([title, field, value]) => (
        <SwitchRow
          key={title}
          title={title}
          value={config[field] === value}
          onValueChange={(isOn) => setField(field, isOn ? value : defaultConfig[field])}
        />
      ))}
      {Object.entries(actions).map(([title, runAction]) => (
        <Row key={title} title={title} tone="primary" onPress={runAction} />
      ))}
    </Section>
  );
}
