import { createContext, use, useEffect, useId, type Dispatch, type SetStateAction } from 'react';

export interface SheetStack {
  portalHostName: string;
  isHidden: boolean;
  /** The open sheets, the topmost last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  const stack = use(SheetStackContext);
  if (!stack) {
    throw new Error('useSheetStack must be called below OverlayHost');
  }
  return stack;
}

/** Keeps the calling sheet in the stack while it is mounted, and returns whether it is topmost. */
export function useIsTopSheet(): boolean {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = useSheetStack();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return !sheetIds.includes(sheetId) || sheetIds.at(-1) === sheetId;
}
