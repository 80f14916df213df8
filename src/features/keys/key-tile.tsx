import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import type { SshKeyType } from '@/domain/ssh-key';
import { TILE_COLORS } from '@/theme/tokens';

const KEY_COLORS: Record<SshKeyType, string> = {
  ed25519: TILE_COLORS.purple,
  rsa: TILE_COLORS.amber,
  ecdsa: TILE_COLORS.teal,
};

export function KeyTile({ type, size }: { type: SshKeyType; size?: number }): ReactElement {
  return <IconTile icon={KeyRound} color={KEY_COLORS[type]} size={size} />;
}
