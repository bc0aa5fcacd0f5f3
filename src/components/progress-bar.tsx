import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';

import { clampFraction, useAnimatedFraction } from './use-animated-fraction';

interface ProgressBarProps {
  /** Accessibility label. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  /** Position of the pass mark, from 0 to 1. */
  passMark?: number;
  height?: number;
  /** Uses a dark track, for a bar on a banner or a filled card. */
  onFill?: boolean;
  className?: string;
}

export function ProgressBar({
  label,
  value,
  tone = 'primary',
  passMark,
  height = 12,
  onFill = false,
  className,
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const fraction = clampFraction(value);
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className={className}
    >
      <View
        className="overflow-hidden rounded-full"
        style={{ height, backgroundColor: onFill ? colors.scrim : colors.track }}
      >
        <Animated.View
          style={[
            { height, borderRadius: height / 2, backgroundColor: colors[tone].fill },
            widthStyle,
          ]}
        />
        {passMark !== undefined && (
          <View
            className="absolute h-full w-0.5 bg-foreground"
            style={{ left: `${passMark * 100}%` }}
          />
        )}
      </View>
    </View>
  );
}
