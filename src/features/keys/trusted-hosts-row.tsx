import { useAtomValue } from 'jotai';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { TILE_COLORS } from '@/theme/tokens';
import { trustedHostEntriesAtom, unreadableTrustCountAtom } from './trusted-host-atoms';

interface TrustedHostsRowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function TrustedHostsRow({ isSelected, onPress }: TrustedHostsRowProps): ReactElement {
  const entryCount = useAtomValue(trustedHostEntriesAtom).length;
  const hasUnreadableRecords = useAtomValue(unreadableTrustCountAtom) > 0;
  return (
    <Row
      hasChevron
      title="Trusted hosts"
      value={hasUnreadableRecords ? undefined : String(entryCount)}
      leading={<IconTile icon={ShieldCheck} color={TILE_COLORS.green} />}
      trailing={hasUnreadableRecords && <Badge title="Check" tone="warning" />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
