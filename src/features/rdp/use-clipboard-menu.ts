import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect } from 'react';
import { useDialogs } from '@/components/ui/dialogs';
import { useToast } from '@/components/ui/toast';
import { copyRemoteClipboard, sendDeviceClipboard } from '@/sessions/rdp/desktop-clipboard';
import type { DesktopState } from '@/sessions/rdp/desktop-state';
import { useAppContext } from '@/state/app-context';

/** Returns the function that opens the Clipboard menu. It shows no text, which may be a password. */
export function useClipboardMenu(state: DesktopState, hostName: string): () => void {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();

  async function sendClipboard(): Promise<void> {
    const result = await sendDeviceClipboard(context, state).catch(() => 'unreadable' as const);
    if (result === 'sent') {
      toast.showSuccess(`Sent. Paste it on ${hostName} as usual.`);
      return;
    }
    const messages = {
      empty: 'There’s no text on this device’s clipboard.',
      disconnected: `${hostName} isn’t connected. Reconnect, then send it again.`,
      unreadable: 'The clipboard couldn’t be read. Copy the text again.',
    };
    toast.showError(messages[result]);
  }

  function copyClipboard(): void {
    copyRemoteClipboard(context, state).then(
      () => toast.showSuccess('Copied'),
      () => toast.showError('The text couldn’t be copied. Try again.'),
    );
  }

  return () =>
    dialogs.showActions({
      title: 'Clipboard',
      subtitle: `Text that you copy on ${hostName} is copied here automatically. This device’s text is sent only when you ask.`,
      actions: [
        {
          title: 'Send clipboard',
          subtitle: `From this device to ${hostName}`,
          icon: ClipboardPaste,
          onSelect: () => void sendClipboard(),
        },
        {
          title: 'Copy remote clipboard',
          subtitle:
            state.remoteClipboardText === null
              ? `No text has been copied on ${hostName}`
              : `From ${hostName} to this device`,
          icon: ClipboardCopy,
          disabled: state.remoteClipboardText === null,
          onSelect: copyClipboard,
        },
      ],
    });
}

/** Shows an error whenever the visible desktop's copied text is dropped for its size. */
export function useClipboardOverflowToast(state: DesktopState): void {
  const { store } = useAppContext();
  const toast = useToast();

  useEffect(
    () =>
      store.sub(state.clipboardOverflowCountAtom, () => {
        if (state.isVisible) {
          toast.showError('That text is too long to copy to this device. Copy a smaller part.');
        }
      }),
    [store, state, toast],
  );
}
