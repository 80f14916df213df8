import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useLayout } from '@/components/ui/use-layout';
import { KeyBar } from '@/features/terminal/key-bar/key-bar';
import { watchInterruptions } from '@/sessions/interruptions';
import {
  activeTabAtom,
  showRequestCountAtom,
  tabsAtom,
} from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { MOTION_DURATION_MS } from '@/theme/tokens';
import { EmptyWorkspace } from './empty-workspace';
import { HideableView } from './hideable-view';
import { HostListHandle } from './host-list-handle';
import { TabPanes } from './tab-panes';
import { TabStrip } from './tab-strip';
import { usePaneAreas } from './use-pane-areas';
import { useWorkspacePlacement } from './use-workspace-placement';
import { workspaceCoverageAtom } from './workspace-coverage';

interface WorkspaceLayerProps {
  isHostsTab: boolean;
  /** Called when a tab is opened or shown while another screen is in front. */
  onShowHostsTab: () => void;
}

/** Every open session, in a layer above the navigator. It is hidden but never unmounted. */
export function WorkspaceLayer({ isHostsTab, onShowHostsTab }: WorkspaceLayerProps): ReactElement {
  const context = useAppContext();
  const layout = useLayout();
  const tabs = useAtomValue(tabsAtom);
  const activeTab = useAtomValue(activeTabAtom);
  const placement = useWorkspacePlacement(isHostsTab);
  const { isCollapsed, setIsCollapsed, isShown, isFullScreen, coverage, edges, edge, width } =
    placement;
  const { keyboardHeight, hasTabStrip, hasKeyBar, getTabArea } = usePaneAreas(placement);

  // A covered field, such as the host search, would keep the focus and the keyboard.
  function changeCollapsed(shouldCollapse: boolean): void {
    Keyboard.dismiss();
    setIsCollapsed(shouldCollapse);
  }
  const showHostList = (): void => changeCollapsed(false);

  useEffect(() => watchInterruptions(context), [context]);
  useBackHandler(showHostList, coverage === 'navigator');

  const setCoverage = useSetAtom(workspaceCoverageAtom);
  useEffect(() => setCoverage(coverage), [coverage, setCoverage]);

  const handleShowRequest = useEffectEvent(() => {
    Keyboard.dismiss();
    if (!isHostsTab) {
      onShowHostsTab();
    }
  });
  useEffect(() => context.store.sub(showRequestCountAtom, () => handleShowRequest()), [context]);

  // Only the position is animated. The width changes once, so each terminal resizes once.
  const edgeX = useSharedValue(edge);
  useEffect(() => edgeX.set(withTiming(edge, { duration: MOTION_DURATION_MS })), [edge, edgeX]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: edgeX.get() }] }));

  const { insets } = layout;
  const paddingLeft = coverage === 'navigator' ? insets.left : 0;

  return (
    <HideableView isVisible={isHostsTab} style={styles.layer}>
      <Animated.View
        collapsable={false}
        aria-hidden={!isShown}
        style={[StyleSheet.absoluteFill, slideStyle]}
      >
        <View collapsable={false} className="flex-1 bg-background">
          {edge > 0 && (
            <View className="absolute bottom-0 w-px bg-border" style={{ top: insets.top }} />
          )}
          <View
            className="flex-1"
            style={{ width, paddingTop: insets.top, paddingLeft, paddingRight: insets.right }}
          >
            {hasTabStrip && (
              <TabStrip
                width={width}
                onBack={coverage === 'navigator' ? showHostList : undefined}
              />
            )}
            {!activeTab && <EmptyWorkspace />}
          </View>
          {tabs.map((tab) => (
            <TabPanes
              key={tab.id}
              tab={tab}
              area={getTabArea(tab)}
              isActiveTab={tab === activeTab}
              isWorkspaceShown={isShown}
            />
          ))}
        </View>
      </Animated.View>
      {isHostsTab && !isFullScreen && (
        <HostListHandle
          isCollapsed={isCollapsed}
          edges={edges}
          edgeX={edgeX}
          centerY={(layout.height - keyboardHeight) / 2}
          onCollapsedChange={changeCollapsed}
        />
      )}
      {isShown && activeTab && hasKeyBar(activeTab) && (
        <KeyBar sessionId={activeTab.activeSessionId} />
      )}
    </HideableView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
