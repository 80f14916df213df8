import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import type { Prompt } from '@/sessions/prompt-queue';
import type {
  OverwriteChoice,
  OverwriteRequest,
  TransferAnswer,
} from '@/sessions/sftp/transfer-prompts';
import { useHostName } from '../use-host-name';
import { TransferQuestionSheet, type TransferChoice } from './transfer-question-sheet';

const CHOICES: TransferChoice<OverwriteChoice>[] = [
  { choice: 'overwrite', title: 'Overwrite in place', variant: 'destructive' },
  { choice: 'skip', title: 'Skip', variant: 'secondary' },
];

export function OverwriteSheet({
  request,
  respond,
}: Omit<Prompt<OverwriteRequest, TransferAnswer<OverwriteChoice>>, 'id'>): ReactElement {
  const hostName = useHostName(request.sessionId);
  return (
    <TransferQuestionSheet
      title={`${request.name} can’t be replaced safely`}
      subtitle={`On ${hostName}`}
      icon={TriangleAlert}
      choices={CHOICES}
      hasMore={request.hasMore}
      onAnswer={respond}
    >
      <Text tone="muted">
        The server or its permissions don’t let Fairlead upload a copy and then swap it in. You can
        overwrite the file in place, but an interrupted transfer would leave it incomplete.
      </Text>
    </TransferQuestionSheet>
  );
}
