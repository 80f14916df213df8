import { atom, useAtomValue } from 'jotai';
import { memo } from 'react';
import { HostRow } from '@/components/host-row';
import { CONTEXT_MENU_PRESS_PROPS } from '@/components/ui/context-menu-press';
import { StatusDot } from '@/components/ui/status-dot';
import { getHostName, type Host } from '@/domain/host';
import { getHostSubtitle } from '@/domain/host-subtitle';
import { sessionsAtom } from '@/sessions/connection/session-atoms';
import { openHost } from '@/sessions/workspace/tabs';
import { activeHostIdAtom } from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { getIndentation } from '../indentation';
import { TreeItem, useRowPaddingRight } from './tree-item';
import { useHostActions } from './use-host-actions';

const connectedHostIdsAtom = atom((get) => {
  const openSessions = get(sessionsAtom).filter((session) => session.state === 'open');
  return new Set(openSessions.map((session) => session.hostId));
});

interface HostItemProps {
  host: Host;
  depth: number;
  folderPath?: string;
}

export const HostItem = memo(function HostItem({ host, depth, folderPath }: HostItemProps) {
  const context = useAppContext();
  const hosts = useAtomValue(hostsAtom);
  const isConnected = useAtomValue(connectedHostIdsAtom).has(host.id);
  const isSelected = useAtomValue(activeHostIdAtom) === host.id;
  const actions = useHostActions(host);
  const paddingRight = useRowPaddingRight();

  return (
    <TreeItem name={getHostName(host)} actions={actions} isSelected={isSelected}>
      <HostRow
        {...CONTEXT_MENU_PRESS_PROPS}
        host={host}
        subtitle={getHostSubtitle(host, hosts)}
        folderPath={folderPath}
        trailing={isConnected && <StatusDot tone="success" label="Connected" />}
        onPress={() => openHost(context, host.id)}
        className="min-h-[56px]"
        style={{ paddingLeft: 10 + getIndentation(depth), paddingRight }}
      />
    </TreeItem>
  );
});
