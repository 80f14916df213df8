import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Layout } from '@/components/ui/use-layout';

/** A higher bottom inset is a bar of system buttons, which takes the taps. */
const HOME_INDICATOR_MAX_HEIGHT = 32;

/**
 * The margins of a full-screen desktop. On a tablet it extends under the home indicator, and so has
 * the screen's own resolution. A phone's rounded corners would cut off the ends of the taskbar.
 */
export function getDesktopInsets({
  insets,
  isCompact,
  isShort,
}: Pick<Layout, 'insets' | 'isCompact' | 'isShort'>): EdgeInsets {
  const isTabletSized = !isCompact && !isShort;
  return isTabletSized && insets.bottom <= HOME_INDICATOR_MAX_HEIGHT
    ? { ...insets, bottom: 0 }
    : insets;
}
