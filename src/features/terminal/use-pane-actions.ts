import { useToast } from '@/components/ui/toast';
import { createDefaultSettings, FONT_SIZE_RANGE } from '@/domain/settings';
import type { PageMessage } from '@/domain/terminal-messages';
import type { Shortcut, WorkspaceShortcut } from '@/domain/terminal-shortcuts';
import { takeCopyRequest } from '@/sessions/terminal/page-connection';
import { copySelection, openFind, selectAll } from '@/sessions/terminal/terminal-commands';
import { useAppContext } from '@/state/app-context';
import { isLockedAtom } from '@/state/lock/lock-record';
import { settingsAtom, updateSettings } from '@/state/settings';
import { requestPaste } from './request-paste';

const DEFAULT_FONT_SIZE = createDefaultSettings('dark').terminalFontSize;

interface PaneCallbacks {
  onFocus: () => void;
  onShortcut: (shortcut: WorkspaceShortcut) => void;
}

interface PaneActions {
  runShortcut: (shortcut: Shortcut) => void;
  /** Handles the page's messages that need the workspace, the settings or a toast. */
  handleMessage: (message: PageMessage) => void;
}

export function usePaneActions(
  sessionId: string,
  { onFocus, onShortcut }: PaneCallbacks,
): PaneActions {
  const context = useAppContext();
  const toast = useToast();

  function setFontSize(fontSize: number): void {
    const { min, max } = FONT_SIZE_RANGE;
    updateSettings(context, { terminalFontSize: Math.min(Math.max(fontSize, min), max) }).catch(
      () => toast.showError('Couldn’t save the font size. Check that this device has free space.'),
    );
  }

  function writeClipboard(text: string): void {
    if (text === '') {
      toast.showError('Nothing is selected. Touch and hold the text that you want to copy.');
      return;
    }
    context.services.clipboard.writeText(text).then(
      () => toast.showSuccess('Copied'),
      () => toast.showError('Couldn’t copy. Try a smaller selection.'),
    );
  }

  function runShortcut(shortcut: Shortcut): void {
    const { terminalFontSize } = context.store.get(settingsAtom);
    switch (shortcut) {
      case 'find':
        return openFind(context, sessionId);
      case 'copy':
        return copySelection(context, sessionId);
      case 'paste':
        return void requestPaste(context, toast, sessionId);
      case 'selectAll':
        return selectAll(context, sessionId);
      case 'increaseFontSize':
        return setFontSize(terminalFontSize + 1);
      case 'decreaseFontSize':
        return setFontSize(terminalFontSize - 1);
      case 'resetFontSize':
        return setFontSize(DEFAULT_FONT_SIZE);
      default:
        return onShortcut(shortcut);
    }
  }

  function handleMessage(message: PageMessage): void {
    if (message.type === 'focused') {
      onFocus();
    } else if (message.type === 'shortcut' && !context.store.get(isLockedAtom)) {
      runShortcut(message.shortcut);
    } else if (message.type === 'pinched') {
      setFontSize(message.fontSize);
    } else if (message.type === 'longPressed') {
      context.services.haptics.playEffect('selection');
    } else if (message.type === 'selectionText' && takeCopyRequest(context, sessionId)) {
      writeClipboard(message.text);
    }
  }

  return { runShortcut, handleMessage };
}
