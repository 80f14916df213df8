import { useRef, type RefObject } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';

/** Leaves a field's error line or the next row visible below the target. */
const BOTTOM_CLEARANCE = 40;

interface ScrollIntoView {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the scroll view's only child, which needs `collapsable={false}`. */
  contentRef: RefObject<View | null>;
  /** Scrolls the shortest distance from the top that shows `target` in `viewportHeight`. */
  scrollIntoView: (target: HostInstance | null, viewportHeight: number) => void;
}

export function useScrollIntoView(): ScrollIntoView {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollIntoView(target: HostInstance | null, viewportHeight: number): void {
    if (target && contentRef.current) {
      target.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + BOTTOM_CLEARANCE - viewportHeight);
        scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
      });
    }
  }

  return { scrollViewRef, contentRef, scrollIntoView };
}
