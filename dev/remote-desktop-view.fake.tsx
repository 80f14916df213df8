import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RemoteDesktopViewProps } from '@/services/remote-desktop-view';
import { useServices } from '@/state/app-context';
import { SimulatedDesktopPicture } from './desktop/simulated-desktop-picture';
import { FakeRdpClient } from './rdp-client.fake';

/** Shows a `FakeRdpClient`'s desktop. It reports no hardware keys and no mouse. */
export function FakeRemoteDesktopView({
  framebufferId,
  style,
}: Pick<RemoteDesktopViewProps, 'framebufferId' | 'style'>): ReactElement {
  const { rdp } = useServices();
  const desktop = rdp instanceof FakeRdpClient ? rdp.connections[framebufferId]?.desktop : null;
  return <View style={style}>{desktop && <SimulatedDesktopPicture desktop={desktop} />}</View>;
}
