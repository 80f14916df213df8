import { useAtom, useAtomValue } from 'jotai';
import { HOST_LIST_WIDTH, useLayout } from '@/components/ui/use-layout';
import {
  activeTabAtom,
  isHostListCollapsedAtom,
  isWorkspaceInFrontAtom,
} from '@/sessions/workspace/workspace-state';
import { getSessionView } from './session-views';
import type { WorkspaceCoverage } from './workspace-coverage';
import {
  canShowSessionBesideHostList,
  isSmallWindow,
  type WorkspaceEdges,
} from './workspace-geometry';

export interface WorkspacePlacement {
  isCollapsed: boolean;
  setIsCollapsed: (isCollapsed: boolean) => void;
  /** The workspace is on screen. */
  isShown: boolean;
  /** The active pane fills the window. */
  isFullScreen: boolean;
  coverage: WorkspaceCoverage;
  edges: WorkspaceEdges;
  /** The x at which the workspace's left edge rests. */
  edge: number;
  width: number;
}

/** Decides where the workspace lies, from the window's size, the active tab and the red handle. */
export function useWorkspacePlacement(isHostsTab: boolean): WorkspacePlacement {
  const layout = useLayout();
  const activeTab = useAtomValue(activeTabAtom);
  const needsFullScreen = activeTab !== null && getSessionView(activeTab.kind).isFullScreen;
  const coversNavigator = isSmallWindow(layout) || needsFullScreen;
  const hostListEnd = layout.railEnd + HOST_LIST_WIDTH;
  const keepsHostList = !needsFullScreen && canShowSessionBesideHostList(layout, hostListEnd);
  const [isCollapsed, setIsCollapsed] = useAtom(
    keepsHostList ? isHostListCollapsedAtom : isWorkspaceInFrontAtom,
  );
  const edges = {
    collapsed: coversNavigator ? 0 : layout.railEnd,
    expanded: layout.isCompact ? layout.width : hostListEnd,
  };
  const edge = isCollapsed ? edges.collapsed : edges.expanded;
  const collapsedCoverage = coversNavigator ? 'navigator' : 'hostList';

  return {
    isCollapsed,
    setIsCollapsed,
    isShown: isHostsTab && (isCollapsed || !layout.isCompact),
    isFullScreen: needsFullScreen && isCollapsed,
    coverage: isHostsTab && isCollapsed ? collapsedCoverage : 'none',
    edges,
    edge,
    // A compact workspace keeps the window's width while it is off screen.
    width: layout.isCompact ? layout.width : layout.width - edge,
  };
}
