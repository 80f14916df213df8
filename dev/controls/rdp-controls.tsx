import type { ReactElement } from 'react';
import type { FakeRdpClient } from '../rdp-client.fake';
import { DEFAULT_RDP_SERVER_CONFIG, type FakeRdpServerConfig } from '../rdp-server.fake';
import { ConfigSection, type ConfigSwitch } from './config-section';

const SWITCHES: ConfigSwitch<FakeRdpServerConfig>[] = [
  ['Desktops time out after 15 s', 'fault', 'timeout'],
  ['Desktops refuse connections', 'fault', 'refused'],
  ['Offer no NLA', 'fault', 'nlaUnsupported'],
  ['Change certificates', 'certificateVersion', 1],
  ['Lock the account', 'signInFault', 'accountLocked'],
  ['Expire the account', 'signInFault', 'accountExpired'],
  ['Ignore resizing', 'canResize', false],
];

/** Each switch applies to every server. */
export function RdpControls({ rdp }: { rdp: FakeRdpClient }): ReactElement {
  return (
    <ConfigSection
      title="Remote Desktop servers"
      switches={SWITCHES}
      initialConfig={rdp.config}
      defaultConfig={DEFAULT_RDP_SERVER_CONFIG}
      onChange={(changes) => rdp.configureServers(changes)}
      actions={{
        'Drop all desktops': () => rdp.dropConnections(),
        'Take over all desktops': () => rdp.dropConnections('sessionTakenOver'),
      }}
    />
  );
}
