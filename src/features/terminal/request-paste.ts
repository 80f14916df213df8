import type { Toast } from '@/components/ui/toast';
import { pasteClipboard } from '@/sessions/terminal/terminal-commands';
import type { AppContext } from '@/state/app-context';

/** Pastes the clipboard, or says why nothing was pasted. Never rejects. */
export async function requestPaste(
  context: AppContext,
  toast: Toast,
  sessionId: string,
): Promise<void> {
  // iOS reports a denied paste as an empty clipboard, so both cases share one message.
  const hasText = await pasteClipboard(context, sessionId).catch(() => false);
  if (!hasText) {
    toast.showError('Nothing to paste. Copy some text, and allow pasting if you’re asked.');
  }
}
