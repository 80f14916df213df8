import dayjs from 'dayjs';
import { useAtomValue } from 'jotai';
import Import from 'lucide-react-native/icons/import';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useToast } from '@/components/ui/toast';
import { requestImport } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { exportBackup, storedRecordsAtom } from '@/state/backup';
import { runWithLockGrace } from '@/state/lock/inactivity';
import { TILE_COLORS } from '@/theme/tokens';

export function BackupSettings(): ReactElement {
  const context = useAppContext();
  const toast = useToast();
  const stored = useAtomValue(storedRecordsAtom);
  const [isExporting, setIsExporting] = useState(false);
  const recordCounts = {
    Hosts: stored.hosts.size,
    Folders: stored.folders.size,
    'Custom images': stored.images.size,
    'Trusted host keys and certificates': stored.knownHosts.size + stored.rdpCertPins.size,
    Snippets: stored.snippets.size,
  };

  async function shareBackup(): Promise<void> {
    const result = exportBackup(context);
    if (result.status === 'tooLarge') {
      toast.showError('A backup holds up to 10 MB and 10,000 hosts. Remove some images or hosts.');
      return;
    }
    const fileName = `fairlead-backup-${dayjs().format('YYYY-MM-DD')}.json`;
    await runWithLockGrace(context, () =>
      context.services.sharing.shareTextFile(fileName, result.text),
    );
  }

  async function handleExport(): Promise<void> {
    setIsExporting(true);
    await shareBackup().catch(() =>
      toast.showError('Couldn’t make the backup. Check the device’s free space and try again.'),
    );
    setIsExporting(false);
  }

  return (
    <>
      <Card>
        <Row
          hasChevron
          title="Import from a file"
          subtitle="OpenSSH config, CSV, .rdp or a backup"
          leading={<IconTile icon={Import} color={TILE_COLORS.blue} size={32} />}
          onPress={() => void requestImport(context)}
        />
        <Row
          hasChevron
          title="Export a backup"
          subtitle="One file, to keep off this device"
          leading={<IconTile icon={Share} color={TILE_COLORS.purple} size={32} />}
          disabled={isExporting}
          onPress={() => void handleExport()}
        />
      </Card>
      <Notice
        title="A backup holds no secrets"
        message="Passwords, SSH keys, passphrases, the app lock and your Pro licence aren’t in it. On a new device you add keys and passwords again, and restore Pro from the store."
      />
      <Section
        title="In the backup"
        footer="The file isn’t encrypted. Anyone who has it can read your addresses, usernames, startup commands and snippets."
      >
        <Card>
          {Object.entries(recordCounts).map(([title, count]) => (
            <Row key={title} title={title} value={count.toLocaleString('en-GB')} />
          ))}
          <Row title="Appearance" value="Themes, font size" />
        </Card>
      </Section>
    </>
  );
}
