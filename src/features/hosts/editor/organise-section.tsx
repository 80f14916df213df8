import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/card';
import { useDialogs } from '@/components/ui/dialogs';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { formatFolderPath } from '@/domain/folder-hierarchy';
import { foldersAtom } from '@/state/collections';
import { requestFolder, ROOT_NAME } from '../folders/folder-picker-sheet';
import { setFields, type HostSectionProps } from './use-host-form';
import { TerminalThemeRow } from './terminal-theme-row';

export function OrganiseSection({ form }: HostSectionProps): ReactElement {
  const dialogs = useDialogs();
  const folders = useAtomValue(foldersAtom);
  const [protocol, folderId, terminalThemeId] = useWatch({
    control: form.control,
    name: ['protocol', 'folderId', 'terminalThemeId'],
  });

  async function handleChooseFolder(): Promise<void> {
    const choice = await requestFolder(dialogs, { title: 'Folder', currentId: folderId });
    if (choice) {
      setFields(form, { folderId: choice.id });
    }
  }

  return (
    <Section title="Organise">
      <Card>
        <Row
          title="Folder"
          value={formatFolderPath(folderId, folders) || ROOT_NAME}
          hasChevron
          onPress={() => void handleChooseFolder()}
        />
        {protocol === 'ssh' && (
          <TerminalThemeRow
            themeId={terminalThemeId}
            onSelect={(value) => setFields(form, { terminalThemeId: value })}
          />
        )}
      </Card>
    </Section>
  );
}
