import { atom } from 'jotai';
import { encodeInput, type KeyModifiers, type TerminalInput } from '@/domain/key-encoding';
import type { AppContext } from '@/state/app-context';
import { isLockedAtom } from '@/state/lock/lock-record';
import { listBroadcastPeerIds } from '../workspace/input-broadcast';
import { applyStickyModifiers } from './sticky-modifiers';
import { getInputModes, getTerminal, postToPage } from './terminal-state';

type InputListener = (sessionId: string, input: TerminalInput) => void;

const inputListenersAtom = atom<InputListener[]>([]);

/** Observes all user input, after sticky modifiers. Terminal replies are not input. */
export function subscribeToInput({ store }: AppContext, listener: InputListener): () => void {
  store.set(inputListenersAtom, (listeners) => [...listeners, listener]);
  return () => {
    store.set(inputListenersAtom, (listeners) => listeners.filter((other) => other !== listener));
  };
}

/** Encodes `input` for the session's modes and sends it, without notifying listeners. */
function writeInput(context: AppContext, sessionId: string, input: TerminalInput): void {
  const terminal = getTerminal(context, sessionId);
  terminal?.shell?.writeInput(encodeInput(input, getInputModes(terminal)));
}

/**
 * The one path of user input. Input is discarded, never queued, if the session is not open or the
 * app is locked: a page behind the lock screen can still hold the keyboard focus.
 */
export function submitInput(
  context: AppContext,
  sessionId: string,
  input: TerminalInput,
  { ignoresStickyModifiers = false } = {},
): void {
  if (!getTerminal(context, sessionId)?.shell || context.store.get(isLockedAtom)) {
    return;
  }
  const modifiedInput = ignoresStickyModifiers ? input : applyStickyModifiers(context, input);
  writeInput(context, sessionId, modifiedInput);
  for (const peerId of listBroadcastPeerIds(context, sessionId)) {
    writeInput(context, peerId, modifiedInput);
    postToPage(context, peerId, { type: 'inputSent' });
  }
  for (const listener of context.store.get(inputListenersAtom)) {
    listener(sessionId, modifiedInput);
  }
}

/** Submits input that did not come from the page, and lets the page scroll to the cursor. */
export function sendInput(context: AppContext, sessionId: string, input: TerminalInput): void {
  submitInput(context, sessionId, input);
  postToPage(context, sessionId, { type: 'inputSent' });
}

/** `key` is a `NamedKey` or one character. */
export function sendKey(
  context: AppContext,
  sessionId: string,
  key: string,
  modifiers: KeyModifiers = {},
): void {
  sendInput(context, sessionId, { kind: 'key', key, modifiers });
}

export function sendText(context: AppContext, sessionId: string, text: string): void {
  sendInput(context, sessionId, { kind: 'text', text });
}

/** Pastes `command` without confirmation and presses Enter. */
export function sendCommand(context: AppContext, sessionId: string, command: string): void {
  sendInput(context, sessionId, { kind: 'paste', text: command });
  const enterKey: TerminalInput = { kind: 'key', key: 'Enter', modifiers: {} };
  submitInput(context, sessionId, enterKey, { ignoresStickyModifiers: true });
}
