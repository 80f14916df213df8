import type { ReactElement } from 'react';
import type { FakeSshClient } from '../ssh-client.fake';
import {
  DEFAULT_SERVER_CONFIG,
  VERIFICATION_CODE,
  type FakeServerConfig,
} from '../ssh-server.fake';
import { ConfigSection, type ConfigSwitch } from './config-section';

const SWITCHES: ConfigSwitch<FakeServerConfig>[] = [
  ['Time out after 15 s', 'fault', 'timeout'],
  ['Refuse connections', 'fault', 'refused'],
  ['Change host keys', 'hostKeyVersion', 1],
  ['Refuse forwarding', 'allowsForwarding', false],
  ['Reject keys', 'acceptsKeys', false],
  [
    `Also ask for a code (${VERIFICATION_CODE})`,
    'authSteps',
    [['key', 'password'], ['keyboardInteractive']],
  ],
  ['Send a sign-in banner', 'banner', 'Authorised use only.\nSessions are recorded.'],
];

/** Each switch applies to every server, from its next connection. */
export function SshControls({ ssh }: { ssh: FakeSshClient }): ReactElement {
  return (
    <ConfigSection
      title="SSH servers"
      switches={SWITCHES}
      initialConfig={ssh.sharedConfig}
      defaultConfig={DEFAULT_SERVER_CONFIG}
      onChange={(changes) => ssh.configureAllServers(changes)}
      actions={{ 'Drop all connections': () => ssh.dropNetwork() }}
    />
  );
}
