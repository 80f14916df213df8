import { useAtomValue } from 'jotai';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { MAX_ZOOM } from '@/domain/desktop-viewport';
import type { Settings } from '@/domain/settings';
import type { Desktop } from '@/sessions/rdp/desktop';
import { useAppContext } from '@/state/app-context';
import { settingsAtom, updateSettings } from '@/state/settings';
import { GestureGuide } from './gesture-guide';

const ZOOM_STEP = 0.5;
const MODE_OPTIONS = [
  { value: 'touch', title: 'Touch' },
  { value: 'trackpad', title: 'Trackpad' },
] as const;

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
      subtitle="See this again under Pointer mode."
      trailing={<Button title="Got it" size="small" onPress={dismissGuide} />}
      onClose={dismissGuide}
    >
      <PointerModes />
    </Sheet>
  );
}

export function PointerSheet(props: { desktop: Desktop; onClose: () => void }): ReactElement {
  const { state, screen } = props.desktop;
  const { zoom } = useAtomValue(state.viewportAtom);
  const stepCount = zoom / ZOOM_STEP;

  const zoomStepper = (
    <View className="flex-row items-center">
      <IconButton
        label="Zoom out"
        icon={Minus}
        disabled={zoom <= 1}
        onPress={() => screen.setZoom((Math.ceil(stepCount) - 1) * ZOOM_STEP)}
      />
      <Text variant="label" className="min-w-12 text-center">
        {zoom <= 1 ? 'Fit' : `${Math.round(zoom * 100)}%`}
      </Text>
      <IconButton
        label="Zoom in"
        icon={Plus}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => screen.setZoom((Math.floor(stepCount) + 1) * ZOOM_STEP)}
      />
    </View>
  );

  return (
    <Sheet
      title="Pointer mode"
      subtitle="A mouse or trackpad works in either mode."
      trailing={<Button title="Done" size="small" onPress={props.onClose} />}
      onClose={props.onClose}
    >
      <PointerModes />
      <Card>
        <Row title="Zoom" trailing={zoomStepper} className="py-1 pr-1" />
      </Card>
    </Sheet>
  );
}

function PointerModes(): ReactElement {
  const context = useAppContext();
  const toast = useToast();
  const mode = useAtomValue(settingsAtom).rdpPointerMode;

  function changeMode(rdpPointerMode: Settings['rdpPointerMode']): void {
    updateSettings(context, { rdpPointerMode }).catch(() =>
      toast.showError('The pointer mode couldn’t be saved. Check this device’s free storage.'),
    );
  }

  return (
    <View className="gap-3">
      <SegmentedControl
        label="Pointer mode"
        options={MODE_OPTIONS}
        value={mode}
        onValueChange={changeMode}
      />
      <GestureGuide mode={mode} />
    </View>
  );
}
