import { createContext, use, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './class-names';

interface HighlightTarget {
  title: string | undefined;
  outlineRef: Ref<View>;
}

/** Supplied by `Screen`, which scrolls to the outline. */
export const HighlightContext = createContext<HighlightTarget | null>(null);

interface HighlightProps {
  title: string | undefined;
  className?: string;
}

/** Outlines its parent view while `title` is the screen's `highlightedTitle`. */
export function Highlight({ title, className }: HighlightProps): ReactElement | null {
  const target = use(HighlightContext);
  if (title === undefined || target?.title !== title) {
    return null;
  }
  const { outlineRef } = target;
  return (
    <View
      ref={outlineRef}
      testID={`highlight:${title}`}
      className={mergeClasses(
        'absolute inset-0 rounded-card border-2 border-primary bg-primary/10',
        className,
      )}
      style={{ pointerEvents: 'none' }}
    />
  );
}
