import { useAtomValue } from 'jotai';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/row';
import { sortByName } from '@/domain/names';
import { getAlgorithmLabel, getKeyLabel } from '@/domain/public-key';
import { requestNewKey } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { keysAtom } from '@/state/collections';
import { useTheme } from '@/theme/theme-context';
import { KeyTile } from './key-tile';

interface KeyPickerRowProps {
  title?: string;
  subtitle?: string;
  keyId: string | null;
  onSelect: (keyId: string | null) => void;
}

/** A row that shows the chosen key, and opens a sheet to choose, generate or import one. */
export function KeyPickerRow({
  title = 'Key',
  subtitle,
  keyId,
  onSelect,
}: KeyPickerRowProps): ReactElement {
  const context = useAppContext();
  const { colors } = useTheme();
  const keys = useAtomValue(keysAtom);
  const [isOpen, setIsOpen] = useState(false);
  const currentKey = keyId === null ? undefined : keys.get(keyId);

  async function handleNewKey(source: 'generate' | 'import'): Promise<void> {
    setIsOpen(false);
    const key = await requestNewKey(context, source);
    if (key) {
      onSelect(key.id);
    }
  }

  return (
    <>
      <Row
        title={title}
        subtitle={subtitle}
        value={currentKey ? `${currentKey.name} · ${getAlgorithmLabel(currentKey.type)}` : 'Choose'}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={keys.size > 0 ? 'Choose a key' : 'No keys yet'}
          value={keyId}
          options={sortByName(keys.values(), (key) => key.name).map((key) => ({
            value: key.id,
            title: key.name,
            subtitle: getKeyLabel(key.publicKey),
            leading: <KeyTile type={key.type} />,
          }))}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        >
          <Card>
            <Row
              title="Generate a key"
              tone="primary"
              leading={<Plus size={20} color={colors.primary} />}
              onPress={() => void handleNewKey('generate')}
            />
            <Row
              title="Import a key"
              tone="primary"
              leading={<Import size={20} color={colors.primary} />}
              onPress={() => void handleNewKey('import')}
            />
          </Card>
        </OptionSheet>
      )}
    </>
  );
}
