import dayjs from 'dayjs';
import { useAtomValue } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatAuthorizedKey, getFingerprint, getKeyLabel } from '@/domain/public-key';
import type { SshKey } from '@/domain/ssh-key';
import { hostsByKeyIdAtom } from '@/state/keys';
import { KeyHostsSection } from './key-hosts-section';
import { KeyTile } from './key-tile';
import { MonoField } from './mono-field';
import { useKeyActions } from './use-key-actions';

/** Shows a whole Ed25519 key. An RSA key would fill a phone's screen. */
const MAX_PUBLIC_KEY_LINE_COUNT = 5;

interface KeyDetailProps {
  sshKey: SshKey;
  /** Set when the detail covers the list. */
  onBack?: () => void;
}

export function KeyDetail({ sshKey, onBack }: KeyDetailProps): ReactElement {
  const actions = useKeyActions();
  const hosts = useAtomValue(hostsByKeyIdAtom).get(sshKey.id) ?? [];

  return (
    <Screen
      title={sshKey.name}
      titleVariant="title"
      onBack={onBack}
      actions={
        <IconButton
          label="Rename"
          icon={Pencil}
          iconSize={18}
          variant="card"
          onPress={() => actions.askToRename(sshKey)}
        />
      }
    >
      <Card>
        <View className="flex-row items-center gap-3 p-4">
          <KeyTile type={sshKey.type} size={48} />
          <View className="flex-1 gap-0.5">
            <Text variant="headline">{getKeyLabel(sshKey.publicKey)}</Text>
            <Text variant="footnote" tone="muted">
              Added {dayjs(sshKey.createdAt).format('D MMMM YYYY')}
            </Text>
          </View>
        </View>
        <MonoField
          label="Fingerprint"
          value={getFingerprint(sshKey.publicKey)}
          trailing={
            <IconButton
              label="Copy fingerprint"
              icon={Copy}
              iconSize={18}
              className="-mr-2.5"
              onPress={() => actions.copyFingerprint(sshKey)}
            />
          }
        />
        {sshKey.hasPassphrase && (
          <Row
            title="Passphrase"
            subtitle={sshKey.passphraseRef ? 'Saved in the keychain' : 'Asked for when you connect'}
            trailing={
              sshKey.passphraseRef !== null && (
                <Button
                  title="Forget"
                  variant="plain"
                  size="small"
                  className="-mr-3.5"
                  onPress={() => actions.forgetPassphrase(sshKey)}
                />
              )
            }
          />
        )}
      </Card>
      <Section title="Public key">
        <Card hasDividers={false} className="pb-4">
          <MonoField
            label="Add this line to ~/.ssh/authorized_keys on a server."
            value={formatAuthorizedKey(sshKey)}
            maxLineCount={MAX_PUBLIC_KEY_LINE_COUNT}
          />
          <View className="px-4">
            <ButtonRow>
              <Button
                title="Copy"
                size="small"
                icon={Copy}
                onPress={() => actions.copyPublicKey(sshKey)}
              />
              <Button
                title="Share"
                size="small"
                variant="tinted"
                icon={Share}
                onPress={() => actions.sharePublicKey(sshKey)}
              />
            </ButtonRow>
          </View>
        </Card>
      </Section>
      <KeyHostsSection keyId={sshKey.id} hosts={hosts} />
      <Button
        title="Delete key"
        variant="destructive"
        onPress={() => actions.askToDelete(sshKey)}
      />
    </Screen>
  );
}
