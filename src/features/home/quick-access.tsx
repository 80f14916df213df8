import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { listNewestHosts, listQuickAccessHosts } from '@/domain/quick-access';
import { hostsAtom } from '@/state/collections';
import { FirstHostButtons } from '../hosts/first-host-buttons';
import { HostColumns } from './host-columns';

const quickAccessHostsAtom = atom((get) => listQuickAccessHosts(get(hostsAtom)));

export function QuickAccess({ contentWidth }: { contentWidth: number }): ReactElement {
  const allHosts = useAtomValue(hostsAtom);
  const hosts = useAtomValue(quickAccessHostsAtom);

  if (allHosts.size === 0) {
    return (
      <EmptyState
        title="No hosts yet"
        message="Save a server once, then connect with one tap. Everything stays on this device."
        className="rounded-card bg-card"
      >
        <FirstHostButtons addTitle="Add your first host" />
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
