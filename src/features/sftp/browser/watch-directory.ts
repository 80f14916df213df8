import type { FileEntry, FileSide } from '@/domain/file-entry';
import { hasFileErrorCode } from '@/services/file-system';
import { subscribeToDirectoryChanges } from '@/sessions/sftp/directory-changes';
import { getDirectoryOperations } from '@/sessions/sftp/directory-operations';
import type { AppContext } from '@/state/app-context';

export interface Listing {
  directory: string;
  entries: readonly FileEntry[];
  status: 'partial' | 'complete' | 'failed';
  /** The rejection, when `status` is `failed`. */
  error?: unknown;
}

export interface DirectoryWatcher {
  /** Lists the directory again, after the listing in progress if there is one. */
  refresh: () => void;
  stop: () => void;
}

/**
 * Lists `directory` now and after each change. Only the first listing is reported in parts, so the
 * rows on screen stay until their replacements are complete.
 */
export function watchDirectory(
  context: AppContext,
  { sessionId, side, directory }: { sessionId: string; side: FileSide; directory: string },
  onListing: (listing: Listing) => void,
): DirectoryWatcher {
  const operations = getDirectoryOperations(context, sessionId, side);
  const controller = new AbortController();
  const { signal } = controller;
  let isListing = false;
  let isStale = false;

  function reportListing(listing: Omit<Listing, 'directory'>): void {
    if (!signal.aborted) {
      onListing({ directory, ...listing });
    }
  }

  async function readDirectory(reportsParts: boolean): Promise<void> {
    let entries: FileEntry[] = [];
    let reportedCount = 0;
    const addBatch = (batch: FileEntry[]): void => {
      entries = entries.concat(batch);
      // Each report is sorted anew. Doubling keeps all of them within the cost of two full sorts.
      if (reportsParts && entries.length > reportedCount * 2) {
        reportedCount = entries.length;
        reportListing({ entries, status: 'partial' });
      }
    };

    isListing = true;
    isStale = false;
    try {
      await operations.listDirectory(directory, addBatch, signal);
      reportListing({ entries, status: 'complete' });
    } catch (error) {
      // The connection banner explains a disconnect, and the last rows remain useful.
      if (!hasFileErrorCode(error, 'disconnected')) {
        reportListing({ entries: [], status: 'failed', error });
      }
    }
    isListing = false;
    if (isStale) {
      refresh();
    }
  }

  function refresh(): void {
    if (isListing) {
      isStale = true;
    } else if (!signal.aborted) {
      void readDirectory(false);
    }
  }

  const unsubscribe = subscribeToDirectoryChanges(context, sessionId, side, directory, refresh);
  void readDirectory(true);
  return {
    refresh,
    stop: () => {
      unsubscribe();
      controller.abort();
    },
  };
}
