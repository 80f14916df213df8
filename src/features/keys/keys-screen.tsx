import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import Import from 'lucide-react-native/icons/import';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { useDialogs } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { ListDetail } from '@/components/ui/list-detail';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useLayout } from '@/components/ui/use-layout';
import { requestNewKey } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { sortedKeysAtom } from '@/state/keys';
import { KeyDetail } from './key-detail';
import { KeyRow } from './key-row';
import { NoKeysState } from './no-keys-state';
import { TrustedHostsRow } from './trusted-hosts-row';
import { TrustedHostsScreen } from './trusted-hosts-screen';

type Selection = { type: 'key'; keyId: string } | { type: 'trustedHosts' };

/** The Keys tab: the list, then its detail in a compact window, or both side by side. */
export function KeysScreen(): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const { isCompact } = useLayout();
  const isFocused = useIsFocused();
  const keys = useAtomValue(sortedKeysAtom);
  const [selection, setSelection] = useState<Selection | null>(null);

  const showsTrustedHosts = selection?.type === 'trustedHosts';
  const selectedKey = keys.find((key) => selection?.type === 'key' && key.id === selection.keyId);
  const defaultKey = isCompact || showsTrustedHosts ? undefined : keys[0];
  const shownKey = selectedKey ?? defaultKey;
  const isListCovered = isCompact && (showsTrustedHosts || shownKey !== undefined);

  const clearSelection = (): void => setSelection(null);
  useBackHandler(clearSelection, isFocused && isListCovered);

  function addKey(method: 'generate' | 'import'): void {
    void requestNewKey(context, method).then((key) => {
      if (key) {
        setSelection({ type: 'key', keyId: key.id });
      }
    });
  }

  function showAddActions(): void {
    dialogs.showActions({
      title: 'Add a key',
      actions: [
        {
          title: 'Generate a key',
          subtitle: 'ED25519 or RSA 4096',
          icon: KeyRound,
          onSelect: () => addKey('generate'),
        },
        {
          title: 'Import a key',
          subtitle: 'From Files or the clipboard',
          icon: Import,
          onSelect: () => addKey('import'),
        },
      ],
    });
  }

  function renderDetail(): ReactElement | null {
    const onBack = isCompact ? clearSelection : undefined;
    if (showsTrustedHosts) {
      return <TrustedHostsScreen onBack={onBack} />;
    }
    if (shownKey) {
      return <KeyDetail key={shownKey.id} sshKey={shownKey} onBack={onBack} />;
    }
    return isCompact ? null : <NoKeysState className="flex-1" onAddKey={addKey} />;
  }

  const list = (
    <Screen
      title="Keys"
      actions={<IconButton label="Add" icon={Plus} variant="primary" onPress={showAddActions} />}
    >
      {keys.length > 0 && (
        <Card>
          {keys.map((key) => (
            <KeyRow
              key={key.id}
              sshKey={key}
              isSelected={key === shownKey}
              onPress={() => setSelection({ type: 'key', keyId: key.id })}
            />
          ))}
        </Card>
      )}
      {keys.length === 0 && isCompact && (
        <NoKeysState className="rounded-card bg-card" onAddKey={addKey} />
      )}
      <Section title="Server identities">
        <Card>
          <TrustedHostsRow
            isSelected={showsTrustedHosts}
            onPress={() => setSelection({ type: 'trustedHosts' })}
          />
        </Card>
      </Section>
    </Screen>
  );

  return <ListDetail list={list} detail={renderDetail()} />;
}
