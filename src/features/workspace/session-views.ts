import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { SessionKind } from '@/domain/session';
import { SftpScreen } from '@/features/sftp/sftp-screen';
import { confirmCancelTransfers } from '@/features/sftp/transfers/active-transfers';
import type { SessionView } from './session-view';
import { listTerminalActions } from './terminal-actions';
import { TerminalFrame } from './terminal-frame';

/** The factory of each kind is in sessions/workspace/start-session.ts. */
const SESSION_VIEWS: Partial<Record<SessionKind, SessionView>> = {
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
};

export function getSessionView(kind: SessionKind): SessionView {
  const view = SESSION_VIEWS[kind];
  if (!view) {
    throw new Error(`SESSION_VIEWS has no entry for kind ${kind}`);
  }
  return view;
}
