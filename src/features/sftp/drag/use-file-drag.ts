import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { FileEntry, FileSide } from '@/domain/file-entry';
import { useAppContext } from '@/state/app-context';
import { hasReadableDirectory, startPaneTransfer } from '../browser/pane-transfers';
import type { FileBrowser } from '../browser/use-file-browser';
import { DragGeometry, type Point } from './drag-geometry';

export const DRAG_DELAY_MS = 350;

/** A long press that ends within this distance of its start asks for the menu. */
const MENU_MAX_DISTANCE = 12;

const OPPOSITE_SIDES = { local: 'remote', remote: 'local' } as const;

interface DropTarget {
  side: FileSide;
  /** Null drops into the pane's current directory. */
  subdirectoryName: string | null;
}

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
  /** The finger's distance from `startPoint`. It changes on the UI thread. */
  translation: SharedValue<Point>;
}

/** The drag that the two panes share. */
export function useFileDrag(browsers: Record<FileSide, FileBrowser>): FileDrag {
  const [geometry] = useState(() => new DragGeometry());
  const [state, setState] = useState<DragState | null>(null);
  const translation = useSharedValue({ x: 0, y: 0 });
  return { browsers, geometry, state, setState, translation };
}

export function isEntryHighlighted(state: DragState | null, side: FileSide, name: string): boolean {
  const highlightedName =
    state?.side === side ? state.pressedEntry.name : state?.target?.subdirectoryName;
  return highlightedName === name;
}

/** The gesture of one pane's list: a long press lifts a row, and a drop on the other pane copies. */
export function useDragGesture(
  { browsers, geometry, state, setState, translation }: FileDrag,
  side: FileSide,
  showMenu: (entries: readonly FileEntry[]) => void,
): PanGesture {
  const context = useAppContext();
  const source = browsers[side];
  const destination = browsers[OPPOSITE_SIDES[side]];

  function findTarget(listPoint: Point): DropTarget | null {
    const point = geometry.convertListPoint(side, listPoint);
    if (!geometry.isInPane(destination.side, point) || !hasReadableDirectory(destination)) {
      return null;
    }
    const entry = destination.visibleEntries[geometry.getRowIndex(destination.side, point)];
    return {
      side: destination.side,
      subdirectoryName: entry?.type === 'directory' ? entry.name : null,
    };
  }

  function createDragState(listPoint: Point): DragState | null {
    const startPoint = geometry.convertListPoint(side, listPoint);
    const pressedEntry = source.visibleEntries[geometry.getRowIndex(side, startPoint)];
    if (!pressedEntry) {
      return null;
    }
    const isSelected = source.selectedEntries.includes(pressedEntry);
    const entries = isSelected ? source.selectedEntries : [pressedEntry];
    return { side, pressedEntry, entries, startPoint, target: null };
  }

  function startDrag(listPoint: Point): void {
    const newState = createDragState(listPoint);
    if (newState) {
      setState((current) => current ?? newState);
      context.services.haptics.playEffect('selection');
    }
  }

  function moveDrag(listPoint: Point): void {
    const target = findTarget(listPoint);
    setState((current) =>
      current?.side === side && current.target?.subdirectoryName !== target?.subdirectoryName
        ? { ...current, target }
        : current,
    );
  }

  function endDrag(listPoint: Point, distance: number, isReleased: boolean): void {
    setState((current) => (current?.side === side ? null : current));
    // The UI thread can see the release before the render that follows `startDrag` has reached it.
    const endedState = state ?? createDragState(listPoint);
    if (endedState?.side !== side || !isReleased) {
      return;
    }
    const { entries } = endedState;
    const target = findTarget(listPoint);
    if (target) {
      const { subdirectoryName } = target;
      startPaneTransfer(context, { source, destination, entries, subdirectoryName });
    } else if (distance <= MENU_MAX_DISTANCE) {
      showMenu(entries);
    }
  }

  return Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(({ x, y }) => {
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(startDrag, { x, y });
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      translation.set({ x: translationX, y: translationY });
      scheduleOnRN(moveDrag, { x, y });
    })
    .onEnd(({ x, y, translationX, translationY }, isReleased) => {
      scheduleOnRN(endDrag, { x, y }, Math.hypot(translationX, translationY), isReleased);
    });
}
