import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '@/state/app-context';

export function useHasHardwareKeyboard(): boolean {
  const { hardwareKeyboard } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => hardwareKeyboard.addConnectionListener(onChange),
    [hardwareKeyboard],
  );
  return useSyncExternalStore(subscribe, () => hardwareKeyboard.isConnected());
}
