import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to 1 repeatedly while Home is in front. Otherwise it rests at 1. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(1);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFocused || isMotionReduced) {
      return undefined;
    }
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(progress);
      progress.set(1);
    };
  }, [durationMs, isFocused, isMotionReduced, progress]);

  return progress;
}
