import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from './use-loop-progress';

const LOOP_DURATION_MS = 7_000;

/** Two windows and a pointer that drifts over the front one. `height` scales the drawing. */
export function DesktopIllustration({ height }: { height: number }): ReactElement {
  const progress = useLoopProgress(LOOP_DURATION_MS);
  const pointerStyle = useAnimatedStyle(() => {
    const angle = progress.get() * 2 * Math.PI;
    return {
      transform: [
        { translateX: (Math.cos(angle) - 1) * height * 0.14 },
        { translateY: Math.sin(2 * angle) * height * 0.05 },
      ],
    };
  });

  return (
    <View className="flex-1 bg-[#1e1f4f]">
      <View className="absolute left-[12%] top-[15%] h-[47%] w-[48%] overflow-hidden rounded-md bg-white/20">
        <View className="h-2 bg-white/40" />
      </View>
      <View className="absolute left-[38%] top-[32%] h-[42%] w-[46%] overflow-hidden rounded-md bg-[#dfe8ff]">
        <View className="h-2 bg-[#8fb1ff]" />
      </View>
      <View className="absolute inset-x-0 bottom-0 h-[13%] bg-white/15" />
      <Animated.View style={[{ position: 'absolute', left: '61%', top: '49%' }, pointerStyle]}>
        <MousePointer2 size={20} color="#14213a" fill="#ffffff" strokeWidth={1.8} />
      </Animated.View>
    </View>
  );
}
