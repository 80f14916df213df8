import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import Monitor from 'lucide-react-native/icons/monitor';
import Server from 'lucide-react-native/icons/server';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Highlight } from '@/components/ui/highlight';
import { IconTile } from '@/components/ui/icon-tile';
import { Logo } from '@/components/ui/logo';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useToast } from '@/components/ui/toast';
import { useServices } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { TILE_COLORS } from '@/theme/tokens';

const RELEASE_NOTES = [
  {
    title: 'SSH',
    subtitle: 'Tabs, splits and a key bar, through up to three jump hosts',
    tile: { icon: SquareTerminal, color: TILE_COLORS.teal },
  },
  {
    title: 'SFTP',
    subtitle: 'Two panes, drag and drop, and a transfer queue',
    tile: { icon: ArrowDownUp, color: TILE_COLORS.green },
  },
  {
    title: 'Remote Desktop',
    subtitle: 'Windows at native resolution, with a pinned certificate',
    tile: { icon: Monitor, color: TILE_COLORS.blue },
  },
  {
    title: 'Daily tools',
    subtitle: 'Import, backup, snippets and key installation',
    tile: { icon: KeyRound, color: TILE_COLORS.amber },
  },
  {
    title: 'Your hosts',
    subtitle: 'Folders, icons, search, 13 themes and an app lock',
    tile: { icon: Server, color: TILE_COLORS.purple },
  },
];

export function UpdatesSettings(): ReactElement {
  const { appInfo, sharing } = useServices();
  const { colors } = useTheme();
  const toast = useToast();
  const { storeUrl, version } = appInfo;

  function openStorePage(url: string): void {
    sharing
      .openUrl(url)
      .catch(() => toast.showError('Couldn’t open the store. Look for Fairlead in its app.'));
  }

  return (
    <>
      <Section footer="Updates come from the store. Fairlead doesn’t go online to look for them.">
        <Card>
          <View>
            <Row leading={<Logo size={44} />} title="Fairlead" subtitle={`Version ${version}`} />
            <Highlight title="Version" />
          </View>
          {storeUrl !== null && (
            <Row
              title="Check for updates"
              tone="primary"
              trailing={<ExternalLink size={18} color={colors.muted} />}
              onPress={() => openStorePage(storeUrl)}
            />
          )}
        </Card>
      </Section>
      <Section title="What’s new">
        <Card>
          {RELEASE_NOTES.map(({ tile, ...note }) => (
            <Row key={note.title} {...note} leading={<IconTile {...tile} size={32} />} />
          ))}
        </Card>
      </Section>
    </>
  );
}
