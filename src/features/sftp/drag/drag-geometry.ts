import type { FlashListRef } from '@shopify/flash-list';
import type { LayoutRectangle } from 'react-native';
import type { FileSide } from '@/domain/file-entry';
import { clampValue, type Point } from '@/domain/geometry';

/** Half a row, so that a drag can rest on the centre of the first or last row. */
const EDGE_ZONE_HEIGHT = 22;

/** -1 scrolls towards the first row, 1 towards the last, and 0 not at all. */
export type ScrollDirection = -1 | 0 | 1;

interface PaneMetrics {
  /** Relative to the view that holds both panes. */
  frame: LayoutRectangle;
  /** Relative to the pane. */
  listTop: number;
  /** 0 while the pane is collapsed. */
  listHeight: number;
  contentHeight: number;
  scrollOffset: number;
  scrollToOffset: (offset: number) => void;
  /** Returns the index of the row at a distance from the top of the list's content, or -1. */
  findRowIndex: (contentY: number) => number;
}

const UNMEASURED_PANE: PaneMetrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  listTop: 0,
  listHeight: 0,
  contentHeight: 0,
  scrollOffset: 0,
  scrollToOffset: () => undefined,
  findRowIndex: () => -1,
};

/**
 * Finds panes and rows by position. It is mutable, so that scrolling causes no render. Points are
 * relative to the view that holds both panes.
 */
export class DragGeometry {
  private readonly panes = { local: UNMEASURED_PANE, remote: UNMEASURED_PANE };
  private pointerPosition: Point = { x: 0, y: 0 };

  getPointerPosition(): Point {
    return this.pointerPosition;
  }

  setPointerPosition(point: Point): void {
    this.pointerPosition = point;
  }

  updatePane(side: FileSide, metrics: Partial<PaneMetrics>): void {
    this.panes[side] = { ...this.panes[side], ...metrics };
  }

  /** Converts a point that is relative to the list of `side`. */
  convertListPoint(side: FileSide, { x, y }: Point): Point {
    const { frame, listTop } = this.panes[side];
    return { x: frame.x + x, y: frame.y + listTop + y };
  }

  isInPane(side: FileSide, { x, y }: Point): boolean {
    const { frame } = this.panes[side];
    return x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height;
  }

  /** Returns -1 where there is no row. */
  getRowIndex(side: FileSide, point: Point): number {
    const { frame, listTop, listHeight, scrollOffset, findRowIndex } = this.panes[side];
    const listY = point.y - frame.y - listTop;
    const isInList = this.isInPane(side, point) && listY >= 0 && listY < listHeight;
    return isInList ? findRowIndex(listY + scrollOffset) : -1;
  }

  /** The direction in which a drag at `point` scrolls the list: near its edges, or past them. */
  getScrollDirection(side: FileSide, point: Point): ScrollDirection {
    const { frame, listTop, listHeight } = this.panes[side];
    const listY = point.y - frame.y - listTop;
    if (listY < EDGE_ZONE_HEIGHT) {
      return -1;
    }
    return listY > listHeight - EDGE_ZONE_HEIGHT ? 1 : 0;
  }

  getScrollOffset(side: FileSide): number {
    return this.panes[side].scrollOffset;
  }

  /** Stops at the ends of the content. */
  scrollList(side: FileSide, offset: number): void {
    const { contentHeight, listHeight, scrollToOffset } = this.panes[side];
    if (listHeight > 0 && contentHeight > listHeight) {
      scrollToOffset(clampValue(offset, 0, contentHeight - listHeight));
    }
  }
}

type RowLayouts = Pick<FlashListRef<unknown>, 'getLayout' | 'computeVisibleIndices'>;

/**
 * Returns -1 where there is no row. Dividing by the row height would drift in a long list, because
 * the list rounds each row to pixels and estimates the rows that it has not shown.
 */
export function findVisibleRowIndex(list: RowLayouts | null, contentY: number): number {
  // `computeVisibleIndices` throws before the first layout.
  if (!list?.getLayout(0)) {
    return -1;
  }
  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (let index = startIndex; index <= endIndex; index += 1) {
    const layout = list.getLayout(index);
    if (layout && contentY >= layout.y && contentY < layout.y + layout.height) {
      return index;
    }
  }
  return -1;
}
