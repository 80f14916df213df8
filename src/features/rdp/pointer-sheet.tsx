import { useAtomValue } from 'jotai';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { MAX_ZOOM } from '@/domain/desktop-viewport';
import type { Desktop } from '@/sessions/rdp/desktop';
import { PointerModes } from './pointer-modes';

const ZOOM_STEP = 0.5;

interface PointerSheetProps {
  desktop: Desktop;
  onClose: () => void;
}

export function PointerSheet({ desktop, onClose }: PointerSheetProps): ReactElement {
  const { isShort } = useLayout();
  const zoomStepper = <ZoomStepper desktop={desktop} />;

  return (
    <Sheet
      title="Pointer mode"
      subtitle="A mouse works in either mode."
      trailing={<Button title="Done" size="small" onPress={onClose} />}
      onClose={onClose}
    >
      <PointerModes trailing={isShort && zoomStepper} />
      {!isShort && zoomStepper}
    </Sheet>
  );
}

function ZoomStepper({ desktop: { state, screen } }: { desktop: Desktop }): ReactElement {
  const { zoom } = useAtomValue(state.viewportAtom);
  const stepCount = zoom / ZOOM_STEP;

  return (
    <View className="flex-row items-center justify-between gap-3 rounded-button bg-card pl-4 pr-1">
      <Text variant="label">Zoom</Text>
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
    </View>
  );
}
