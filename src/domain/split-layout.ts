import { clampValue } from './geometry';

export const MAX_PANE_COUNT = 4;

/** A divider stops here, so that neither side becomes too small to tap. */
const MIN_SPLIT_RATIO = 0.15;

/** The direction of the divider: `vertical` is side by side, `horizontal` is stacked. */
export type SplitDirection = 'vertical' | 'horizontal';

/** A binary tree whose leaves are panes. `ratio` is the share of `first`. */
export type SplitLayout =
  | { type: 'pane'; sessionId: string }
  | {
      type: 'split';
      direction: SplitDirection;
      ratio: number;
      first: SplitLayout;
      second: SplitLayout;
    };

/** The branches that lead from the root to a node. */
export type SplitPath = readonly ('first' | 'second')[];

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Divider {
  path: SplitPath;
  direction: SplitDirection;
  ratio: number;
  /** The gap between the two sides. */
  frame: Frame;
  /** The length that the two sides share, which is the distance from ratio 0 to ratio 1. */
  sharedLength: number;
}

export interface SplitGeometry {
  panes: { sessionId: string; frame: Frame }[];
  dividers: Divider[];
}

export function createPaneLayout(sessionId: string): SplitLayout {
  return { type: 'pane', sessionId };
}

/** Lists the panes in tree order: left before right, top before bottom. */
export function listSessionIds(layout: SplitLayout): string[] {
  return layout.type === 'pane'
    ? [layout.sessionId]
    : [...listSessionIds(layout.first), ...listSessionIds(layout.second)];
}

export function canSplit(layout: SplitLayout): boolean {
  return listSessionIds(layout).length < MAX_PANE_COUNT;
}

/** Halves the pane of `sessionId` and gives the right or lower half to `newSessionId`. */
export function insertPane(
  layout: SplitLayout,
  sessionId: string,
  direction: SplitDirection,
  newSessionId: string,
): SplitLayout {
  if (layout.type === 'split') {
    return {
      ...layout,
      first: insertPane(layout.first, sessionId, direction, newSessionId),
      second: insertPane(layout.second, sessionId, direction, newSessionId),
    };
  }
  return layout.sessionId === sessionId
    ? {
        type: 'split',
        direction,
        ratio: 0.5,
        first: layout,
        second: createPaneLayout(newSessionId),
      }
    : layout;
}

/** Gives the space of `sessionId` to its sibling. Returns null when no pane remains. */
export function removePane(layout: SplitLayout, sessionId: string): SplitLayout | null {
  if (layout.type === 'pane') {
    return layout.sessionId === sessionId ? null : layout;
  }
  const first = removePane(layout.first, sessionId);
  const second = removePane(layout.second, sessionId);
  return first && second ? { ...layout, first, second } : (first ?? second);
}

export function setSplitRatio(layout: SplitLayout, path: SplitPath, ratio: number): SplitLayout {
  if (layout.type === 'pane') {
    return layout;
  }
  const [branch, ...remainingPath] = path;
  return branch
    ? { ...layout, [branch]: setSplitRatio(layout[branch], remainingPath, ratio) }
    : { ...layout, ratio: clampValue(ratio, MIN_SPLIT_RATIO, 1 - MIN_SPLIT_RATIO) };
}

/** Tiles `bounds` with the panes of `layout`, leaving `gap` between neighbours. */
export function computeGeometry(
  layout: SplitLayout,
  bounds: Frame,
  gap: number,
  path: SplitPath = [],
): SplitGeometry {
  if (layout.type === 'pane') {
    return { panes: [{ sessionId: layout.sessionId, frame: bounds }], dividers: [] };
  }
  const { direction, ratio } = layout;
  const sliceBounds = (offset: number, length: number): Frame =>
    direction === 'vertical'
      ? { ...bounds, left: bounds.left + offset, width: length }
      : { ...bounds, top: bounds.top + offset, height: length };

  const sharedLength = Math.max((direction === 'vertical' ? bounds.width : bounds.height) - gap, 0);
  const firstLength = Math.round(sharedLength * ratio);
  const firstBounds = sliceBounds(0, firstLength);
  const secondBounds = sliceBounds(firstLength + gap, sharedLength - firstLength);
  const first = computeGeometry(layout.first, firstBounds, gap, [...path, 'first']);
  const second = computeGeometry(layout.second, secondBounds, gap, [...path, 'second']);
  const divider = { path, direction, ratio, sharedLength, frame: sliceBounds(firstLength, gap) };

  return {
    panes: [...first.panes, ...second.panes],
    dividers: [divider, ...first.dividers, ...second.dividers],
  };
}
