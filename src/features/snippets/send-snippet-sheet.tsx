import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import type { Snippet } from '@/domain/snippet';
import { pasteText } from '@/sessions/terminal/terminal-commands';
import { sendCommand } from '@/sessions/terminal/terminal-input';
import { listBroadcastPeerIds } from '@/sessions/workspace/input-broadcast';
import { useAppContext } from '@/state/app-context';
import { useSession } from '../connection/use-session';
import { SnippetsSheet } from './snippets-sheet';

interface SendSnippetSheetProps {
  /** The terminal that Insert and Run send to. */
  sessionId: string;
  onClose: () => void;
}

/** The snippet list of a terminal, with Insert and Run on each row. */
export function SendSnippetSheet({ sessionId, onClose }: SendSnippetSheetProps): ReactElement {
  const context = useAppContext();
  const isOpen = useSession(sessionId)?.state === 'open';

  function getWarning(): string | undefined {
    if (!isOpen) {
      return 'Connect this pane to insert or run a snippet.';
    }
    return listBroadcastPeerIds(context, sessionId).length > 0
      ? 'Type in all panes is on, so a snippet goes to every pane of this tab.'
      : undefined;
  }

  function sendSnippet(sendText: typeof sendCommand, { command }: Snippet): void {
    onClose();
    sendText(context, sessionId, command);
  }

  return (
    <SnippetsSheet
      warning={getWarning()}
      onClose={onClose}
      renderButtons={(snippet) => (
        <>
          <Button
            title="Insert"
            variant="plain"
            size="small"
            disabled={!isOpen}
            onPress={() => sendSnippet(pasteText, snippet)}
          />
          <Button
            title="Run"
            variant="tinted"
            size="small"
            disabled={!isOpen}
            onPress={() => sendSnippet(sendCommand, snippet)}
          />
        </>
      )}
    />
  );
}
