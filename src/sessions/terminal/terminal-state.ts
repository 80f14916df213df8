import { atom } from 'jotai';
import type { InputModes } from '@/domain/key-encoding';
import {
  formatAppMessage,
  PRIVATE_MODES,
  type AppMessage,
  type FindResult,
  type SelectionAnchor,
} from '@/domain/terminal-messages';
import type { TerminalSize } from '@/services/ssh-client';
import type { TerminalPageHandle } from '@/services/terminal-page-view';
import type { AppContext } from '@/state/app-context';
import { OutputStream } from './output-stream';

/** The PTY's size until the page has measured itself. */
const INITIAL_SIZE: TerminalSize = { columns: 80, rows: 24 };

export interface OpenShell {
  writeInput(text: string): void;
  writeReply(bytes: Uint8Array): void;
  resize(size: TerminalSize): void;
}

/** The runtime state of one terminal session. It outlives its shells and its pages. */
export interface Terminal {
  readonly output: OutputStream;
  /** Null unless the session is open. */
  shell: OpenShell | null;
  /** Null until the page is ready. */
  page: TerminalPageHandle | null;
  size: TerminalSize;
  privateModes: number[];
  /** A shell has ended, and the modes that its programs set are still in effect. */
  needsReset: boolean;
  /** The user asked to copy, so the page's next `selectionText` may reach the clipboard. */
  isCopyPending: boolean;
  /** The user hid the keyboard and has not asked for it since. */
  isKeyboardDismissed: boolean;
}

/** What a pane draws over its page. */
export interface TerminalOverlays {
  isFindOpen: boolean;
  findResult: FindResult | null;
  selectionAnchor: SelectionAnchor | null;
  /** Text that waits for the user's confirmation. */
  pendingPaste: string | null;
  pendingLinkUrl: string | null;
}

export const NO_OVERLAYS: TerminalOverlays = {
  isFindOpen: false,
  findResult: null,
  selectionAnchor: null,
  pendingPaste: null,
  pendingLinkUrl: null,
};

const terminalsAtom = atom<Record<string, Terminal>>({});

/** By session id. */
export const overlaysAtom = atom<Record<string, TerminalOverlays>>({});

export function createTerminal(): Terminal {
  return {
    output: new OutputStream(),
    shell: null,
    page: null,
    size: INITIAL_SIZE,
    privateModes: [],
    needsReset: false,
    isCopyPending: false,
    isKeyboardDismissed: false,
  };
}

export function addTerminal({ store }: AppContext, sessionId: string, terminal: Terminal): void {
  store.set(terminalsAtom, (terminals) => ({ ...terminals, [sessionId]: terminal }));
  store.set(overlaysAtom, (overlays) => ({ ...overlays, [sessionId]: NO_OVERLAYS }));
}

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export function removeTerminal({ store }: AppContext, sessionId: string): void {
  store.set(terminalsAtom, (terminals) => omitKey(terminals, sessionId));
  store.set(overlaysAtom, (overlays) => omitKey(overlays, sessionId));
}

export function getTerminal({ store }: AppContext, sessionId: string): Terminal | null {
  return store.get(terminalsAtom)[sessionId] ?? null;
}

export function updateOverlays(
  { store }: AppContext,
  sessionId: string,
  changes: Partial<TerminalOverlays>,
): void {
  store.set(overlaysAtom, (overlays) => {
    const current = overlays[sessionId];
    return current ? { ...overlays, [sessionId]: { ...current, ...changes } } : overlays;
  });
}

export function getInputModes({ privateModes }: Terminal): InputModes {
  return {
    applicationCursor: privateModes.includes(PRIVATE_MODES.applicationCursor),
    bracketedPaste: privateModes.includes(PRIVATE_MODES.bracketedPaste),
  };
}

/** Does nothing while the session has no ready page. */
export function postToPage(context: AppContext, sessionId: string, message: AppMessage): void {
  getTerminal(context, sessionId)?.page?.postMessage(formatAppMessage(message));
}
