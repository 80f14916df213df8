import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { mergeClasses } from './class-names';
import { SheetFrame } from './sheet-frame';
import { Text, type TextTone } from './text';
import { useLayout } from './use-layout';
import { useScrollIntoView } from './use-scroll-into-view';

/** With less height above the keyboard, a pinned footer would hide the focused field. */
const PINNED_FOOTER_MIN_HEIGHT = 280;

interface SheetProps {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  /** Usually an `IconTile` of size 48. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Called by the backdrop, a swipe down and Android's Back. The sheet is open while mounted. */
  onClose: () => void;
  /** The sheet's buttons. They stay in view while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A short prompt: a bottom sheet in a compact window, centred in a regular one. */
export function Sheet({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const { isCompact, isShort, height } = useLayout();
  const { scrollViewRef, contentRef, scrollIntoView } = useScrollIntoView();
  const focusedViewRef = useRef<HostInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isFooterPinned =
    footer !== undefined && height - keyboardHeight >= PINNED_FOOTER_MIN_HEIGHT;
  const paddingClasses = isCompact ? 'px-5 pb-5' : isShort ? 'p-4' : 'p-6';
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onEnd((_event, isSuccess) => isSuccess && onClose());

  return (
    <SheetFrame label={title} variant="prompt" onClose={onClose}>
      {isCompact && (
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false} className="h-7 items-center pt-2">
            <View className="h-[5px] w-9 rounded-full bg-muted/30" />
          </View>
        </GestureDetector>
      )}
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent: { layout } }) => {
          setViewportHeight(layout.height);
          // The keyboard shrinks the sheet, and iOS does not then scroll to the focused field.
          scrollIntoView(focusedViewRef.current, layout.height);
        }}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
      >
        <View
          ref={contentRef}
          collapsable={false}
          onFocus={({ target }) => {
            focusedViewRef.current = target;
          }}
          onBlur={() => {
            focusedViewRef.current = null;
          }}
          className={mergeClasses(
            isShort ? 'gap-3' : 'gap-4',
            paddingClasses,
            isFooterPinned && 'pb-1',
          )}
        >
          <View className="flex-row items-center gap-3">
            {leading}
            <View className="flex-1 gap-0.5">
              <Text role="heading" variant="headline" tone={titleTone} numberOfLines={3}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="footnote" tone="muted" numberOfLines={3}>
                  {subtitle}
                </Text>
              )}
            </View>
            {trailing}
          </View>
          {children}
          {!isFooterPinned && footer}
        </View>
      </ScrollView>
      {isFooterPinned && (
        <View
          className={mergeClasses(
            'gap-3 border-t',
            paddingClasses,
            isShort ? 'pb-3 pt-2' : 'pt-3',
            isOverflowing ? 'border-border' : 'border-transparent',
          )}
        >
          {footer}
        </View>
      )}
    </SheetFrame>
  );
}
