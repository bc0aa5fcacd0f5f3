import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';

const INSET = 8;
const MAX_MARKER_COUNT = 16;

interface TrendLineProps {
  /** Accessibility label. */
  label: string;
  /** Oldest first. */
  values: readonly number[];
  min?: number;
  max?: number;
  /** Draws a dashed line at this value. */
  passMark?: number;
  tone?: Tone;
  height?: number;
}

export function TrendLine({
  label,
  values,
  min = 0,
  max = 100,
  passMark,
  tone = 'primary',
  height = 96,
}: TrendLineProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const computeX = (index: number): number =>
    values.length === 1 ? width / 2 : INSET + (index / (values.length - 1)) * (width - 2 * INSET);
  const computeY = (value: number): number =>
    height - INSET - ((value - min) / (max - min || 1)) * (height - 2 * INSET);
  const points = values.map((value, index) => `${computeX(index)},${computeY(value)}`).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && values.length > 0 && (
        <Svg width={width} height={height}>
          <Polygon
            points={`${computeX(0)},${height} ${points} ${computeX(values.length - 1)},${height}`}
            fill={colors[tone].tint}
          />
          {passMark !== undefined && (
            <Line
              x1={0}
              x2={width}
              y1={computeY(passMark)}
              y2={computeY(passMark)}
              stroke={colors.muted}
              strokeWidth={1.5}
              strokeDasharray="4 5"
            />
          )}
          <Polyline
            points={points}
            fill="none"
            stroke={colors[tone].fill}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {values.length <= MAX_MARKER_COUNT &&
            values.map((value, index) => (
              <Circle
                key={index}
                cx={computeX(index)}
                cy={computeY(value)}
                r={4}
                fill={colors.card}
                stroke={colors[tone].fill}
                strokeWidth={3}
              />
            ))}
        </Svg>
      )}
    </View>
  );
}
