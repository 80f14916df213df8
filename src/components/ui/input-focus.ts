import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

const focusedInputCountAtom = atom(0);

/** Returns the setter for an `Input`'s focus state. Unmounting ends the focus without a blur event. */
export function useInputFocusReport(): (isFocused: boolean) => void {
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedCount = useSetAtom(focusedInputCountAtom);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFocusedCount((count) => count + 1);
    return () => setFocusedCount((count) => count - 1);
  }, [isFocused, setFocusedCount]);
  return setIsFocused;
}

export function useIsInputFocused(): boolean {
  return useAtomValue(focusedInputCountAtom) > 0;
}
