import type { ReactElement } from 'react';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { sendInput } from '@/sessions/terminal/terminal-input';
import { updateOverlays } from '@/sessions/terminal/terminal-state';
import { listBroadcastPeerIds } from '@/sessions/workspace/input-broadcast';
import { useAppContext } from '@/state/app-context';

const PREVIEW_LINE_COUNT = 8;
const PREVIEW_LINE_LENGTH = 200;

interface PasteConfirmationProps {
  sessionId: string;
  text: string;
}

function formatPreview(lines: string[]): string {
  const shownLines = lines
    .slice(0, PREVIEW_LINE_COUNT)
    .map((line) =>
      line.length > PREVIEW_LINE_LENGTH ? `${line.slice(0, PREVIEW_LINE_LENGTH)}…` : line,
    );
  const hiddenCount = lines.length - shownLines.length;
  return [...shownLines, ...(hiddenCount > 0 ? [`… and ${hiddenCount} more`] : [])].join('\n');
}

export function PasteConfirmation({ sessionId, text }: PasteConfirmationProps): ReactElement {
  const context = useAppContext();
  const textWithoutEnd = text.replace(/(\r\n|[\r\n])$/, '');
  const lines = textWithoutEnd.split(/\r\n|[\r\n]/);
  const destination = listBroadcastPeerIds(context, sessionId).length > 0 ? ' in all panes' : '';

  function handleAnswer(chosenText: string | null): void {
    updateOverlays(context, sessionId, { pendingPaste: null });
    if (chosenText !== null) {
      sendInput(context, sessionId, { kind: 'paste', text: chosenText });
    }
  }

  const request =
    lines.length > 1
      ? {
          title: `Paste ${lines.length} lines${destination}?`,
          message: 'Each line may run as a command as soon as it arrives.',
          choices: [{ value: text, title: 'Paste' }],
        }
      : {
          title: `Paste and run${destination}?`,
          message: 'This text ends with a line break, so it may run at once.',
          choices: [
            { value: text, title: 'Paste and run' },
            { value: textWithoutEnd, title: 'Paste without running' },
          ],
        };

  return <ChoiceSheet {...request} detail={formatPreview(lines)} onAnswer={handleAnswer} />;
}
