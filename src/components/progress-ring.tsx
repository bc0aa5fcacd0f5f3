import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';

import { Text } from './text';
import { clampFraction, useAnimatedFraction } from './use-animated-fraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** Accessibility label. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
  /** Replaces the percentage in the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  value,
  tone = 'primary',
  size = 84,
  strokeWidth = size / 8,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useThemeColors();
  const fraction = clampFraction(value);
  const percent = Math.round(fraction * 100);
  const animatedFraction = useAnimatedFraction(fraction);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[tone].fill}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <Text
          variant={size < 80 ? 'small' : 'heading'}
          weight="black"
          maxFontSizeMultiplier={1.1}
          tabular
        >
          {percent}%
        </Text>
      )}
    </View>
  );
}
