import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { FileEntry, FileSide } from '@/domain/file-entry';
import type { Point } from '@/domain/geometry';
import type { FileBrowser } from '../browser/use-file-browser';
import { DragGeometry } from './drag-geometry';
import { findDropTarget, isSameTarget, type DropTarget } from './drop-target';
import { useEdgeScroll } from './use-edge-scroll';

export const OPPOSITE_SIDES = { local: 'remote', remote: 'local' } as const;

export interface DragState {
  side: FileSide;
  /** The row under the finger when the drag began. */
  pressedEntry: FileEntry;
  /** The selection if it includes `pressedEntry`, else that entry alone. */
  entries: readonly FileEntry[];
  startPoint: Point;
  target: DropTarget | null;
}

export interface FileDrag {
  browsers: Record<FileSide, FileBrowser>;
  geometry: DragGeometry;
  state: DragState | null;
  setState: (update: (state: DragState | null) => DragState | null) => void;
  /** Finds the target again after the pointer or the list under it has moved. */
  updateTarget: (sourceSide: FileSide) => void;
  /** The finger's distance from `startPoint`. It changes on the UI thread. */
  translation: SharedValue<Point>;
}

/** The drag that the two panes share. */
export function useFileDrag(browsers: Record<FileSide, FileBrowser>): FileDrag {
  const [geometry] = useState(() => new DragGeometry());
  const [state, setState] = useState<DragState | null>(null);
  const translation = useSharedValue({ x: 0, y: 0 });

  function updateTarget(sourceSide: FileSide): void {
    const target = findDropTarget(geometry, browsers[OPPOSITE_SIDES[sourceSide]]);
    setState((current) =>
      current?.side === sourceSide && !isSameTarget(current.target, target)
        ? { ...current, target }
        : current,
    );
  }

  useEdgeScroll(geometry, state?.target ?? null, () => state && updateTarget(state.side));
  return { browsers, geometry, state, setState, updateTarget, translation };
}

export function isEntryHighlighted(state: DragState | null, side: FileSide, name: string): boolean {
  const highlightedName =
    state?.side === side ? state.pressedEntry.name : state?.target?.subdirectoryName;
  return highlightedName === name;
}
