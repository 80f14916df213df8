import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Import from 'lucide-react-native/icons/import';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { SshKey } from '@/domain/ssh-key';
import { useAppContext } from '@/state/app-context';
import { TILE_COLORS } from '@/theme/tokens';
import { ImportKeyDetails } from './import-key-details';
import { IMPORT_PROBLEM_TEXT } from './key-problem-text';
import { readKeySource, type KeySource, type KeySourceResult } from './read-key-source';

export function ImportKeySheet({ onDone }: { onDone: (key: SshKey | null) => void }): ReactElement {
  const context = useAppContext();
  const [result, setResult] = useState<KeySourceResult | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function readSource(source: KeySource): Promise<void> {
    setResult(null);
    setIsReading(true);
    setResult(await readKeySource(context, source));
    setIsReading(false);
  }

  return (
    <Sheet
      title="Import a key"
      subtitle={
        result?.status === 'read'
          ? (result.candidate.fileName ?? 'The clipboard is cleared afterwards.')
          : 'OpenSSH, PEM or PKCS#8 private key'
      }
      leading={<IconTile icon={Import} color={TILE_COLORS.blue} size={48} />}
      onClose={() => onDone(null)}
    >
      {result?.status === 'read' ? (
        <ImportKeyDetails
          candidate={result.candidate}
          onBack={() => setResult(null)}
          onImported={onDone}
        />
      ) : (
        <>
          {result && result.status !== 'cancelled' && (
            <Notice tone="destructive" {...IMPORT_PROBLEM_TEXT[result.status]} />
          )}
          <Card>
            <Row
              hasChevron
              title="Choose from Files"
              leading={<IconTile icon={FolderOpen} color={TILE_COLORS.slate} size={32} />}
              disabled={isReading}
              onPress={() => void readSource('file')}
            />
            <Row
              hasChevron
              title="Paste from clipboard"
              leading={<IconTile icon={ClipboardPaste} color={TILE_COLORS.slate} size={32} />}
              disabled={isReading}
              onPress={() => void readSource('clipboard')}
            />
          </Card>
          <Button title="Cancel" variant="secondary" onPress={() => onDone(null)} />
        </>
      )}
    </Sheet>
  );
}
