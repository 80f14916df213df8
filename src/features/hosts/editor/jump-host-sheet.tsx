import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { HostListSheet } from '../host-list-sheet';

interface JumpHostSheetProps {
  /** The host being edited, which is not listed. */
  hostId: string;
  currentId: string | null;
  onSelect: (jumpHostId: string | null) => void;
  onClose: () => void;
}

export function JumpHostSheet({
  hostId,
  currentId,
  onSelect,
  onClose,
}: JumpHostSheetProps): ReactElement {
  return (
    <HostListSheet
      title="Jump Host"
      onClose={onClose}
      isListed={(host) => host.protocol === 'ssh' && host.id !== hostId}
      currentId={currentId}
      onSelect={(host) => onSelect(host.id)}
      header={
        <Card className="mb-3.5">
          <Row
            title="None"
            subtitle="Connect directly"
            isChecked={currentId === null}
            onPress={() => onSelect(null)}
          />
        </Card>
      }
      emptyState={
        <EmptyState
          icon={Waypoints}
          title="No other SSH hosts"
          message="Save your bastion or gateway as an SSH host first, then choose it here."
        />
      }
    />
  );
}
