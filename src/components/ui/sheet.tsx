import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { mergeClasses } from './class-names';
import { SheetFrame } from './sheet-frame';
import { Text, type TextTone } from './text';
import { useLayout } from './use-layout';
import { useScrollIntoView } from './use-scroll-into-view';

interface SheetProps {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  /** Usually an `IconTile` of size 48. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Called by the backdrop, a swipe down and Android's Back. The sheet is open while mounted. */
  onClose: () => void;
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
  children,
}: SheetProps): ReactElement {
  const { isCompact, isShort } = useLayout();
  const { scrollViewRef, contentRef, scrollIntoView } = useScrollIntoView();
  const focusedViewRef = useRef<HostInstance>(null);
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
        // The keyboard shrinks the sheet, and iOS does not then scroll to the focused field.
        onLayout={(event) =>
          scrollIntoView(focusedViewRef.current, event.nativeEvent.layout.height)
        }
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
          className={mergeClasses('gap-4', isCompact ? 'px-5 pb-5' : isShort ? 'p-4' : 'p-6')}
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
        </View>
      </ScrollView>
    </SheetFrame>
  );
}
