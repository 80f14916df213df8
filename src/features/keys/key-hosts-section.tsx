import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { HostRow } from '@/components/host-row';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { Host } from '@/domain/host';
import { getHostSubtitle } from '@/domain/host-subtitle';
import { requestHostEditor } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';

/** The hosts that sign in with a key. A row opens the Host Editor. */
export function KeyHostsSection({ hosts }: { hosts: readonly Host[] }): ReactElement {
  const context = useAppContext();
  const hostsById = useAtomValue(hostsAtom);
  return (
    <Section title="Used by">
      <Card>
        {hosts.length === 0 && (
          <Row title="No hosts yet" subtitle="Choose this key when you add or edit a host." />
        )}
        {hosts.map((host) => (
          <HostRow
            key={host.id}
            host={host}
            subtitle={getHostSubtitle(host, hostsById)}
            onPress={() => void requestHostEditor(context, { mode: 'edit', hostId: host.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
