import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { AircraftSymbol } from '../aircraft-symbol';
import type { Point } from '../svg-geometry';

interface AircraftPose extends Point {
  headingDeg: number;
}

interface MovingAircraftProps {
  /** In the pixels of the parent view. */
  pose: DerivedValue<AircraftPose>;
  size?: number;
}

/** Moves by a view transform on the UI thread, so the drawing under it is not redrawn. */
export function MovingAircraft({ pose, size = 30 }: MovingAircraftProps): ReactElement {
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, headingDeg } = pose.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${headingDeg.toFixed(1)}deg` }],
    };
  });
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: -size / 2, top: -size / 2, pointerEvents: 'none' },
        poseStyle,
      ]}
    >
      <Svg width={size} height={size} viewBox="-17 -17 34 34">
        <AircraftSymbol />
      </Svg>
    </Animated.View>
  );
}
