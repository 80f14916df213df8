import type { ReactElement } from 'react';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { useToast } from '@/components/ui/toast';
import { updateOverlays } from '@/sessions/terminal/terminal-state';
import { useAppContext } from '@/state/app-context';

const CHOICES = [
  { value: 'open', title: 'Open link' },
  { value: 'copy', title: 'Copy link' },
] as const;

interface LinkConfirmationProps {
  sessionId: string;
  url: string;
}

/** Shows the real address, which can differ from the text of an OSC 8 hyperlink. */
export function LinkConfirmation({ sessionId, url }: LinkConfirmationProps): ReactElement {
  const context = useAppContext();
  const toast = useToast();
  const { clipboard, sharing } = context.services;

  function handleAnswer(answer: 'open' | 'copy' | null): void {
    updateOverlays(context, sessionId, { pendingLinkUrl: null });
    if (answer === 'open') {
      sharing.openUrl(url).catch(() => toast.showError('No app on this device opens that link.'));
    } else if (answer === 'copy') {
      clipboard.writeText(url).then(
        () => toast.showSuccess('Link copied'),
        () => toast.showError('Couldn’t copy the link. Try again.'),
      );
    }
  }

  return (
    <ChoiceSheet
      title="Open this link?"
      message="It comes from the server’s output and opens in your browser."
      detail={url}
      choices={CHOICES}
      onAnswer={handleAnswer}
    />
  );
}
