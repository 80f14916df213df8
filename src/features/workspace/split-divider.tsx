import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Divider } from '@/domain/split-layout';
import { PANE_GAP } from './workspace-geometry';

const TOUCH_THICKNESS = 44;

/** Moves the touch area of a horizontal divider up, off the header of the pane below it. */
const HEADER_CLEARANCE = 12;

const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SplitDividerProps {
  divider: Divider;
  onRatioChange: (ratio: number) => void;
}

/** The grip in the middle of a divider. Its touch area is short, to leave the panes' edges usable. */
export function SplitDivider({ divider, onRatioChange }: SplitDividerProps): ReactElement {
  const { direction, frame, ratio, sharedLength } = divider;
  const isVertical = direction === 'vertical';
  const startRatio = useSharedValue(ratio);
  const width = isVertical ? TOUCH_THICKNESS : 2 * TOUCH_THICKNESS;
  const height = isVertical ? 2 * TOUCH_THICKNESS : TOUCH_THICKNESS;
  const upwardShift = isVertical ? 0 : HEADER_CLEARANCE;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(() => startRatio.set(ratio))
    .onUpdate(({ translationX, translationY }) =>
      onRatioChange(startRatio.get() + (isVertical ? translationX : translationY) / sharedLength),
    );

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={isVertical ? 'Pane width' : 'Pane height'}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(ratio * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onRatioChange(
            ratio + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP,
          )
        }
        collapsable={false}
        className="absolute items-center justify-center"
        style={{
          left: frame.left + (frame.width - width) / 2,
          top: frame.top + (frame.height - height) / 2 - upwardShift,
          paddingTop: 2 * upwardShift,
          width,
          height,
        }}
      >
        <View
          className="rounded-full bg-muted/70"
          style={
            isVertical ? { width: PANE_GAP - 2, height: 36 } : { width: 36, height: PANE_GAP - 2 }
          }
        />
      </View>
    </GestureDetector>
  );
}
