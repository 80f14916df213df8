import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {
  useMemo,
  useRef,
  useState,
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from './class-names';
import { HighlightContext } from './highlight';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useLayout } from './use-layout';
import { useScrollIntoView } from './use-scroll-into-view';

interface ScreenProps {
  title: string;
  /** `title` suits a narrow column or a detail pane. */
  titleVariant?: 'display' | 'title';
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Adds a Back button before the title. */
  onBack?: () => void;
  /**
   * True wraps `children` in a padded scroll view. False is for a screen with its own list, which
   * pads itself with `useLayout().contentBottomPadding`.
   */
  isScrollable?: boolean;
  /** Outlines the `Row` or `Section` with this title, and scrolls to it. */
  highlightedTitle?: string;
  children: ReactNode;
}

/** A tab's screen or one of its columns: a large title below the status bar, then the content. */
export function Screen({
  title,
  titleVariant = 'display',
  actions,
  onBack,
  isScrollable = true,
  highlightedTitle,
  children,
}: ScreenProps): ReactElement {
  const { insets, isShort } = useLayout();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <View
        className={mergeClasses(
          'flex-row items-center gap-2.5 px-4',
          isShort ? 'min-h-14 py-1.5' : 'min-h-[70px] pb-3.5 pt-3',
        )}
      >
        {onBack && <IconButton label="Back" icon={ChevronLeft} variant="card" onPress={onBack} />}
        <Text
          role="heading"
          variant={isShort ? 'title' : titleVariant}
          numberOfLines={1}
          className="flex-1 pl-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      {isScrollable ? (
        <ScrollingContent highlightedTitle={highlightedTitle}>{children}</ScrollingContent>
      ) : (
        children
      )}
    </View>
  );
}

function ScrollingContent({
  highlightedTitle,
  children,
}: Pick<ScreenProps, 'highlightedTitle' | 'children'>): ReactElement {
  const { contentBottomPadding } = useLayout();
  const { scrollViewRef, contentRef, scrollIntoView } = useScrollIntoView();
  const outlineRef = useRef<View>(null);
  const highlight = useMemo(() => ({ title: highlightedTitle, outlineRef }), [highlightedTitle]);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const showHighlight = useEffectEvent(() =>
    scrollIntoView(outlineRef.current, viewportHeight - contentBottomPadding),
  );
  useEffect(() => showHighlight(), [highlightedTitle, viewportHeight, contentHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="gap-5 px-4"
        style={{ paddingBottom: contentBottomPadding }}
      >
        <HighlightContext value={highlight}>{children}</HighlightContext>
      </View>
    </ScrollView>
  );
}
