import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAppContext } from '@/state/app-context';
import { settingsAtom, updateSettings } from '@/state/settings';
import { PointerModes } from './pointer-modes';

/** Appears over the first desktop that opens, until the user dismisses it. */
export function FirstGestureGuide(): ReactElement | null {
  const context = useAppContext();
  const { rdpGuideDismissed } = useAtomValue(settingsAtom);
  const [isClosed, setIsClosed] = useState(false);
  if (rdpGuideDismissed || isClosed) {
    return null;
  }

  function dismissGuide(): void {
    setIsClosed(true);
    // After a failed write the guide appears once more, which needs no message.
    updateSettings(context, { rdpGuideDismissed: true }).catch(() => undefined);
  }

  return (
    <Sheet
      title="Using the remote desktop"
      subtitle="Find this again in the toolbar."
      trailing={<Button title="Got it" size="small" onPress={dismissGuide} />}
      onClose={dismissGuide}
    >
      <PointerModes />
    </Sheet>
  );
}
