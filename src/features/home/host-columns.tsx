import { useAtomValue } from 'jotai';
import Pin from 'lucide-react-native/icons/pin';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { HostRow } from '@/components/host-row';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CONTEXT_MENU_PRESS_PROPS } from '@/components/ui/context-menu-press';
import { Text } from '@/components/ui/text';
import { getHostName, type Host } from '@/domain/host';
import { getHostSubtitle } from '@/domain/host-subtitle';
import { formatLastUsed } from '@/domain/quick-access';
import { openHost } from '@/sessions/workspace/tabs';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { useTheme } from '@/theme/theme-context';
import { useHostActions } from '../hosts/tree/use-host-actions';

const MINUTE_MS = 60_000;
const TWO_COLUMN_WIDTH = 880;
const BADGE_MIN_WIDTH = 500;

function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

interface HostColumnsProps {
  hosts: Host[];
  contentWidth: number;
}

/** A short list of hosts that connect on a tap: one card, or two in a wide window. */
export function HostColumns({ hosts, contentWidth }: HostColumnsProps): ReactElement {
  const { colors } = useTheme();
  const now = useCurrentMinute();
  const splitIndex = contentWidth >= TWO_COLUMN_WIDTH ? Math.ceil(hosts.length / 2) : hosts.length;
  const columns = [hosts.slice(0, splitIndex), hosts.slice(splitIndex)];

  const renderTrailing = (host: Host): ReactElement => (
    <>
      {host.pinned && <Pin aria-label="Pinned" size={16} color={colors.muted} />}
      {!host.pinned && host.lastUsedAt && (
        <Text variant="footnote" tone="muted">
          {formatLastUsed(host.lastUsedAt, now)}
        </Text>
      )}
      {contentWidth >= BADGE_MIN_WIDTH && <Badge title={host.protocol.toUpperCase()} />}
    </>
  );

  return (
    <View className="flex-row items-start gap-3">
      {columns.map(
        (columnHosts, columnIndex) =>
          columnHosts.length > 0 && (
            <Card key={columnIndex} className="flex-1">
              {columnHosts.map((host) => (
                <HomeHostRow key={host.id} host={host} trailing={renderTrailing(host)} />
              ))}
            </Card>
          ),
      )}
    </View>
  );
}

function HomeHostRow({ host, trailing }: { host: Host; trailing: ReactElement }): ReactElement {
  const context = useAppContext();
  const { ContextMenu } = context.services;
  const hosts = useAtomValue(hostsAtom);
  const actions = useHostActions(host);
  return (
    <ContextMenu title={getHostName(host)} actions={actions}>
      <HostRow
        {...CONTEXT_MENU_PRESS_PROPS}
        host={host}
        subtitle={getHostSubtitle(host, hosts)}
        trailing={trailing}
        onPress={() => openHost(context, host.id)}
      />
    </ContextMenu>
  );
}
