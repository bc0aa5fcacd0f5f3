import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computeAngleDifferenceDeg, convertToDegrees, type VorIndication } from '@/aviation';
import type { AnimatedNumber } from '@/components/animated-number';
import { VorIndicator } from '@/components/instruments/vor-indicator';

import { useSmoothedValue } from '../flight/use-simulation';
import { useInstrumentSize } from '../use-instrument-size';

interface ObsIndicatorProps {
  /** Continuous rather than wrapped. */
  courseDeg: number;
  deflectionDots: AnimatedNumber;
  flag: VorIndication['flag'];
  /** Receives whole degrees. */
  onTurn: (changeDeg: number) => void;
}

/** A VOR indicator whose card turns with a finger. */
export function ObsIndicator({
  courseDeg,
  deflectionDots,
  flag,
  onTurn,
}: ObsIndicatorProps): ReactElement {
  const size = useInstrumentSize();
  const smoothedCourseDeg = useSmoothedValue(courseDeg);
  const touchAngleDeg = useSharedValue(0);

  function computeTouchAngleDeg({ x, y }: { x: number; y: number }): number {
    'worklet';
    return Math.round(convertToDegrees(Math.atan2(x - size / 2, size / 2 - y)));
  }

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => touchAngleDeg.set(computeTouchAngleDeg(event)))
    .onUpdate((event) => {
      const angleDeg = computeTouchAngleDeg(event);
      // Turning the card clockwise brings a lower course to the top.
      const changeDeg = computeAngleDifferenceDeg(angleDeg, touchAngleDeg.get());
      touchAngleDeg.set(angleDeg);
      if (changeDeg !== 0) scheduleOnRN(onTurn, changeDeg);
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <VorIndicator
          size={size}
          courseDeg={smoothedCourseDeg}
          deflectionDots={deflectionDots}
          flag={flag}
        />
      </View>
    </GestureDetector>
  );
}
