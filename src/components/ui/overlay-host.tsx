import { PortalHost } from '@rn-primitives/portal';
import { useId, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogProvider } from './dialogs';
import { SheetStackContext } from './sheet-stack';
import { ToastProvider } from './toast';

interface OverlayHostProps {
  /** Sheets keep their state but cannot be seen or focused, and toasts are not shown. */
  areOverlaysHidden?: boolean;
  children: ReactNode;
}

/** Draws the sheets, dialogs and toasts of `children` above them. */
export function OverlayHost({
  areOverlaysHidden = false,
  children,
}: OverlayHostProps): ReactElement {
  const portalHostName = useId();
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(
    () => ({ portalHostName, isHidden: areOverlaysHidden, sheetIds, setSheetIds }),
    [portalHostName, areOverlaysHidden, sheetIds],
  );

  return (
    <SheetStackContext value={stack}>
      <ToastProvider isMuted={areOverlaysHidden}>
        <DialogProvider>
          <View aria-hidden={sheetIds.length > 0} collapsable={false} className="flex-1">
            {children}
          </View>
          <View
            style={[StyleSheet.absoluteFill, styles.sheets, areOverlaysHidden && styles.hidden]}
          >
            <PortalHost name={portalHostName} />
          </View>
        </DialogProvider>
      </ToastProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  sheets: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
