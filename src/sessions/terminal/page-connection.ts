import { fromBase64 } from '@exodus/bytes/base64.js';
import { PRIVATE_MODES, type PageMessage } from '@/domain/terminal-messages';
import type { TerminalPageHandle } from '@/services/terminal-page-view';
import type { AppContext } from '@/state/app-context';
import { pasteText } from './terminal-commands';
import { submitInput } from './terminal-input';
import { getTerminal, postToPage, updateOverlays, type Terminal } from './terminal-state';

/** A replay may lack the start of a full-screen program's display. A size change redraws it. */
function requestRedraw(terminal: Terminal): void {
  terminal.shell?.resize({ ...terminal.size, columns: terminal.size.columns + 1 });
  terminal.output.write(new Uint8Array(), () => terminal.shell?.resize(terminal.size));
}

/** Connects an empty, configured page to the session and repaints earlier output in it. */
export function attachPage(context: AppContext, sessionId: string, page: TerminalPageHandle): void {
  const terminal = getTerminal(context, sessionId);
  if (!terminal) {
    return;
  }
  const isFullScreen = terminal.privateModes.includes(PRIVATE_MODES.alternateScreen);
  terminal.page = page;
  terminal.privateModes = [];
  terminal.output.attach((message) => postToPage(context, sessionId, message));
  if (isFullScreen) {
    requestRedraw(terminal);
  }
}

export function detachPage(context: AppContext, sessionId: string): void {
  const terminal = getTerminal(context, sessionId);
  if (terminal) {
    terminal.page = null;
    terminal.isCopyPending = false;
    terminal.output.detach();
    updateOverlays(context, sessionId, { selectionAnchor: null });
  }
}

/** Returns true, once, if the user asked to copy. The page cannot set the clipboard unasked. */
export function takeCopyRequest(context: AppContext, sessionId: string): boolean {
  const terminal = getTerminal(context, sessionId);
  if (!terminal?.isCopyPending) {
    return false;
  }
  terminal.isCopyPending = false;
  return true;
}

/** Applies the messages that concern the session. The pane handles the others. */
export function handlePageMessage(
  context: AppContext,
  sessionId: string,
  message: PageMessage,
): void {
  const terminal = getTerminal(context, sessionId);
  if (!terminal) {
    return;
  }
  switch (message.type) {
    case 'outputParsed':
      terminal.output.handleParsed(terminal.privateModes);
      break;
    case 'modesChanged':
      terminal.privateModes = message.privateModes;
      break;
    case 'resized':
      terminal.size = message.size;
      terminal.shell?.resize(message.size);
      break;
    case 'input':
      if (message.input.kind === 'paste') {
        pasteText(context, sessionId, message.input.text);
      } else {
        submitInput(context, sessionId, message.input);
      }
      break;
    case 'keyboardNeeded':
      terminal.isKeyboardDismissed = false;
      terminal.page?.raiseKeyboard();
      break;
    case 'reply':
      terminal.shell?.writeReply(fromBase64(message.data));
      break;
    case 'selectionChanged':
      updateOverlays(context, sessionId, { selectionAnchor: message.anchor });
      break;
    case 'findResult':
      updateOverlays(context, sessionId, { findResult: message.result });
      break;
    case 'linkActivated':
      updateOverlays(context, sessionId, { pendingLinkUrl: message.url });
      break;
  }
}
