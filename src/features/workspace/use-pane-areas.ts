import { useAtomValue } from 'jotai';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useLayout } from '@/components/ui/use-layout';
import { listSessionIds, type Frame } from '@/domain/split-layout';
import { getKeyBarMetrics } from '@/features/terminal/key-bar/key-bar-frame';
import { sessionsAtom } from '@/sessions/connection/session-atoms';
import { activeTabIdAtom, type Tab } from '@/sessions/workspace/workspace-state';
import { getSessionView } from './session-views';
import { useHasHardwareKeyboard } from './use-hardware-keyboard';
import type { WorkspacePlacement } from './use-workspace-placement';
import { getPaneArea } from './workspace-geometry';

interface PaneAreas {
  keyboardHeight: number;
  hasTabStrip: boolean;
  hasKeyBar: (tab: Tab) => boolean;
  getTabArea: (tab: Tab) => Frame;
}

/** Shares the workspace between the tab strip, the panes, the key bar and the system keyboard. */
export function usePaneAreas(placement: WorkspacePlacement): PaneAreas {
  const { isCollapsed, isShown, isFullScreen, width } = placement;
  const layout = useLayout();
  const sessions = useAtomValue(sessionsAtom);
  const activeTabId = useAtomValue(activeTabIdAtom);
  const hasHardwareKeyboard = useHasHardwareKeyboard();
  // A keyboard that belongs to another screen must not resize the hidden terminals.
  const systemKeyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const keyboardHeight = isShown ? systemKeyboardHeight : 0;
  // Above the keyboard of a phone in landscape, the strip would take a third of the terminal's rows.
  const isTabStripHidden =
    layout.isShort && isCollapsed && keyboardHeight > 0 && !hasHardwareKeyboard;

  function hasKeyBar(tab: Tab): boolean {
    const sessionIds = listSessionIds(tab.layout);
    const hasOpenPane = sessions.some(
      ({ id, state }) => state === 'open' && sessionIds.includes(id),
    );
    return getSessionView(tab.kind).hasKeyBar && hasOpenPane && !hasHardwareKeyboard;
  }

  function getTabArea(tab: Tab): Frame {
    if (getSessionView(tab.kind).isFullScreen && (isFullScreen || tab.id !== activeTabId)) {
      return { left: 0, top: 0, width: layout.width, height: layout.height };
    }
    return getPaneArea(layout, {
      workspaceWidth: width,
      isHostListCollapsed: isCollapsed,
      isSplit: tab.layout.type === 'split',
      hasTabStrip: !isTabStripHidden,
      keyboardHeight,
      keyBarHeight: hasKeyBar(tab) ? getKeyBarMetrics(layout).height : 0,
    });
  }

  return {
    keyboardHeight,
    hasTabStrip: !isFullScreen && !isTabStripHidden,
    hasKeyBar,
    getTabArea,
  };
}
