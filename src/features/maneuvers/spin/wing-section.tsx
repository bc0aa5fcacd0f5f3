import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { DeferredContent } from '@/components/deferred-content';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { LiveReadout } from '../player/live-readout';

const SVG_PROPS = { width: 120, height: 60, viewBox: '-60 -30 120 60' };
const AIRFOIL_PATH = 'M-34 0c0-10 22-13 68 1C0 4-34 8-34 0Z';
const EDDIES_PATH = 'M-12-12a4 4 0 1 1 5 2M5-11a5.5 5.5 0 1 1 7 3M24-8a7 7 0 1 1 9 4';

interface WingSectionProps {
  label: string;
  angleOfAttackDeg: DerivedValue<number>;
  criticalAngleOfAttackDeg: number;
}

function AirfoilDrawing({
  angleOfAttackDeg,
  criticalAngleOfAttackDeg,
}: Omit<WingSectionProps, 'label'>): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleOfAttackDeg.get()}deg` }],
  }));
  const stallStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      angleOfAttackDeg.get() - criticalAngleOfAttackDeg,
      [-1, 0],
      [0, 1],
      'clamp',
    ),
  }));
  return (
    <>
      <Svg {...SVG_PROPS}>
        <Path
          d="M-58-14h14m-4-3 4 3-4 3M-58 0h14m-4-3 4 3-4 3M-58 14h14m-4-3 4 3-4 3"
          stroke={paint.highlight}
          strokeWidth={1.5}
          fill="none"
        />
        <Path d="M-40 0H58" stroke={paint.metal} strokeDasharray={[3, 3]} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg {...SVG_PROPS}>
          <Path d={AIRFOIL_PATH} fill={paint.green} />
        </Svg>
        <Animated.View style={[StyleSheet.absoluteFill, stallStyle]}>
          <Svg {...SVG_PROPS}>
            <Path d={AIRFOIL_PATH} fill={paint.red} stroke={paint.red} />
            <Path
              d={EDDIES_PATH}
              stroke={paint.white}
              strokeWidth={1.5}
              strokeLinecap="round"
              fill="none"
            />
          </Svg>
        </Animated.View>
      </Animated.View>
    </>
  );
}

/** An airfoil in the relative wind. Past the critical angle it turns red and sheds eddies. */
export function WingSection({
  label,
  angleOfAttackDeg,
  criticalAngleOfAttackDeg,
}: WingSectionProps): ReactElement {
  const text = useDerivedValue(() => {
    const state = angleOfAttackDeg.get() >= criticalAngleOfAttackDeg ? 'stalled' : 'flying';
    return `${label} ${Math.round(angleOfAttackDeg.get())}° ${state}`;
  });

  return (
    <View
      className="flex-1 items-center rounded-xl pb-1"
      style={{ backgroundColor: paint.panelInset }}
    >
      <View style={{ width: SVG_PROPS.width, height: SVG_PROPS.height }}>
        <DeferredContent>
          <AirfoilDrawing
            angleOfAttackDeg={angleOfAttackDeg}
            criticalAngleOfAttackDeg={criticalAngleOfAttackDeg}
          />
        </DeferredContent>
      </View>
      <LiveReadout label={`${label} angle of attack`} text={text} />
    </View>
  );
}
