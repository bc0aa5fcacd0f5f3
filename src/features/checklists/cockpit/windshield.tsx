import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { illustrationColors as colors } from '@/theme/illustration-colors';

import type { RunPlan } from '../rules/run-plan';
import { Landscape, LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH } from './landscape';
import type { Attitude } from './use-attitude';

const GLARESHIELD_HEIGHT = 30;
const POINTS_PER_PITCH_DEG = 2.6;
const PHONE_WIDTH = 430;

interface WindshieldProps {
  plan: RunPlan;
  attitude: Attitude;
  hasSmoke: boolean;
}

/** Fills its parent with the view outside, above the glareshield. */
export function Windshield({ plan, attitude, hasSmoke }: WindshieldProps): ReactElement {
  const baseScale = Math.max(1, useWindowDimensions().width / PHONE_WIDTH);
  const { pitchDeg, bankDeg, descent } = attitude;
  const landscapeStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${-bankDeg.get()}deg` },
      { translateY: pitchDeg.get() * POINTS_PER_PITCH_DEG },
      { scale: baseScale * (1 + descent.get() * 0.7) },
    ],
  }));

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <Animated.View style={[styles.landscape, landscapeStyle]}>
        <Landscape scene={plan.scene} isOverWater={plan.isOverWater} />
      </Animated.View>
      {hasSmoke && (
        <Animated.View entering={FadeIn.duration(2000)} style={StyleSheet.absoluteFill}>
          <LinearGradient
            colors={[`${colors.ink}B0`, `${colors.storm}A0`, `${colors.orange}90`]}
            locations={[0, 0.7, 1]}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
      {/* Keeps the white title legible however far the horizon rises. */}
      <LinearGradient
        colors={[
          hasSmoke ? colors.ink : colors.skyDeep,
          `${hasSmoke ? colors.ink : colors.skyDeep}00`,
        ]}
        locations={[0.45, 1]}
        style={styles.titleScrim}
      />
      <Svg
        width="100%"
        height={GLARESHIELD_HEIGHT}
        viewBox="0 0 400 30"
        preserveAspectRatio="none"
        style={styles.glareshield}
      >
        <Path d="M0 20 Q200 -20 400 20 V30 H0 Z" fill={colors.panelEdge} />
        <Path d="M0 31 Q200 -7 400 31 Z" fill={colors.panel} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: {
    position: 'absolute',
    left: '50%',
    bottom: '32%',
    width: LANDSCAPE_WIDTH,
    height: LANDSCAPE_HEIGHT,
    marginLeft: -LANDSCAPE_WIDTH / 2,
    marginBottom: -LANDSCAPE_HEIGHT / 2,
  },
  titleScrim: { height: '45%' },
  glareshield: { position: 'absolute', bottom: -1 },
});
