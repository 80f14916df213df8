import Braces from 'lucide-react-native/icons/braces';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Search from 'lucide-react-native/icons/search';
import SquareDashedText from 'lucide-react-native/icons/square-dashed-text';
import type { Dialogs } from '@/components/ui/dialogs';
import { SnippetsSheet } from '@/features/snippets/snippets-sheet';
import { SendKeySheet } from '@/features/terminal/key-bar/send-key-sheet';
import { getSession } from '@/sessions/connection/session-atoms';
import { openFind, pasteClipboard, selectAll } from '@/sessions/terminal/terminal-commands';
import { isBroadcasting, toggleBroadcast } from '@/sessions/workspace/input-broadcast';
import { getTabOfSession } from '@/sessions/workspace/workspace-state';
import type { AppContext } from '@/state/app-context';
import type { SessionAction } from './session-view';

export function listTerminalActions(
  context: AppContext,
  dialogs: Dialogs,
  sessionId: string,
): SessionAction[] {
  const session = getSession(context, sessionId);
  const hasOutput = session?.hasOpened === true;
  const acceptsInput = session?.state === 'open';
  const tab = getTabOfSession(context, sessionId);
  const isSplit = tab?.layout.type === 'split';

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
          <SnippetsSheet sessionId={sessionId} onClose={() => onAnswer(null)} />
        )),
    },
    {
      title: 'Type in all panes',
      subtitle: isSplit ? undefined : 'Split this tab first',
      icon: RadioTower,
      isChecked: isSplit && isBroadcasting(tab),
      disabled: !isSplit,
      onSelect: () => toggleBroadcast(context, sessionId),
    },
    {
      title: 'Paste',
      icon: ClipboardPaste,
      disabled: !acceptsInput,
      onSelect: () => void pasteClipboard(context, sessionId),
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
  ];
}
