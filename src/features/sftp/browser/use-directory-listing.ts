import { useEffect, useMemo, useRef, useState } from 'react';
import type { FileSide } from '@/domain/file-entry';
import { hasFileErrorCode } from '@/services/file-system';
import {
  getDirectoryOperations,
  type DirectoryOperations,
} from '@/sessions/sftp/directory-operations';
import { useAppContext } from '@/state/app-context';
import { watchDirectory, type DirectoryWatcher, type Listing } from './watch-directory';

export interface ListingSource {
  sessionId: string;
  side: FileSide;
  /** False while the server's session is not open. */
  isAvailable: boolean;
  /** The tab is on screen. */
  isActive: boolean;
}

export interface DirectoryListing {
  operations: DirectoryOperations;
  /** Null until the home directory is known. */
  directory: string | null;
  /** Null until the first entries of `directory` arrive. */
  listing: Listing | null;
  isRefreshing: boolean;
  openDirectory: (path: string) => void;
  /** Shows the refresh indicator until the listing is complete. */
  refresh: () => void;
  refreshSilently: () => void;
}

/**
 * A reconnect lists the same directory again, in parts. A complete `shownListing` stays until
 * `nextListing` is complete too, so that the list keeps its scroll offset.
 */
function chooseListing(shownListing: Listing | null, nextListing: Listing): Listing {
  const isReload =
    shownListing?.status === 'complete' && shownListing.directory === nextListing.directory;
  return isReload && nextListing.status === 'partial' ? shownListing : nextListing;
}

/** The current directory of one side, which starts as the home directory, and its entries. */
export function useDirectoryListing(source: ListingSource): DirectoryListing {
  const { sessionId, side, isAvailable, isActive } = source;
  const context = useAppContext();
  const operations = useMemo(
    () => getDirectoryOperations(context, sessionId, side),
    [context, sessionId, side],
  );
  const [directory, setDirectory] = useState<string | null>(null);
  const [listing, setListing] = useState<Listing | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const watcherRef = useRef<DirectoryWatcher>(null);

  // A terminal or the Files app may have changed the directory while it was out of sight.
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    watcherRef.current?.refresh();
    return context.services.appLifecycle.addPhaseListener((phase) => {
      if (phase === 'active') {
        watcherRef.current?.refresh();
      }
    });
  }, [context, isActive]);

  useEffect(() => {
    if (!isAvailable) {
      return undefined;
    }
    if (directory === null) {
      operations.getHomeDirectory().then(setDirectory, (error) => {
        if (!hasFileErrorCode(error, 'disconnected')) {
          setDirectory(operations.rootDirectory);
        }
      });
      return undefined;
    }
    const watcher = watchDirectory(context, { sessionId, side, directory }, (nextListing) => {
      setListing((shownListing) => chooseListing(shownListing, nextListing));
      setIsRefreshing(false);
    });
    watcherRef.current = watcher;
    return watcher.stop;
  }, [context, directory, isAvailable, operations, sessionId, side]);

  return {
    operations,
    directory,
    listing: listing?.directory === directory ? listing : null,
    isRefreshing: isRefreshing && isAvailable,
    openDirectory: setDirectory,
    refreshSilently: () => watcherRef.current?.refresh(),
    refresh: () => {
      setIsRefreshing(true);
      watcherRef.current?.refresh();
    },
  };
}
