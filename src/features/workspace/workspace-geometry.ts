import type { Layout } from '@/components/ui/use-layout';
import type { Frame } from '@/domain/split-layout';

export const TAB_STRIP_HEIGHT = 52;
export const PANE_GAP = 6;
export const HANDLE_WIDTH = 14;

const PANE_MARGIN = 9;

/** Keeps the outlines of split panes off the edges of a small window. */
const SMALL_SPLIT_MARGIN = 4;

/** A pane of this width shows 80 columns at the default font size. */
const MIN_WIDTH_BESIDE_HOST_LIST = 660;

/** The x of the workspace's left edge in each position of the red handle. */
export interface WorkspaceEdges {
  collapsed: number;
  expanded: number;
}

/** In a phone-sized window the workspace covers the rail or tab bar. */
export function isSmallWindow({ isCompact, isShort }: Layout): boolean {
  return isCompact || isShort;
}

/** False for a tablet in portrait, where the host list collapses when a session is shown. */
export function canShowSessionBesideHostList(layout: Layout, hostListEnd: number): boolean {
  return !isSmallWindow(layout) && layout.width - hostListEnd >= MIN_WIDTH_BESIDE_HOST_LIST;
}

interface PaneAreaOptions {
  workspaceWidth: number;
  isHostListCollapsed: boolean;
  isSplit: boolean;
  hasTabStrip: boolean;
  keyboardHeight: number;
  /** 0 when the tab shows no key bar. */
  keyBarHeight: number;
}

/** The area that a tab's panes share, relative to the workspace. */
export function getPaneArea(layout: Layout, options: PaneAreaOptions): Frame {
  const {
    workspaceWidth,
    isHostListCollapsed,
    isSplit,
    hasTabStrip,
    keyboardHeight,
    keyBarHeight,
  } = options;
  const { insets } = layout;
  const isSmall = isSmallWindow(layout);
  const smallMargin = isSplit ? SMALL_SPLIT_MARGIN : 0;
  const margin = isSmall ? smallMargin : PANE_MARGIN;
  const handleSpace = isHostListCollapsed && !isSmall ? HANDLE_WIDTH : 0;
  const leftInset = workspaceWidth === layout.width ? insets.left : 0;

  const left = leftInset + handleSpace + margin;
  const top = insets.top + (hasTabStrip ? TAB_STRIP_HEIGHT : margin);
  const bottom = Math.max(keyboardHeight, insets.bottom) + keyBarHeight + margin;
  return {
    left,
    top,
    width: workspaceWidth - left - margin - insets.right,
    height: Math.max(layout.height - top - bottom, 0),
  };
}
