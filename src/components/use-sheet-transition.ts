import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { exitTiming } from '@/theme/motion';

interface SheetTransition {
  /** Stays true until the exit animation ends. */
  isMounted: boolean;
  /** 0 when hidden. The panel raises it to 1 once its modal is presented. */
  progress: SharedValue<number>;
}

export function useSheetTransition(visible: boolean, onDismissed?: () => void): SheetTransition {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted || visible) return;
    progress.set(
      withTiming(0, exitTiming, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [visible, isMounted, progress]);

  const wasMounted = useRef(isMounted);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (wasMounted.current && !isMounted) notifyDismissed();
    wasMounted.current = isMounted;
  }, [isMounted]);

  return { isMounted, progress };
}
