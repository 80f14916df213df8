import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { getHostName, type Host } from '@/domain/host';
import { requestHostEditor } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { TILE_COLORS } from '@/theme/tokens';

/** The hosts that sign in with a key. A row opens the Host Editor. */
export function KeyHostsSection({ hosts }: { hosts: readonly Host[] }): ReactElement {
  const context = useAppContext();
  return (
    <Section title="Used by">
      <Card>
        {hosts.length === 0 && (
          <Row title="No hosts yet" subtitle="Choose this key when you add or edit a host." />
        )}
        {hosts.map((host) => (
          <Row
            key={host.id}
            hasChevron
            title={getHostName(host)}
            subtitle={host.username ? `${host.username}@${host.address}` : host.address}
            leading={<IconTile icon={Server} color={TILE_COLORS.slate} />}
            onPress={() => void requestHostEditor(context, { mode: 'edit', hostId: host.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
