import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { promptNewTab } from './workspace-commands';

export function EmptyWorkspace(): ReactElement {
  const context = useAppContext();
  const hasHosts = useAtomValue(hostsAtom).size > 0;
  const nextStep = hasHosts ? 'Choose a host to connect.' : 'Add a host to get started.';

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-center pb-14">
      <EmptyState
        icon={SquareTerminal}
        title="No open sessions"
        message={`${nextStep} Terminals, files and desktops open here as tabs.`}
      >
        <Button
          title="New tab"
          icon={Plus}
          variant="tinted"
          className="self-center"
          onPress={() => void promptNewTab(context)}
        />
      </EmptyState>
    </ScrollView>
  );
}
