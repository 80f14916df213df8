import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { HostIcon } from '@/components/host-icon';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showTab } from '@/sessions/workspace/tabs';
import {
  activeTabIdAtom,
  isWorkspaceInFrontAtom,
  tabSummariesAtom,
} from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { SESSION_STATUSES } from './session-status-dot';
import { promptNewTab } from './workspace-commands';

/** Stands in for the tab strip and the red handle while a pane is full screen. */
export function SessionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const context = useAppContext();
  const tabs = useAtomValue(tabSummariesAtom);
  const activeTabId = useAtomValue(activeTabIdAtom);
  const hosts = useAtomValue(hostsAtom);

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <Sheet title="Sessions" subtitle="Leaving a session doesn’t disconnect it." onClose={onClose}>
      <Card>
        {tabs.map(({ id, kind, title, hostId, state }) => {
          const host = hosts.get(hostId);
          return (
            <Row
              key={id}
              title={title}
              subtitle={`${kind.toUpperCase()} · ${SESSION_STATUSES[state].label}`}
              leading={host && <HostIcon host={host} />}
              isChecked={id === activeTabId}
              onPress={() => closeAndRun(() => showTab(context, id))}
            />
          );
        })}
      </Card>
      <ButtonRow>
        <Button
          title="New tab"
          icon={Plus}
          variant="secondary"
          onPress={() => closeAndRun(() => promptNewTab(context))}
        />
        <Button
          title="Show hosts"
          icon={Server}
          onPress={() => closeAndRun(() => context.store.set(isWorkspaceInFrontAtom, false))}
        />
      </ButtonRow>
    </Sheet>
  );
}
