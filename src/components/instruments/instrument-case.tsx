import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { useAnimatedNumber, type AnimatedNumber } from '../animated-number';

/** Instruments are drawn in a square of this many units, with the origin at its centre. */
const CASE_UNITS = 200;

const SizeContext = createContext(CASE_UNITS);

interface InstrumentCaseProps {
  /** Accessibility label. */
  label: string;
  size: number;
  children: ReactNode;
}

/** The round bezel. Its children are layers, stacked in order. */
export function InstrumentCase({ label, size, children }: InstrumentCaseProps): ReactElement {
  return (
    <SizeContext value={size}>
      <View
        accessible
        role="img"
        aria-label={label}
        pointerEvents="none"
        style={{
          width: size,
          height: size,
          borderRadius: size / 2,
          overflow: 'hidden',
          backgroundColor: paint.gauge,
        }}
      >
        {children}
        <StaticLayer>
          <Circle r={98.5} stroke={paint.panelEdge} strokeWidth={5} fill="none" />
          <Circle r={95.5} stroke={paint.metal} strokeWidth={2} fill="none" />
        </StaticLayer>
      </View>
    </SizeContext>
  );
}

interface StaticLayerProps {
  /** Extent in case units. A layer that slides needs more than the case shows. */
  width?: number;
  height?: number;
  children: ReactNode;
}

export function StaticLayer({
  width = CASE_UNITS,
  height = CASE_UNITS,
  children,
}: StaticLayerProps): ReactElement {
  const scale = useContext(SizeContext) / CASE_UNITS;
  return (
    <View
      style={{
        position: 'absolute',
        left: ((CASE_UNITS - width) / 2) * scale,
        top: ((CASE_UNITS - height) / 2) * scale,
        width: width * scale,
        height: height * scale,
      }}
    >
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

interface MovingLayerProps {
  rotationDeg?: AnimatedNumber;
  /** Offsets in case units, along the rotated axes. */
  offsetX?: AnimatedNumber;
  offsetY?: AnimatedNumber;
  children: ReactNode;
}

/** Moves its child layers with a view transform, so their SVG is never redrawn. */
export function MovingLayer({
  rotationDeg = 0,
  offsetX = 0,
  offsetY = 0,
  children,
}: MovingLayerProps): ReactElement {
  const scale = useContext(SizeContext) / CASE_UNITS;
  const rotation = useAnimatedNumber(rotationDeg);
  const x = useAnimatedNumber(offsetX);
  const y = useAnimatedNumber(offsetY);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${rotation.get().toFixed(2)}deg` },
      { translateX: x.get() * scale },
      { translateY: y.get() * scale },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
  );
}
