import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { pressTiming } from '@/theme/motion';

interface PressProgress {
  /** 0 when released, 1 when pressed. */
  progress: SharedValue<number>;
  pressHandlers: { onPressIn: () => void; onPressOut: () => void };
}

export function usePressProgress(): PressProgress {
  const progress = useSharedValue(0);
  return {
    progress,
    pressHandlers: {
      onPressIn: () => progress.set(withTiming(1, pressTiming)),
      onPressOut: () => progress.set(withTiming(0, pressTiming)),
    },
  };
}
