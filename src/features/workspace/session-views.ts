import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Monitor from 'lucide-react-native/icons/monitor';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { SessionKind } from '@/domain/session';
import { SftpScreen } from '@/features/sftp/sftp-screen';
import { confirmCancelTransfers } from '@/features/sftp/transfers/active-transfers';
import { DesktopFrame } from './desktop-frame';
import type { SessionView } from './session-view';
import { listTerminalActions } from './terminal-actions';
import { TerminalFrame } from './terminal-frame';

/** The factory of each kind is in sessions/workspace/start-session.ts. */
const SESSION_VIEWS: Record<SessionKind, SessionView> = {
  ssh: {
    icon: SquareTerminal,
    Pane: TerminalFrame,
    isSplittable: true,
    hasKeyBar: true,
    isFullScreen: false,
    listActions: listTerminalActions,
  },
  sftp: {
    icon: ArrowDownUp,
    Pane: SftpScreen,
    isSplittable: false,
    hasKeyBar: false,
    isFullScreen: false,
    listActions: () => [],
    confirmClose: confirmCancelTransfers,
  },
  rdp: {
    icon: Monitor,
    Pane: DesktopFrame,
    isSplittable: false,
    hasKeyBar: false,
    isFullScreen: true,
    listActions: () => [],
  },
};

export function getSessionView(kind: SessionKind): SessionView {
  return SESSION_VIEWS[kind];
}
