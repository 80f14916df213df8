import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Desktop } from '@/sessions/rdp/desktop';
import { useServices } from '@/state/app-context';

/** Tells `desktop` whether the user can see it, and returns the same value. */
export function useDesktopVisibility(desktop: Desktop, isActive: boolean): boolean {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => appLifecycle.addPhaseListener(onChange),
    [appLifecycle],
  );
  const phase = useSyncExternalStore(subscribe, () => appLifecycle.getPhase());
  const isVisible = isActive && phase !== 'background';

  useEffect(() => desktop.setVisible(isVisible), [desktop, isVisible]);
  // The app switcher takes the keyboard without a blur, so the release of Command never arrives.
  useEffect(() => desktop.releaseInput(), [desktop, phase]);
  return isVisible;
}

/**
 * Reports the window's safe area as the display. After the first report it does so only while
 * `isInFront`: the status bar returns with other screens, and must not resize the desktop.
 */
export function useDesktopDisplay(desktop: Desktop, isInFront: boolean): void {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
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
