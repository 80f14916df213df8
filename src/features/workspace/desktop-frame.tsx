import { useAtom, useAtomValue } from 'jotai';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDialogs } from '@/components/ui/dialogs';
import { DesktopPane } from '@/features/rdp/desktop-pane';
import { getDesktop } from '@/sessions/rdp/desktop-session';
import { closeTab } from '@/sessions/workspace/tabs';
import { isWorkspaceInFrontAtom, tabSummariesAtom } from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import type { PaneProps } from './session-view';
import { SessionsSheet } from './sessions-sheet';
import { useHasHardwareKeyboard } from './use-hardware-keyboard';

/** A remote desktop: full screen while the workspace is in front, else a framed preview. */
export function DesktopFrame({ sessionId, tab, isActive }: PaneProps): ReactElement | null {
  const context = useAppContext();
  const dialogs = useDialogs();
  const tabs = useAtomValue(tabSummariesAtom);
  const hasHardwareKeyboard = useHasHardwareKeyboard();
  const [isFullScreen, setIsFullScreen] = useAtom(isWorkspaceInFrontAtom);
  const desktop = useMemo(() => getDesktop(context, sessionId), [context, sessionId]);
  if (!desktop) {
    return null;
  }

  function showSessionsSheet(): void {
    void dialogs.showSheet((onAnswer) => <SessionsSheet onClose={() => onAnswer(null)} />);
  }

  return (
    <View
      collapsable={false}
      className={
        isFullScreen
          ? 'flex-1 overflow-hidden rounded-none border-0 border-border'
          : 'flex-1 overflow-hidden rounded-button border-[1.5px] border-border'
      }
    >
      <DesktopPane
        sessionId={sessionId}
        desktop={desktop}
        navigation={{
          title: tabs.find(({ id }) => id === tab.id)?.title ?? '',
          onShowSessions: showSessionsSheet,
          onClose: () => closeTab(context, tab.id),
        }}
        isActive={isActive}
        isFullScreen={isFullScreen}
        hasHardwareKeyboard={hasHardwareKeyboard}
        onEnterFullScreen={() => setIsFullScreen(true)}
      />
    </View>
  );
}
