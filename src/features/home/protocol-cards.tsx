import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/components/ui/use-layout';
import type { Protocol } from '@/domain/host';
import { requestHost } from '@/sessions/feature-prompts';
import { openHost } from '@/sessions/workspace/tabs';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { settingsAtom } from '@/state/settings';
import { PROTOCOL_CARDS, ProtocolCard } from './protocol-card';

const PROTOCOLS: Protocol[] = ['rdp', 'ssh'];
const CARD_GAP = 12;
const MIN_CARD_WIDTH = 320;

export function ProtocolCards({ contentWidth }: { contentWidth: number }): ReactElement {
  const context = useAppContext();
  const hosts = [...useAtomValue(hostsAtom).values()];
  const { homeReduced } = useAtomValue(settingsAtom);
  const { isShort } = useLayout();
  // Full cards would push "Add your first host" out of a short window.
  const isReduced = homeReduced || (isShort && hosts.length === 0);
  const halfWidth = (contentWidth - CARD_GAP) / 2;
  const isRow = isReduced || halfWidth >= MIN_CARD_WIDTH;

  async function pickAndOpenHost(protocol: Protocol): Promise<void> {
    const host = await requestHost(context, { title: PROTOCOL_CARDS[protocol].title, protocol });
    if (host) {
      openHost(context, host.id);
    }
  }

  return (
    <View style={{ flexDirection: isRow ? 'row' : 'column', gap: CARD_GAP }}>
      {PROTOCOLS.map((protocol) => (
        <ProtocolCard
          key={protocol}
          protocol={protocol}
          hostCount={hosts.filter((host) => host.protocol === protocol).length}
          width={isRow ? halfWidth : contentWidth}
          isReduced={isReduced}
          onPress={() => void pickAndOpenHost(protocol)}
        />
      ))}
    </View>
  );
}
