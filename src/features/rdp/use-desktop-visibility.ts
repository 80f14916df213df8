import { useCallback, useEffect, useSyncExternalStore } from 'react';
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
