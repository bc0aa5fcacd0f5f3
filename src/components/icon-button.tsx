import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';
import { fillClasses, tintClasses } from '@/theme/tone-classes';

import { Icon, type IconSource } from './icon';

const getButtonClasses = cva(
  'h-11 w-11 items-center justify-center rounded-button active:opacity-60',
  {
    variants: { disabled: { true: 'opacity-40' } },
  },
);

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: IconSource;
  /** Accessibility label. */
  label: string;
  variant?: 'plain' | 'outline' | 'tinted' | 'filled';
  tone?: Tone;
  /** Overrides the icon's colour, for a button over an illustration. */
  color?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = 'neutral',
  color,
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const colors = useThemeColors();
  const surfaceClasses = {
    plain: '',
    outline: 'border-2 border-b-4 border-border border-b-edge bg-card',
    tinted: tintClasses[tone],
    filled: fillClasses[tone],
  };
  const toneColor = variant === 'filled' ? colors[tone].onFill : colors[tone].text;
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={getButtonClasses({
        disabled: pressableProps.disabled,
        className: [surfaceClasses[variant], className],
      })}
      {...pressableProps}
    >
      <Icon icon={icon} size={24} color={color ?? toneColor} />
    </Pressable>
  );
}
