import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { EdgeFade } from '@/components/edge-fade';
import { IconButton } from '@/components/ui/icon-button';
import { useViewSize } from '@/components/ui/use-view-size';
import { activeTabAtom, tabSummariesAtom } from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { TabPill } from './tab-pill';
import { TabToolbar } from './tab-toolbar';
import { promptNewTab } from './workspace-commands';
import { TAB_STRIP_HEIGHT } from './workspace-geometry';

/** A narrower strip has only Split and More, so that two tabs still fit. */
const FULL_TOOLBAR_MIN_WIDTH = 620;

interface TabStripProps {
  width: number;
  /** Adds a Back button, for a workspace that covers the navigator. */
  onBack?: () => void;
}

export function TabStrip({ width, onBack }: TabStripProps): ReactElement {
  const context = useAppContext();
  const { colors } = useTheme();
  const summaries = useAtomValue(tabSummariesAtom);
  const activeTab = useAtomValue(activeTabAtom);
  const activeSummary = summaries.find(({ id }) => id === activeTab?.id);
  const isNarrow = width < FULL_TOOLBAR_MIN_WIDTH;

  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [tabFrames, setTabFrames] = useState<Record<string, LayoutRectangle>>({});
  const [viewportSize, handleViewportLayout] = useViewSize();
  const activeFrame = activeTab ? tabFrames[activeTab.id] : undefined;
  useEffect(() => {
    if (activeFrame && viewportSize) {
      const centeredX = activeFrame.x - (viewportSize.width - activeFrame.width) / 2;
      scrollViewRef.current?.scrollTo({ x: Math.max(centeredX, 0) });
    }
  }, [activeFrame, viewportSize]);

  return (
    <View className="flex-row items-center px-1" style={{ height: TAB_STRIP_HEIGHT }}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} iconSize={22} onPress={onBack} />}
      <View className="flex-1" onLayout={handleViewportLayout}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="items-center pl-1.5 pr-4"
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
          {activeTab && !isNarrow && (
            <IconButton label="New tab" icon={Plus} onPress={() => void promptNewTab(context)} />
          )}
        </ScrollView>
        {isScrolled && <EdgeFade edge="left" color={colors.background} />}
        <EdgeFade edge="right" color={colors.background} />
      </View>
      {activeTab && activeSummary && (
        <TabToolbar tab={activeTab} summary={activeSummary} isNarrow={isNarrow} />
      )}
    </View>
  );
}
