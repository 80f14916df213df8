import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useDialogs } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { useLayout } from '@/components/ui/use-layout';
import { isBroadcasting, toggleBroadcast } from '@/sessions/workspace/input-broadcast';
import {
  activeTabAtom,
  tabSummariesAtom,
  type Tab,
  type TabSummary,
} from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { getSessionView } from './session-views';
import { TabPill } from './tab-pill';
import { promptNewTab } from './workspace-commands';
import { TAB_STRIP_HEIGHT } from './workspace-geometry';
import { showMoreMenu, showSplitMenu } from './workspace-menus';

/** `onBack` adds a Back button, for a workspace that covers the navigator. */
export function TabStrip({ onBack }: { onBack?: () => void }): ReactElement {
  const context = useAppContext();
  const { isCompact } = useLayout();
  const summaries = useAtomValue(tabSummariesAtom);
  const activeTab = useAtomValue(activeTabAtom);
  const activeSummary = summaries.find(({ id }) => id === activeTab?.id);

  const scrollView = useRef<ScrollView>(null);
  const [tabFrames, setTabFrames] = useState<Record<string, LayoutRectangle>>({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const activeFrame = activeTab ? tabFrames[activeTab.id] : undefined;
  useEffect(() => {
    if (activeFrame && viewportWidth > 0) {
      const centeredX = activeFrame.x - (viewportWidth - activeFrame.width) / 2;
      scrollView.current?.scrollTo({ x: Math.max(centeredX, 0) });
    }
  }, [activeFrame, viewportWidth]);

  return (
    <View className="flex-row items-center px-1" style={{ height: TAB_STRIP_HEIGHT }}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} iconSize={22} onPress={onBack} />}
      <ScrollView
        ref={scrollView}
        horizontal
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="flex-1"
        contentContainerClassName="items-center pl-1.5"
      >
        {activeTab && (
          <View role="tablist" aria-label="Sessions" className="flex-row gap-1">
            {summaries.map((summary) => (
              <TabPill
                key={summary.id}
                tab={summary}
                isActive={summary === activeSummary}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabFrames((frames) => ({ ...frames, [summary.id]: layout }))
                }
              />
            ))}
          </View>
        )}
        {activeTab && !isCompact && (
          <IconButton label="New tab" icon={Plus} onPress={() => void promptNewTab(context)} />
        )}
      </ScrollView>
      {activeTab && activeSummary && <TabToolbar tab={activeTab} summary={activeSummary} />}
    </View>
  );
}

function TabToolbar({ tab, summary }: { tab: Tab; summary: TabSummary }): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const { isCompact } = useLayout();
  const { isSplittable, listActions } = getSessionView(tab.kind);
  const actions = isCompact ? [] : listActions(context, dialogs, tab.activeSessionId);
  const isBroadcastOn = isBroadcasting(tab);
  const hasBroadcastButton = isBroadcastOn || (!isCompact && tab.layout.type === 'split');

  return (
    <View className={isCompact ? 'flex-row' : 'flex-row gap-1 pr-1.5'}>
      {hasBroadcastButton && (
        <IconButton
          label={isBroadcastOn ? 'Stop typing in all panes' : 'Type in all panes'}
          icon={RadioTower}
          variant={isBroadcastOn ? 'warning' : 'plain'}
          onPress={() => toggleBroadcast(context, tab.activeSessionId)}
        />
      )}
      {actions
        .filter((action) => action.isInToolbar)
        .map(({ title, icon, disabled, onSelect }) => (
          <IconButton
            key={title}
            label={title}
            icon={icon}
            disabled={disabled}
            onPress={onSelect}
          />
        ))}
      {isSplittable && (
        <IconButton
          label="Split"
          icon={isCompact ? Rows2 : Columns2}
          onPress={() => showSplitMenu(context, dialogs, tab)}
        />
      )}
      <IconButton
        label="More"
        icon={Ellipsis}
        onPress={() => showMoreMenu(context, dialogs, summary, tab.activeSessionId)}
      />
    </View>
  );
}
