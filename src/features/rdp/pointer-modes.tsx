import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import { useAppContext } from '@/state/app-context';
import { settingsAtom, updateSettings } from '@/state/settings';
import { GestureGuide } from './gesture-guide';

const MODE_OPTIONS = [
  { value: 'touch', title: 'Touch' },
  { value: 'trackpad', title: 'Trackpad' },
] as const;

/** The choice of pointer mode, with `trailing` beside it, above the chosen mode's gestures. */
export function PointerModes({ trailing }: { trailing?: ReactNode }): ReactElement {
  const context = useAppContext();
  const runWithFailureToast = useFailureToast();
  const mode = useAtomValue(settingsAtom).rdpPointerMode;

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SegmentedControl
            label="Pointer mode"
            options={MODE_OPTIONS}
            value={mode}
            onValueChange={(rdpPointerMode) =>
              void runWithFailureToast(() => updateSettings(context, { rdpPointerMode }))
            }
          />
        </View>
        {trailing}
      </View>
      <GestureGuide mode={mode} />
    </View>
  );
}
