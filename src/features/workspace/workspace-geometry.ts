import type { Layout } from '@/components/ui/use-layout';
import type { Frame } from '@/domain/split-layout';

export const TAB_STRIP_HEIGHT = 52;
export const PANE_GAP = 6;
export const HANDLE_WIDTH = 14;

const PANE_MARGIN = 9;

/** The x of the workspace's left edge in each position of the red handle. */
export interface WorkspaceEdges {
  collapsed: number;
  expanded: number;
}

/** In a phone-sized window the workspace covers the rail or tab bar, and panes have no margin. */
export function isSmallWindow({ isCompact, isShort }: Layout): boolean {
  return isCompact || isShort;
}

interface PaneAreaOptions {
  workspaceWidth: number;
  isHostListCollapsed: boolean;
  keyboardHeight: number;
  /** 0 when the tab shows no key bar. */
  keyBarHeight: number;
}

/** The area that a tab's panes share, relative to the workspace. */
export function getPaneArea(layout: Layout, options: PaneAreaOptions): Frame {
  const { workspaceWidth, isHostListCollapsed, keyboardHeight, keyBarHeight } = options;
  const { insets } = layout;
  const margin = isSmallWindow(layout) ? 0 : PANE_MARGIN;
  const handleSpace = isHostListCollapsed && margin > 0 ? HANDLE_WIDTH : 0;
  const leftInset = workspaceWidth === layout.width ? insets.left : 0;

  const left = leftInset + handleSpace + margin;
  const top = insets.top + TAB_STRIP_HEIGHT;
  const bottom = Math.max(keyboardHeight, insets.bottom) + keyBarHeight + margin;
  return {
    left,
    top,
    width: workspaceWidth - left - margin - insets.right,
    height: Math.max(layout.height - top - bottom, 0),
  };
}
