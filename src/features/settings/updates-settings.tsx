import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Highlight } from '@/components/ui/highlight';
import { Logo } from '@/components/ui/logo';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useToast } from '@/components/ui/toast';
import { useServices } from '@/state/app-context';

const RELEASE_NOTES = [
  { title: 'SSH', subtitle: 'Tabs, splits and a key bar, through up to three jump hosts' },
  { title: 'SFTP', subtitle: 'Two panes and a transfer queue that keeps your old file safe' },
  { title: 'Remote Desktop', subtitle: 'Windows at native resolution, with a pinned certificate' },
  { title: 'Daily tools', subtitle: 'Import, backup, snippets and key installation' },
  { title: 'Your hosts', subtitle: 'Folders, icons, search, 13 themes and an app lock' },
];

export function UpdatesSettings(): ReactElement {
  const { appInfo, sharing } = useServices();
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
        <Card hasDividers={false}>
          <Row leading={<Logo size={44} />} title="Fairlead" subtitle={`Version ${version}`} />
          <Highlight title="Version" />
        </Card>
      </Section>
      <Section title="What’s new">
        <Card>
          {RELEASE_NOTES.map((note) => (
            <Row key={note.title} {...note} />
          ))}
        </Card>
      </Section>
      {storeUrl !== null && (
        <View>
          <Button title="Check for updates" onPress={() => openStorePage(storeUrl)} />
          <Highlight title="Check for updates" className="-inset-1.5 rounded-[20px]" />
        </View>
      )}
    </>
  );
}
