import { cx } from 'class-variance-authority';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';
import { NARROW_MAX_FONT_SCALE } from '@/theme/typography';

import { Text } from './text';

interface GradientBannerProps {
  tone?: Tone;
  /** Small capitals above the title. */
  overline?: string;
  title?: string;
  subtitle?: string;
  /** Shown on the right, over a lighter disc. */
  illustration?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function GradientBanner({
  tone = 'primary',
  overline,
  title,
  subtitle,
  illustration,
  className,
  children,
}: GradientBannerProps): ReactElement {
  const { edge, fill } = useThemeColors()[tone];
  // The dark text of these two tones needs a background no darker than the fill.
  const hasDarkText = tone === 'warning' || tone === 'streak';
  return (
    <View className={cx('flex-row items-center overflow-hidden rounded-banner', className)}>
      <LinearGradient
        colors={[hasDarkText ? fill : edge, fill]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 gap-1 p-4">
        {overline ? (
          <Text variant="label" onFill={tone}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text variant="title" onFill={tone} maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" weight="bold" onFill={tone}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {illustration ? (
        <View className="-ml-2 justify-center py-1 pr-2">
          <View className="absolute -left-4 h-48 w-48 rounded-full bg-on-primary opacity-15" />
          {illustration}
        </View>
      ) : null}
    </View>
  );
}
