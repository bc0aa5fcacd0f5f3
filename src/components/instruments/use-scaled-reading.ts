import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { AnimatedNumber } from '../animated-number';

interface Scale {
  factor: number;
  offset?: number;
  /** Limits of the result, which are the instrument's mechanical stops. */
  min?: number;
  max?: number;
}

/** Maps a reading to an angle or distance: `reading * factor + offset`. */
export function useScaledReading(
  reading: AnimatedNumber,
  { factor, offset = 0, min = -Infinity, max = Infinity }: Scale,
): DerivedValue<number> {
  return useDerivedValue(() => {
    const value = typeof reading === 'number' ? reading : reading.get();
    return Math.min(max, Math.max(min, value * factor + offset));
  });
}
