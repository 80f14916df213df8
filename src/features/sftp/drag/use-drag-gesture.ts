import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { FileEntry, FileSide } from '@/domain/file-entry';
import type { Point } from '@/domain/geometry';
import { useAppContext } from '@/state/app-context';
import { startPaneTransfer } from '../browser/pane-transfers';
import { findDropTarget } from './drop-target';
import { OPPOSITE_SIDES, type DragState, type FileDrag } from './use-file-drag';

export const DRAG_DELAY_MS = 350;

/** A long press that ends within this distance of its start asks for the menu. */
const MENU_MAX_DISTANCE = 12;

/** The gesture of one pane's list: a long press lifts a row, and a drop on the other pane copies. */
export function useDragGesture(
  { browsers, geometry, state, setState, updateTarget, translation }: FileDrag,
  side: FileSide,
  showMenu: (entries: readonly FileEntry[]) => void,
): PanGesture {
  const context = useAppContext();
  const source = browsers[side];
  const destination = browsers[OPPOSITE_SIDES[side]];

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
    geometry.setPointerPosition(geometry.convertListPoint(side, listPoint));
    updateTarget(side);
  }

  function endDrag(listPoint: Point, distance: number, isReleased: boolean): void {
    setState((current) => (current?.side === side ? null : current));
    // The UI thread can see the release before the render that follows `startDrag` has reached it.
    const endedState = state ?? createDragState(listPoint);
    if (endedState?.side !== side || !isReleased) {
      return;
    }
    const { entries } = endedState;
    geometry.setPointerPosition(geometry.convertListPoint(side, listPoint));
    const target = findDropTarget(geometry, destination);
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
