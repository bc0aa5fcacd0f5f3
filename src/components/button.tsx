import { cva, cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';
import { edgeClasses, fillClasses } from '@/theme/tone-classes';

import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { usePressProgress } from './use-press-progress';

const SINK_DISTANCE = 2;

// The face is 4 shorter than the button; the bottom edge shows in the remainder.
const getFaceClasses = cva('grow flex-row items-center justify-center gap-2 rounded-button py-1', {
  variants: {
    size: { large: 'min-h-12 px-5', small: 'min-h-10 px-4' },
    surface: {
      filled: '',
      outline: 'border-2 border-border bg-card',
      ghost: '',
      disabled: 'bg-track',
    },
  },
});

interface ButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  tone?: Tone;
  variant?: 'filled' | 'outline' | 'ghost';
  size?: 'large' | 'small';
  icon?: IconSource;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  tone = 'primary',
  variant = 'filled',
  size = 'large',
  icon,
  loading = false,
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { progress, pressHandlers } = usePressProgress();
  const sinkStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * SINK_DISTANCE }],
  }));

  const surface = disabled && variant === 'filled' ? 'disabled' : variant;
  const isFilled = surface === 'filled';
  const enabledColor = isFilled ? colors[tone].onFill : colors[tone].text;
  const contentColor = disabled ? colors.muted : enabledColor;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={cx('pb-1', className)}
      {...pressHandlers}
      {...pressableProps}
    >
      {surface !== 'ghost' && (
        <View
          className={cx(
            'absolute bottom-0 left-0 right-0 top-1 rounded-button',
            isFilled ? edgeClasses[tone] : 'bg-edge',
          )}
        />
      )}
      <Animated.View style={[{ flexGrow: 1 }, sinkStyle]}>
        <View
          className={getFaceClasses({ size, surface, className: isFilled && fillClasses[tone] })}
        >
          {loading && <ActivityIndicator color={contentColor} />}
          {icon && !loading && <Icon icon={icon} size={20} color={contentColor} />}
          <Text
            variant={size === 'large' ? 'body' : 'caption'}
            weight="extrabold"
            className="shrink text-center uppercase tracking-label"
            style={{ color: contentColor }}
          >
            {label}
          </Text>
        </View>
      </Animated.View>
    </Pressable>
  );
}
