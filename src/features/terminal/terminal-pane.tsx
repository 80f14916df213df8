import { atom, useAtomValue } from 'jotai';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSheetStack } from '@/components/ui/sheet-stack';
import type { WorkspaceShortcut } from '@/domain/terminal-shortcuts';
import { useSession } from '@/features/connection/use-session';
import { closeFind, findText, restoreFocus } from '@/sessions/terminal/terminal-commands';
import { NO_OVERLAYS, overlaysAtom, postToPage } from '@/sessions/terminal/terminal-state';
import { useAppContext } from '@/state/app-context';
import { FindBar } from './find-bar';
import { LinkConfirmation } from './link-confirmation';
import { PasteConfirmation } from './paste-confirmation';
import { SelectionActions } from './selection-actions';
import { usePageOptions } from './use-page-options';
import { usePaneActions } from './use-pane-actions';
import { useTerminalPage } from './use-terminal-page';

const CLOSED_OPACITY = 0.8;

interface TerminalPaneProps {
  sessionId: string;
  /** The pane is the active one of the visible tab. It then holds the keyboard focus. */
  isActive: boolean;
  /** The user moved the focus into a pane that is not active. */
  onFocus: () => void;
  onShortcut: (shortcut: WorkspaceShortcut) => void;
}

/** Fills its parent with the session's terminal. It stays mounted as long as the session exists. */
export function TerminalPane({
  sessionId,
  isActive,
  onFocus,
  onShortcut,
}: TerminalPaneProps): ReactElement {
  const context = useAppContext();
  const { TerminalPageView } = context.services;
  const isOpen = useSession(sessionId)?.state === 'open';
  const { isFindOpen, findResult, selectionAnchor, pendingPaste, pendingLinkUrl } = useAtomValue(
    useMemo(() => atom((get) => get(overlaysAtom)[sessionId] ?? NO_OVERLAYS), [sessionId]),
  );
  const options = usePageOptions(sessionId);
  const { runShortcut, handleMessage } = usePaneActions(sessionId, { onFocus, onShortcut });
  const { viewKey, viewProps, pageId } = useTerminalPage(sessionId, options, handleMessage);

  // A sheet's Keyboard.dismiss does not reach a WebView.
  const hasOpenSheet = useSheetStack().sheetIds.length > 0;
  const hasFocus = isActive && !hasOpenSheet;
  useEffect(() => {
    postToPage(context, sessionId, { type: 'setState', isActive: hasFocus, isOpen });
    if (hasFocus && isOpen && !isFindOpen) {
      restoreFocus(context, sessionId);
    }
  }, [context, sessionId, pageId, hasFocus, isOpen, isFindOpen]);

  const openOpacity = isOpen ? 1 : CLOSED_OPACITY;
  return (
    <View className="flex-1" style={{ backgroundColor: options.colors.background }}>
      {isFindOpen && (
        <FindBar
          result={findResult}
          isActive={isActive}
          onFind={(query, step) => findText(context, sessionId, query, step)}
          onFocus={onFocus}
          onClose={() => closeFind(context, sessionId)}
        />
      )}
      <View className="flex-1" collapsable={false}>
        <View
          className="flex-1"
          collapsable={false}
          style={{ opacity: pageId === null ? 0 : openOpacity }}
        >
          <TerminalPageView key={viewKey} {...viewProps} />
        </View>
        {selectionAnchor && (
          <SelectionActions anchor={selectionAnchor} canPaste={isOpen} onAction={runShortcut} />
        )}
      </View>
      {pendingPaste !== null && <PasteConfirmation sessionId={sessionId} text={pendingPaste} />}
      {pendingLinkUrl !== null && <LinkConfirmation sessionId={sessionId} url={pendingLinkUrl} />}
    </View>
  );
}
