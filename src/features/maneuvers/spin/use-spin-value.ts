import {
  type DerivedValue,
  interpolate,
  type SharedValue,
  useDerivedValue,
} from 'react-native-reanimated';

import type { SpinKeyframe } from '@/content/maneuver-schema';

export interface SpinTimeline {
  keyframes: SpinKeyframe[];
  progress: SharedValue<number>;
}

export function useSpinValue(
  { keyframes, progress }: SpinTimeline,
  name: Exclude<keyof SpinKeyframe, 'id' | 'progress'>,
): DerivedValue<number> {
  const stops = keyframes.map((keyframe) => keyframe.progress);
  const values = keyframes.map((keyframe) => keyframe[name]);
  return useDerivedValue(() => interpolate(progress.get(), stops, values, 'clamp'));
}
