import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { progressTiming } from '@/theme/motion';

/** Limits `value` to the range 0 to 1. NaN, as from 0 / 0, becomes 0. */
export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value || 0));
}

/** Animates from 0 on mount, then follows `fraction`. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, progressTiming));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
