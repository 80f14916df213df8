import type { AppContext } from '@/state/app-context';
import type { DesktopState } from './desktop-state';

/** Keeps `text` for `copyRemoteClipboard`. Only a visible desktop replaces the device's clipboard. */
export function receiveRemoteClipboard(
  context: AppContext,
  state: DesktopState,
  text: string,
): void {
  if (text === '') {
    return;
  }
  state.remoteClipboardText = text;
  if (state.isVisible) {
    // After a failed write the Clipboard menu still offers the text, and reports its own failure.
    copyRemoteClipboard(context, state).catch(() => undefined);
  }
}

/** Discards `remoteClipboardText`, which is no longer the text that was last copied. */
export function reportClipboardOverflow({ store }: AppContext, state: DesktopState): void {
  state.remoteClipboardText = null;
  store.set(state.clipboardOverflowCountAtom, (count) => count + 1);
}

export async function copyRemoteClipboard(context: AppContext, state: DesktopState): Promise<void> {
  if (state.remoteClipboardText !== null) {
    await context.services.clipboard.writeText(state.remoteClipboardText);
  }
}

/** The only path by which the device's clipboard reaches a server. */
export async function sendDeviceClipboard(
  context: AppContext,
  state: DesktopState,
): Promise<'sent' | 'empty' | 'disconnected'> {
  const text = await context.services.clipboard.readText();
  if (text === '') {
    return 'empty';
  }
  if (!state.connection) {
    return 'disconnected';
  }
  state.connection.setClipboardText(text);
  return 'sent';
}
