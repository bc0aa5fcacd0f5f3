import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { CockpitControl } from '@/content/aircraft-schema';
import { illustrationColors as colors } from '@/theme/illustration-colors';
import { slideSpring } from '@/theme/motion';

export const FACE_SIZE = 44;
const VIEW_BOX = '-22 -22 44 44';
const ROTARY_SWEEP_DEG = 120;
const HANDLE_COLORS = { red: colors.red, blue: colors.blue, white: colors.metalLight };

interface ControlArtwork {
  renderBase: (positionCount: number) => ReactElement;
  renderHandle: (color: string) => ReactElement;
  defaultColor: string;
  /** How the handle moves between the first and the last position. */
  travel: { y?: number; rotationDeg?: number; scale?: number };
}

const ARTWORK: Record<CockpitControl['type'], ControlArtwork> = {
  switch: {
    renderBase: () => (
      <Rect
        x={-14}
        y={-21}
        width={28}
        height={42}
        rx={7}
        fill={colors.black}
        stroke={colors.metal}
      />
    ),
    renderHandle: (color) => (
      <G>
        <Rect x={-10.5} y={-9} width={21} height={18} rx={4.5} fill={color} />
        <Path
          d="M-5 -3 H5 M-5 0.5 H5 M-5 4 H5"
          stroke={colors.black}
          opacity={0.22}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </G>
    ),
    defaultColor: colors.metalLight,
    travel: { y: 17 },
  },
  rotary: {
    renderBase: (positionCount) => (
      <G>
        <Circle r={21} fill={colors.black} stroke={colors.metal} />
        {Array.from({ length: positionCount }, (_, index) => (
          <Circle
            key={index}
            cy={-17.5}
            r={1.4}
            fill={colors.panelLabel}
            transform={`rotate(${(index / (positionCount - 1) - 0.5) * ROTARY_SWEEP_DEG})`}
          />
        ))}
      </G>
    ),
    renderHandle: (color) => (
      <G>
        <Circle r={12.5} fill={colors.metal} />
        <Path d="M0 -16 L5 -7 V12 Q0 16 -5 12 V-7 Z" fill={color} />
      </G>
    ),
    defaultColor: colors.concrete,
    travel: { rotationDeg: ROTARY_SWEEP_DEG },
  },
  knob: {
    renderBase: () => (
      <G>
        <Circle cy={-5} r={16} fill={colors.black} stroke={colors.metal} />
        <Rect x={-3} y={-14} width={6} height={16} rx={3} fill={colors.concrete} />
      </G>
    ),
    renderHandle: (color) => (
      <G>
        <Circle r={14} fill={color} stroke={colors.black} />
        <Ellipse cx={-4} cy={-5} rx={6} ry={4} fill={colors.white} opacity={0.3} />
      </G>
    ),
    defaultColor: colors.storm,
    travel: { y: 11, scale: 0.2 },
  },
  lever: {
    renderBase: (positionCount) => (
      <G>
        <Rect
          x={-5}
          y={-21}
          width={10}
          height={42}
          rx={5}
          fill={colors.black}
          stroke={colors.metal}
        />
        {Array.from({ length: positionCount }, (_, index) => (
          <Rect
            key={index}
            x={9}
            y={(index / (positionCount - 1) - 0.5) * 28 - 0.7}
            width={7}
            height={1.4}
            fill={colors.concrete}
          />
        ))}
      </G>
    ),
    renderHandle: (color) => (
      <G>
        <Rect x={-14} y={-6} width={28} height={12} rx={5} fill={color} stroke={colors.black} />
        <Rect x={-9} y={-3.5} width={18} height={2.5} rx={1} fill={colors.white} opacity={0.35} />
      </G>
    ),
    defaultColor: colors.storm,
    travel: { y: 28 },
  },
  button: {
    renderBase: () => <Circle r={18} fill={colors.black} stroke={colors.metal} />,
    renderHandle: (color) => (
      <G>
        <Circle r={12} fill={color} />
        <Circle r={8} fill={colors.black} opacity={0.35} />
      </G>
    ),
    defaultColor: colors.concrete,
    travel: { scale: 0.35 },
  },
  pedals: {
    renderBase: () => (
      <Rect
        x={-21}
        y={-19}
        width={42}
        height={38}
        rx={7}
        fill={colors.black}
        stroke={colors.metal}
      />
    ),
    renderHandle: (color) => (
      <G>
        <Rect x={-15} y={-11} width={13} height={22} rx={3} fill={color} />
        <Rect x={2} y={-11} width={13} height={22} rx={3} fill={color} />
        <Path d="M-15 -5 H15 M-15 0 H15 M-15 5 H15" stroke={colors.black} strokeWidth={1.4} />
      </G>
    ),
    defaultColor: colors.concrete,
    travel: { rotationDeg: -24 },
  },
};

export function ControlFace({
  control,
  position,
}: {
  control: CockpitControl;
  position: string;
}): ReactElement {
  const { renderBase, renderHandle, defaultColor, travel } = ARTWORK[control.type];
  const { y = 0, rotationDeg = 0, scale = 0 } = travel;
  const targetOffset = control.positions.indexOf(position) / (control.positions.length - 1) - 0.5;
  const offset = useDerivedValue(() => withSpring(targetOffset, slideSpring));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: offset.get() * y },
      { rotate: `${offset.get() * rotationDeg}deg` },
      { scale: 1 + offset.get() * scale },
    ],
  }));

  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={FACE_SIZE} height={FACE_SIZE} viewBox={VIEW_BOX}>
        {renderBase(control.positions.length)}
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, handleStyle]}>
        <Svg width={FACE_SIZE} height={FACE_SIZE} viewBox={VIEW_BOX}>
          {renderHandle(control.color ? HANDLE_COLORS[control.color] : defaultColor)}
        </Svg>
      </Animated.View>
    </View>
  );
}
