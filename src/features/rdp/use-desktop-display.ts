import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '@/components/ui/use-layout';
import type { Desktop } from '@/sessions/rdp/desktop';
import { getDesktopInsets } from './desktop-insets';

/**
 * Reports the area of a full-screen desktop. After the first report it does so only while
 * `isInFront`: the status bar returns with other screens, and must not resize the desktop.
 */
export function useDesktopDisplay(desktop: Desktop, isInFront: boolean): void {
  const window = useWindowDimensions();
  const insets = getDesktopInsets(useLayout());
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const pixelRatio = window.scale;
  const hasReportedRef = useRef(false);

  useEffect(() => {
    if (isInFront || !hasReportedRef.current) {
      hasReportedRef.current = true;
      desktop.screen.setDisplay({ width, height, pixelRatio });
    }
  }, [desktop, isInFront, width, height, pixelRatio]);
}
