import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface ViewSize {
  width: number;
  height: number;
}

/** Returns the size of the view that takes the handler as `onLayout`: null until its first layout. */
export function useViewSize(): [ViewSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ViewSize | null>(null);
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
