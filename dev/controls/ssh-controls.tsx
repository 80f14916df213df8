import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { FakeSshClient } from '../ssh-client.fake';
import {
  DEFAULT_SERVER_CONFIG,
  VERIFICATION_CODE,
  type FakeServerConfig,
} from '../ssh-server.fake';

function createSwitch<Field extends keyof FakeServerConfig>(
  title: string,
  field: Field,
  value: FakeServerConfig[Field],
) {
  return { title, field, value };
}

const SWITCHES = [
  createSwitch('Time out after 15 s', 'fault', 'timeout'),
  createSwitch('Refuse connections', 'fault', 'refused'),
  createSwitch('Change host keys', 'hostKeyVersion', 1),
  createSwitch('Refuse forwarding', 'allowsForwarding', false),
  createSwitch('Reject keys', 'acceptsKeys', false),
  createSwitch(`Also ask for a code (${VERIFICATION_CODE})`, 'authSteps', [
    ['key', 'password'],
    ['keyboardInteractive'],
  ]),
  createSwitch('Send a sign-in banner', 'banner', 'Authorised use only.\nSessions are recorded.'),
];

/** Each switch applies to every server, from its next connection. */
export function SshControls({ ssh }: { ssh: FakeSshClient }): ReactElement {
  const [config, setConfig] = useState(ssh.sharedConfig);

  return (
    <Section title="SSH servers">
      {SWITCHES.map(({ title, field, value }) => (
        <SwitchRow
          key={title}
          title={title}
          value={config[field] === value}
          onValueChange={(isOn) => {
            ssh.configureAllServers({ [field]: isOn ? value : DEFAULT_SERVER_CONFIG[field] });
            setConfig(ssh.sharedConfig);
          }}
        />
      ))}
      <Row title="Drop all connections" tone="primary" onPress={() => ssh.dropNetwork()} />
    </Section>
  );
}
