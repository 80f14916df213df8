import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Braces from 'lucide-react-native/icons/braces';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Search from 'lucide-react-native/icons/search';
import SquareDashedText from 'lucide-react-native/icons/square-dashed-text';
import { SendSnippetSheet } from '@/features/snippets/send-snippet-sheet';
import { SendKeySheet } from '@/features/terminal/key-bar/send-key-sheet';
import { requestPaste } from '@/features/terminal/request-paste';
import { getSession } from '@/sessions/connection/session-atoms';
import { openFind, selectAll } from '@/sessions/terminal/terminal-commands';
import { isBroadcasting, toggleBroadcast } from '@/sessions/workspace/input-broadcast';
import { openHost } from '@/sessions/workspace/tabs';
import { getTabOfSession } from '@/sessions/workspace/workspace-state';
import type { AppContext } from '@/state/app-context';
import type { Overlays, SessionAction } from './session-view';

export function listTerminalActions(
  context: AppContext,
  { dialogs, toast }: Overlays,
  sessionId: string,
): SessionAction[] {
  const session = getSession(context, sessionId);
  const hasOutput = session?.hasOpened === true;
  const acceptsInput = session?.state === 'open';
  const tab = getTabOfSession(context, sessionId);
  const broadcastAction = {
    title: 'Type in all panes',
    icon: RadioTower,
    isChecked: tab !== null && isBroadcasting(tab),
    onSelect: () => toggleBroadcast(context, sessionId),
  };

  return [
    {
      title: 'Find',
      icon: Search,
      isInToolbar: true,
      disabled: !hasOutput,
      onSelect: () => openFind(context, sessionId),
    },
    {
      title: 'Snippets',
      icon: Braces,
      isInToolbar: true,
      onSelect: () =>
        void dialogs.showSheet((onAnswer) => (
          <SendSnippetSheet sessionId={sessionId} onClose={() => onAnswer(null)} />
        )),
    },
    ...(tab?.layout.type === 'split' ? [broadcastAction] : []),
    {
      title: 'Paste',
      icon: ClipboardPaste,
      disabled: !acceptsInput,
      onSelect: () => void requestPaste(context, toast, sessionId),
    },
    {
      title: 'Select all',
      icon: SquareDashedText,
      disabled: !hasOutput,
      onSelect: () => selectAll(context, sessionId),
    },
    {
      title: 'Send key',
      icon: Keyboard,
      disabled: !acceptsInput,
      onSelect: () =>
        void dialogs.showSheet((onAnswer) => (
          <SendKeySheet sessionId={sessionId} onClose={() => onAnswer(null)} />
        )),
    },
    {
      title: 'Browse files',
      icon: ArrowDownUp,
      onSelect: () => session && openHost(context, session.hostId, { kind: 'sftp' }),
    },
  ];
}
