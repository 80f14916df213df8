import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { formatCount } from '@/domain/count-text';
import type { SessionKind } from '@/domain/session';
import { showTab } from '@/sessions/workspace/tabs';
import { tabSummariesAtom, type TabSummary } from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { useActiveTransferCount } from '../sftp/transfers/active-transfers';
import { SessionStatusDot } from '../workspace/session-status-dot';
import { getSessionView } from '../workspace/session-views';

const KIND_TITLES: Record<SessionKind, string> = {
  ssh: 'Terminal',
  sftp: 'Files',
  rdp: 'Remote Desktop',
};
const MIN_COLUMN_WIDTH = 300;
const GAP = 12;

export function OpenSessions({ contentWidth }: { contentWidth: number }): ReactElement | null {
  const tabs = useAtomValue(tabSummariesAtom);
  if (tabs.length === 0) {
    return null;
  }
  const columnCount = Math.floor(contentWidth / MIN_COLUMN_WIDTH);
  const width = Math.floor((contentWidth + GAP) / columnCount - GAP);
  const rows = tabs.map((tab) => <SessionRow key={tab.id} tab={tab} />);

  return (
    <Section title="Open sessions">
      {columnCount <= 1 ? (
        <Card>{rows}</Card>
      ) : (
        <View className="flex-row flex-wrap" style={{ gap: GAP }}>
          {rows.map((row) => (
            <View key={row.key} style={{ width }}>
              <Card>{row}</Card>
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}

function SessionRow({ tab }: { tab: TabSummary }): ReactElement {
  const context = useAppContext();
  const { colors } = useTheme();
  const Icon = getSessionView(tab.kind).icon;
  const paneText = tab.paneCount > 1 ? ` · ${tab.paneCount} panes` : '';
  const transferCount = useActiveTransferCount(tab.id);
  const transferText = transferCount > 0 ? ` · ${formatCount(transferCount, 'transfer')}` : '';
  return (
    <Row
      title={tab.title}
      subtitle={KIND_TITLES[tab.kind] + paneText + transferText}
      leading={<Icon size={20} color={colors.primary} />}
      trailing={<SessionStatusDot state={tab.state} />}
      onPress={() => showTab(context, tab.id)}
    />
  );
}
