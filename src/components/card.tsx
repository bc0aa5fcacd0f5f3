import { cva, cx } from 'class-variance-authority';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tone } from '@/theme/colors';
import { borderClasses, fillClasses, filledBorderClasses, tintClasses } from '@/theme/tone-classes';

import { usePressProgress } from './use-press-progress';

const PRESSED_SCALE = 0.97;

const getCardClasses = cva('rounded-card border-2 border-b-4', {
  variants: { padding: { none: 'overflow-hidden', compact: 'p-3', regular: 'p-4' } },
  defaultVariants: { padding: 'regular' },
});

interface CardAppearance {
  /** Tints the card and colours its border. */
  tone?: Tone;
  /** Uses the tone's fill instead of its tint. */
  filled?: boolean;
  padding?: 'none' | 'compact' | 'regular';
}

function getSurfaceClasses({ tone, filled }: CardAppearance): string {
  if (!tone) return 'border-border border-b-edge bg-card';
  if (filled) return cx(fillClasses[tone], filledBorderClasses[tone]);
  return cx(tintClasses[tone], borderClasses[tone]);
}

export function Card({
  tone,
  filled,
  padding,
  className,
  ...viewProps
}: CardAppearance & ViewProps): ReactElement {
  return (
    <View
      className={getCardClasses({
        padding,
        className: [getSurfaceClasses({ tone, filled }), className],
      })}
      {...viewProps}
    />
  );
}

interface PressableCardProps extends CardAppearance, Omit<PressableProps, 'children' | 'style'> {
  /** Accessibility label. */
  label: string;
  /** Lays out the children; `className` positions the card in its parent. */
  contentClassName?: string;
  children: ReactNode;
}

export function PressableCard({
  label,
  tone,
  filled,
  padding,
  contentClassName,
  children,
  ...pressableProps
}: PressableCardProps): ReactElement {
  const { progress, pressHandlers } = usePressProgress();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - progress.get() * (1 - PRESSED_SCALE) }],
  }));
  return (
    <Pressable role="button" aria-label={label} {...pressHandlers} {...pressableProps}>
      <Animated.View style={[{ flexGrow: 1 }, scaleStyle]}>
        <Card
          tone={tone}
          filled={filled}
          padding={padding}
          className={cx('grow', contentClassName)}
        >
          {children}
        </Card>
      </Animated.View>
    </Pressable>
  );
}
