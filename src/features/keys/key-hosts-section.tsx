import { useAtomValue } from 'jotai';
import ServerCog from 'lucide-react-native/icons/server-cog';
import type { ReactElement } from 'react';
import { HostRow } from '@/components/host-row';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { Host } from '@/domain/host';
import { getHostSubtitle } from '@/domain/host-subtitle';
import { requestHost, requestHostEditor, requestKeyInstallation } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { useTheme } from '@/theme/theme-context';

interface KeyHostsSectionProps {
  keyId: string;
  hosts: readonly Host[];
}

/** The hosts that sign in with a key. A row opens the Host Editor. */
export function KeyHostsSection({ keyId, hosts }: KeyHostsSectionProps): ReactElement {
  const context = useAppContext();
  const { colors } = useTheme();
  const hostsById = useAtomValue(hostsAtom);

  async function handleInstall(): Promise<void> {
    const host = await requestHost(context, { title: 'Install on a host', protocol: 'ssh' });
    if (host) {
      await requestKeyInstallation(context, { host, keyId });
    }
  }

  return (
    <Section title="Used by">
      <Card>
        <Row
          title="Install on a host…"
          tone="primary"
          leading={<ServerCog size={20} color={colors.primary} />}
          onPress={() => void handleInstall()}
        />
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
