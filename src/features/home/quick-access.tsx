import { atom, useAtomValue } from 'jotai';
import Import from 'lucide-react-native/icons/import';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { listQuickAccessHosts } from '@/domain/quick-access';
import { requestHostEditor, requestImport } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { HostColumns } from './host-columns';

const quickAccessHostsAtom = atom((get) => listQuickAccessHosts(get(hostsAtom)));

export function QuickAccess({ contentWidth }: { contentWidth: number }): ReactElement {
  const context = useAppContext();
  const hasHosts = useAtomValue(hostsAtom).size > 0;
  const hosts = useAtomValue(quickAccessHostsAtom);

  if (!hasHosts) {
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
  return (
    <Section title="Quick Access">
      {hosts.length > 0 ? (
        <HostColumns hosts={hosts} contentWidth={contentWidth} />
      ) : (
        <EmptyState
          icon={Pin}
          title="Nothing here yet"
          message="Hosts that you pin or connect to appear here."
          className="rounded-card bg-card"
        >
          <Button
            title="Show all hosts"
            variant="tinted"
            onPress={() => router.navigate('/hosts')}
          />
        </EmptyState>
      )}
    </Section>
  );
}
