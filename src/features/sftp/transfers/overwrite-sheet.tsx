import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Prompt } from '@/sessions/prompt-queue';
import type {
  OverwriteChoice,
  OverwriteRequest,
  TransferAnswer,
} from '@/sessions/sftp/transfer-prompts';
import { TILE_COLORS } from '@/theme/tokens';
import { useHostName } from '../use-host-name';
import { TransferChoices, type TransferChoice } from './transfer-choices';

const CHOICES: TransferChoice<OverwriteChoice>[] = [
  { choice: 'overwrite', title: 'Overwrite in place', isDestructive: true },
  { choice: 'skip', title: 'Skip' },
];

export function OverwriteSheet({
  request,
  respond,
}: Omit<Prompt<OverwriteRequest, TransferAnswer<OverwriteChoice>>, 'id'>): ReactElement {
  const hostName = useHostName(request.sessionId);
  return (
    <Sheet
      title={`${request.name} can’t be replaced safely`}
      subtitle={`On ${hostName}`}
      leading={<IconTile icon={TriangleAlert} color={TILE_COLORS.amber} size={48} />}
      onClose={() => respond(null)}
    >
      <Text tone="muted">
        Fairlead normally uploads a copy and then swaps it in, which the server or its permissions
        don’t allow here. If you overwrite the file in place and the transfer is interrupted, it is
        left incomplete.
      </Text>
      <TransferChoices choices={CHOICES} hasMore={request.hasMore} onAnswer={respond} />
    </Sheet>
  );
}
