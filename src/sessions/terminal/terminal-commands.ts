import { needsPasteConfirmation } from '@/domain/key-encoding';
import type { FindStep } from '@/domain/terminal-messages';
import type { AppContext } from '@/state/app-context';
import { listBroadcastPeerIds } from '../workspace/input-broadcast';
import { sendInput } from './terminal-input';
import { getInputModes, getTerminal, postToPage, updateOverlays } from './terminal-state';

export function showKeyboard(context: AppContext, sessionId: string): void {
  getTerminal(context, sessionId)?.page?.focus();
  postToPage(context, sessionId, { type: 'showKeyboard' });
}

export function hideKeyboard(context: AppContext, sessionId: string): void {
  const terminal = getTerminal(context, sessionId);
  if (terminal) {
    terminal.isKeyboardDismissed = true;
    postToPage(context, sessionId, { type: 'hideKeyboard' });
  }
}

/** Focuses the terminal, unless that would raise a keyboard that the user hid. */
export function restoreFocus(context: AppContext, sessionId: string): void {
  const isDismissed = getTerminal(context, sessionId)?.isKeyboardDismissed;
  if (!isDismissed || context.services.hardwareKeyboard.isConnected()) {
    showKeyboard(context, sessionId);
  }
}

/** Pastes `text`, or holds it for one confirmation if any receiving pane would run it at once. */
export function pasteText(context: AppContext, sessionId: string, text: string): void {
  if (!getTerminal(context, sessionId)?.shell || text === '') {
    return;
  }
  const needsConfirmation = [sessionId, ...listBroadcastPeerIds(context, sessionId)]
    .map((recipientId) => getTerminal(context, recipientId))
    .some((terminal) => terminal?.shell && needsPasteConfirmation(text, getInputModes(terminal)));
  if (needsConfirmation) {
    updateOverlays(context, sessionId, { pendingPaste: text });
  } else {
    sendInput(context, sessionId, { kind: 'paste', text });
  }
}

/** Resolves false when the clipboard holds no text. */
export async function pasteClipboard(context: AppContext, sessionId: string): Promise<boolean> {
  postToPage(context, sessionId, { type: 'clearSelection' });
  const text = await context.services.clipboard.readText();
  pasteText(context, sessionId, text);
  return text !== '';
}

export function copySelection(context: AppContext, sessionId: string): void {
  const terminal = getTerminal(context, sessionId);
  if (terminal?.page) {
    terminal.isCopyPending = true;
    postToPage(context, sessionId, { type: 'readSelection' });
  }
}

export function selectAll(context: AppContext, sessionId: string): void {
  postToPage(context, sessionId, { type: 'selectAll' });
}

export function openFind(context: AppContext, sessionId: string): void {
  updateOverlays(context, sessionId, { isFindOpen: true });
}

export function findText(
  context: AppContext,
  sessionId: string,
  query: string,
  step: FindStep,
): void {
  postToPage(context, sessionId, { type: 'find', query, step });
}

export function closeFind(context: AppContext, sessionId: string): void {
  updateOverlays(context, sessionId, { isFindOpen: false, findResult: null });
  postToPage(context, sessionId, { type: 'endFind' });
}
