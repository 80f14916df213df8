import type { FileSide } from '@/domain/file-entry';
import { hasReadableDirectory } from '../browser/pane-transfers';
import type { FileBrowser } from '../browser/use-file-browser';
import type { DragGeometry, ScrollDirection } from './drag-geometry';

export interface DropTarget {
  side: FileSide;
  /** Null drops into the pane's current directory. */
  subdirectoryName: string | null;
  scrollDirection: ScrollDirection;
}

/** Returns null unless the pointer is over `destination`, and that can take a drop. */
export function findDropTarget(
  geometry: DragGeometry,
  destination: FileBrowser,
): DropTarget | null {
  const { side, visibleEntries } = destination;
  const point = geometry.getPointerPosition();
  if (!geometry.isInPane(side, point) || !hasReadableDirectory(destination)) {
    return null;
  }
  const entry = visibleEntries[geometry.getRowIndex(side, point)];
  return {
    side,
    subdirectoryName: entry?.type === 'directory' ? entry.name : null,
    scrollDirection: geometry.getScrollDirection(side, point),
  };
}

export function isSameTarget(first: DropTarget | null, second: DropTarget | null): boolean {
  return (
    first?.subdirectoryName === second?.subdirectoryName &&
    first?.scrollDirection === second?.scrollDirection
  );
}
