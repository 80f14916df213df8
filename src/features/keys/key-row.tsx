import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { formatCount } from '@/domain/count-text';
import { getKeyLabel } from '@/domain/public-key';
import type { SshKey } from '@/domain/ssh-key';
import { useServices } from '@/state/app-context';
import { hostsByKeyIdAtom } from '@/state/keys';
import { KeyTile } from './key-tile';
import { useKeyActions } from './use-key-actions';

interface KeyRowProps {
  sshKey: SshKey;
  isSelected: boolean;
  onPress: () => void;
}

export function KeyRow({ sshKey, isSelected, onPress }: KeyRowProps): ReactElement {
  const { ContextMenu } = useServices();
  const actions = useKeyActions();
  const hostCount = useAtomValue(hostsByKeyIdAtom).get(sshKey.id)?.length ?? 0;
  const usageText = hostCount === 0 ? 'Not in use' : formatCount(hostCount, 'host');

  return (
    <ContextMenu
      title={sshKey.name}
      actions={[
        {
          title: 'Copy public key',
          symbolName: 'doc.on.doc',
          onSelect: () => actions.copyPublicKey(sshKey),
        },
        {
          title: 'Share public key',
          symbolName: 'square.and.arrow.up',
          onSelect: () => actions.sharePublicKey(sshKey),
        },
        { title: 'Rename', symbolName: 'pencil', onSelect: () => actions.askToRename(sshKey) },
        {
          title: 'Delete',
          symbolName: 'trash',
          isDestructive: true,
          onSelect: () => actions.askToDelete(sshKey),
        },
      ]}
    >
      <Row
        hasChevron
        hasContextMenu
        title={sshKey.name}
        subtitle={`${getKeyLabel(sshKey.publicKey)} · ${usageText}`}
        leading={<KeyTile type={sshKey.type} />}
        isSelected={isSelected}
        onPress={onPress}
      />
    </ContextMenu>
  );
}
