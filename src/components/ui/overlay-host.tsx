import { PortalHost } from '@rn-primitives/portal';
import { useId, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DialogProvider } from './dialogs';
import { SheetStackContext } from './sheet-stack';
import { ToastProvider } from './toast';

/** Draws the sheets, dialogs and toasts of `children` above them. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const portalHostName = useId();
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(
    () => ({ portalHostName, sheetIds, setSheetIds }),
    [portalHostName, sheetIds],
  );

  return (
    <SheetStackContext value={stack}>
      <ToastProvider>
        <DialogProvider>
          <View aria-hidden={sheetIds.length > 0} collapsable={false} className="flex-1">
            {children}
          </View>
          <PortalHost name={portalHostName} />
        </DialogProvider>
      </ToastProvider>
    </SheetStackContext>
  );
}
