import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonStack } from '@/components/ui/button-stack';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAppContext } from '@/state/app-context';
import { readImport, type ImportFile, type ImportSource } from '@/state/read-import';
import { IMPORT_FORMATS } from './import-formats';
import { waitForPaint } from './wait-for-paint';

interface ImportSourceSheetProps {
  onRead: (file: ImportFile) => void;
  onClose: () => void;
}

export function ImportSourceSheet({ onRead, onClose }: ImportSourceSheetProps): ReactElement {
  const context = useAppContext();
  const [pendingSource, setPendingSource] = useState<ImportSource | null>(null);
  const [problemMessage, setProblemMessage] = useState<string | null>(null);

  async function readSource(source: ImportSource): Promise<void> {
    setPendingSource(source);
    await waitForPaint();
    const result = await readImport(context, source);
    setPendingSource(null);
    setProblemMessage(result.status === 'problem' ? result.message : null);
    if (result.status === 'read') {
      onRead(result.file);
    }
  }

  return (
    <Sheet
      title="Import hosts"
      subtitle="You see a preview first. Nothing you have is replaced."
      onClose={onClose}
      footer={
        <ButtonStack>
          <Button
            title="Choose from Files"
            icon={FolderOpen}
            isBusy={pendingSource === 'file'}
            disabled={pendingSource === 'clipboard'}
            onPress={() => void readSource('file')}
          />
          <Button
            title="Paste from clipboard"
            variant="tinted"
            icon={ClipboardPaste}
            isBusy={pendingSource === 'clipboard'}
            disabled={pendingSource === 'file'}
            onPress={() => void readSource('clipboard')}
          />
          <Button title="Cancel" variant="secondary" onPress={onClose} />
        </ButtonStack>
      }
    >
      {problemMessage !== null && (
        <Notice tone="destructive" title="Nothing was imported" message={problemMessage} />
      )}
      <View className="flex-row flex-wrap gap-y-4 py-1">
        {Object.values(IMPORT_FORMATS).map(({ title, hint, icon, color }) => (
          <View key={title} className="w-1/2 flex-row gap-2.5 pr-2">
            <IconTile icon={icon} color={color} size={32} />
            <View className="flex-1">
              <Text variant="footnote" className="font-semibold">
                {title}
              </Text>
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
