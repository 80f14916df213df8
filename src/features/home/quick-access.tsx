import { atom, useAtomValue } from 'jotai';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { listNewestHosts, listQuickAccessHosts } from '@/domain/quick-access';
import { requestHostEditor, requestImport } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { HostColumns } from './host-columns';

const quickAccessHostsAtom = atom((get) => listQuickAccessHosts(get(hostsAtom)));

export function QuickAccess({ contentWidth }: { contentWidth: number }): ReactElement {
  const context = useAppContext();
  const allHosts = useAtomValue(hostsAtom);
  const hosts = useAtomValue(quickAccessHostsAtom);

  if (allHosts.size === 0) {
    return (
      <EmptyState
        title="No hosts yet"
        message="Save a server once, then connect with one tap. Everything stays on this device."
        className="rounded-card bg-card"
      >
        <Button
          title="Add your first host"
          icon={Plus}
          onPress={() => void requestHostEditor(context, { mode: 'new' })}
        />
        <Button
          title="Import from a file"
          variant="plain"
          icon={Import}
          onPress={() => void requestImport(context)}
        />
      </EmptyState>
    );
  }
  if (hosts.length === 0) {
    return (
      <Section
        title="Your hosts"
        footer="Pin a host or connect to one, and this list becomes Quick Access."
      >
        <HostColumns hosts={listNewestHosts(allHosts)} contentWidth={contentWidth} />
      </Section>
    );
  }
  return (
    <Section title="Quick Access">
      <HostColumns hosts={hosts} contentWidth={contentWidth} />
    </Section>
  );
}
