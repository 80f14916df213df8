import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import type { SshKey } from '@/domain/ssh-key';
import { useAppContext } from '@/state/app-context';
import { TILE_COLORS } from '@/theme/tokens';
import { ImportKeyDetails } from './import-key-details';
import { ImportKeyFrame } from './import-key-frame';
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

  if (result?.status === 'read') {
    return (
      <ImportKeyDetails
        candidate={result.candidate}
        onBack={() => setResult(null)}
        onDone={onDone}
      />
    );
  }
  return (
    <ImportKeyFrame
      subtitle="OpenSSH, PEM or PKCS#8 private key"
      problem={result && result.status !== 'cancelled' ? result.status : null}
      onClose={() => onDone(null)}
      footer={<Button title="Cancel" variant="secondary" onPress={() => onDone(null)} />}
    >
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
    </ImportKeyFrame>
  );
}
