import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { useDialogs } from '@/components/ui/dialogs';
import { useLayout } from '@/components/ui/use-layout';
import type { FileSide } from '@/domain/file-entry';
import { ConnectionOverlay } from '@/features/connection/connection-overlay';
import { useSession } from '@/features/connection/use-session';
import { closePane } from '@/sessions/workspace/panes';
import { useAppContext } from '@/state/app-context';
import { FilePane } from './browser/file-pane';
import type { PaneStacking } from './browser/pane-toolbar';
import { useFileBrowser } from './browser/use-file-browser';
import { DragPreview } from './drag/drag-preview';
import { useFileDrag } from './drag/use-file-drag';
import { confirmCancelTransfers } from './transfers/active-transfers';
import { TransferPanel } from './transfers/transfer-panel';
import { useHostName } from './use-host-name';

/** Two panes that each fit their selection bar. */
const SIDE_BY_SIDE_MIN_WIDTH = 680;

interface SftpScreenProps {
  sessionId: string;
  /** The tab is on screen. */
  isActive: boolean;
}

/** The device's pane, the server's pane and the transfer queue. */
export function SftpScreen({ sessionId, isActive }: SftpScreenProps): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const { isCompact, isShort } = useLayout();
  const session = useSession(sessionId);
  const hostName = useHostName(sessionId);
  const isOpen = session?.state === 'open';
  const [width, setWidth] = useState(0);
  const [chosenSide, setChosenSide] = useState<FileSide | 'both' | null>(null);

  const local = useFileBrowser({
    sessionId,
    isActive,
    side: 'local',
    title: `This ${context.services.appInfo.deviceNoun}`,
    isAvailable: true,
  });
  const remote = useFileBrowser({
    sessionId,
    isActive,
    side: 'remote',
    title: hostName,
    isAvailable: isOpen,
  });
  const drag = useFileDrag({ local, remote });

  // A short window has no height to stack in.
  const isStacked = width < SIDE_BY_SIDE_MIN_WIDTH && !isShort;
  // Unless the user has chosen, the connection's steps and the filter's keyboard get the space.
  const isRemoteCovered = !isOpen && !(session?.hasOpened && session.closeReason);
  // Half of a short window cannot show the steps of the first connection.
  const hasLocalPane = !isShort || session?.hasOpened === true;
  const filteredSide = [remote, local].find(({ query }) => query !== null)?.side;
  const shownSide = chosenSide ?? (isRemoteCovered ? 'remote' : (filteredSide ?? 'both'));

  function getStacking(side: FileSide): PaneStacking | null {
    if (!isStacked) {
      return null;
    }
    if (shownSide === side) {
      const isAutomatic = isRemoteCovered || filteredSide !== undefined;
      return {
        size: 'maximized',
        onToggleMaximized: () => setChosenSide(isAutomatic ? 'both' : null),
      };
    }
    return {
      size: shownSide === 'both' ? 'half' : 'collapsed',
      onToggleMaximized: () => setChosenSide(side),
    };
  }

  async function requestClose(): Promise<void> {
    if (await confirmCancelTransfers(context, dialogs, sessionId)) {
      closePane(context, sessionId);
    }
  }

  return (
    // The workspace leaves no margin in a phone-sized window.
    <View className={mergeClasses('flex-1 gap-2', isCompact || isShort ? 'px-2 pb-2' : 'p-0')}>
      <View
        className={mergeClasses('flex-1 gap-2', isStacked ? 'flex-col' : 'flex-row')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {hasLocalPane && (
          <FilePane
            browser={local}
            destination={remote}
            drag={drag}
            stacking={getStacking('local')}
          />
        )}
        <FilePane
          browser={remote}
          destination={local}
          drag={drag}
          stacking={getStacking('remote')}
          overlay={<ConnectionOverlay sessionId={sessionId} onClose={() => void requestClose()} />}
        />
        {drag.state && <DragPreview drag={drag} state={drag.state} containerWidth={width} />}
      </View>
      <TransferPanel
        sessionId={sessionId}
        hostName={hostName}
        isActive={isActive}
        isInline={!isStacked && !isShort}
      />
    </View>
  );
}
