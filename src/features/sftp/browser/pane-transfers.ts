import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { FileEntry } from '@/domain/file-entry';
import { joinPath } from '@/domain/file-path';
import { enqueueTransfers } from '@/sessions/sftp/transfers';
import type { AppContext } from '@/state/app-context';
import type { FileBrowser } from './use-file-browser';

/** The transfer that starts on each side. */
export const TRANSFER_ACTIONS = {
  local: { direction: 'up', title: 'Upload', icon: Upload },
  remote: { direction: 'down', title: 'Download', icon: Download },
} as const;

/** Whether the pane shows a directory that could be listed. */
export function hasReadableDirectory({ listing }: FileBrowser): boolean {
  return listing !== null && listing.status !== 'failed';
}

export interface PaneTransfer {
  source: FileBrowser;
  destination: FileBrowser;
  entries: readonly FileEntry[];
  /** A child of the destination's current directory that receives the entries instead. */
  subdirectoryName?: string | null;
}

export function startPaneTransfer(context: AppContext, transfer: PaneTransfer): void {
  const { source, destination, entries, subdirectoryName } = transfer;
  if (source.directory === null || destination.directory === null) {
    return;
  }
  enqueueTransfers(context, source.sessionId, {
    direction: TRANSFER_ACTIONS[source.side].direction,
    sourceDirectory: source.directory,
    entries: [...entries],
    destinationDirectory: subdirectoryName
      ? joinPath(destination.directory, subdirectoryName)
      : destination.directory,
  });
  source.selectEntries(null);
  context.services.haptics.playEffect('impact');
}
