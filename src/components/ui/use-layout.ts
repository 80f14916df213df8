import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

const COMPACT_MAX_WIDTH = 700;
const SHORT_MAX_HEIGHT = 500;
const RAIL_WIDTH = 76;
export const HOST_LIST_WIDTH = 310;
export const TAB_BAR_HEIGHT = 64;

export interface Layout {
  width: number;
  height: number;
  insets: EdgeInsets;
  /** The window is narrow: a floating tab bar replaces the rail. */
  isCompact: boolean;
  /** The window is low, as on a phone in landscape. */
  isShort: boolean;
  /** Where the rail ends, including the left inset. 0 when compact. */
  railEnd: number;
  /** The distance from the window's bottom edge to the floating tab bar. */
  tabBarOffset: number;
  /** The padding that keeps a tab's scrolling content clear of the tab bar and the home bar. */
  contentBottomPadding: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = width < COMPACT_MAX_WIDTH;
  const tabBarOffset = Math.max(insets.bottom, 16);
  return {
    width,
    height,
    insets,
    isCompact,
    isShort: height < SHORT_MAX_HEIGHT,
    railEnd: isCompact ? 0 : insets.left + RAIL_WIDTH,
    tabBarOffset,
    contentBottomPadding: (isCompact ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom) + 16,
  };
}
