import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { FakeRdpClient } from '../rdp-client.fake';
import { DEFAULT_RDP_SERVER_CONFIG, type FakeRdpServerConfig } from '../rdp-server.fake';

function createSwitch<Field extends keyof FakeRdpServerConfig>(
  title: string,
  field: Field,
  value: FakeRdpServerConfig[Field],
) {
  return { title, field, value };
}

const SWITCHES = [
  createSwitch('Desktops time out after 15 s', 'fault', 'timeout'),
  createSwitch('Desktops refuse connections', 'fault', 'refused'),
  createSwitch('Offer no NLA', 'fault', 'nlaUnsupported'),
  createSwitch('Change certificates', 'certificateVersion', 1),
  createSwitch('Lock the account', 'signInFault', 'accountLocked'),
  createSwitch('Expire the account', 'signInFault', 'accountExpired'),
  createSwitch('Ignore resizing', 'canResize', false),
];

/** Each switch applies to every server. */
export function RdpControls({ rdp }: { rdp: FakeRdpClient }): ReactElement {
  const [config, setConfig] = useState(rdp.config);

  return (
    <Section title="Remote Desktop servers">
      {SWITCHES.map(({ title, field, value }) => (
        <SwitchRow
          key={title}
          title={title}
          value={config[field] === value}
          onValueChange={(isOn) => {
            rdp.configureServers({ [field]: isOn ? value : DEFAULT_RDP_SERVER_CONFIG[field] });
            setConfig(rdp.config);
          }}
        />
      ))}
      <Row title="Drop all desktops" tone="primary" onPress={() => rdp.dropConnections()} />
      <Row
        title="Take over all desktops"
        tone="primary"
        onPress={() => rdp.dropConnections('sessionTakenOver')}
      />
    </Section>
  );
}
