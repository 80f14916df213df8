import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { useLayout } from '@/components/ui/use-layout';
import { ConnectionOverlay } from '@/features/connection/connection-overlay';
import { useSession } from '@/features/connection/use-session';
import { TerminalPane } from '@/features/terminal/terminal-pane';
import { useTerminalColors } from '@/features/terminal/use-terminal-colors';
import { isBroadcasting } from '@/sessions/workspace/input-broadcast';
import { activatePane, closePane } from '@/sessions/workspace/panes';
import { useAppContext } from '@/state/app-context';
import { PaneHeader } from './pane-header';
import type { PaneProps } from './session-view';
import { SHORTCUT_ACTIONS } from './workspace-commands';
import { isSmallWindow } from './workspace-geometry';

/** A terminal with its header, outline and connection states. */
export function TerminalFrame({ sessionId, tab, isActive }: PaneProps): ReactElement {
  const context = useAppContext();
  const session = useSession(sessionId);
  const backgroundColor = useTerminalColors(sessionId).background;
  const isSmall = isSmallWindow(useLayout());
  const isSplit = tab.layout.type === 'split';
  const isFramed = isSplit || !isSmall;
  const isOutlined = isSplit && tab.activeSessionId === sessionId;
  const receivesBroadcast = isBroadcasting(tab) && session?.state === 'open';

  return (
    <View
      collapsable={false}
      className={mergeClasses(
        'flex-1 overflow-hidden',
        isFramed ? 'rounded-button border-[1.5px]' : 'rounded-none border-0',
        isOutlined ? 'border-primary' : 'border-border',
        receivesBroadcast && (isOutlined ? 'border-warning' : 'border-warning/40'),
      )}
      style={{ backgroundColor }}
    >
      {isFramed && session && (
        <PaneHeader session={session} tab={tab} receivesBroadcast={receivesBroadcast} />
      )}
      {/* In a small window the red handle lies over the pane, and the padding keeps text clear. */}
      <View collapsable={false} className={isSmall ? 'flex-1 pl-2' : 'flex-1 pl-0'}>
        <TerminalPane
          sessionId={sessionId}
          isActive={isActive}
          onFocus={() => activatePane(context, sessionId)}
          onShortcut={(shortcut) => SHORTCUT_ACTIONS[shortcut](context, sessionId)}
        />
        <ConnectionOverlay sessionId={sessionId} onClose={() => closePane(context, sessionId)} />
      </View>
    </View>
  );
}
