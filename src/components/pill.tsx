import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';
import { fillClasses, tintClasses } from '@/theme/tone-classes';

import { Icon, type IconSource } from './icon';
import { Text } from './text';

const getPillClasses = cva('flex-row items-center rounded-full', {
  variants: { size: { small: 'gap-1 px-2.5 py-1', large: 'gap-1.5 px-3 py-1.5' } },
});

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
  size?: 'small' | 'large';
  filled?: boolean;
  onPress?: () => void;
  /** Accessibility label, when `label` alone is ambiguous. */
  'aria-label'?: string;
  className?: string;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  size = 'small',
  filled = false,
  onPress,
  'aria-label': ariaLabel,
  className,
}: PillProps): ReactElement {
  const colors = useThemeColors();
  const pill = (
    <View
      className={getPillClasses({
        size,
        className: [filled ? fillClasses[tone] : tintClasses[tone], className],
      })}
    >
      {icon && (
        <Icon
          icon={icon}
          size={size === 'large' ? 20 : 14}
          color={filled ? colors[tone].onFill : colors[tone].text}
        />
      )}
      <Text
        variant={size === 'large' ? 'body' : 'small'}
        weight="extrabold"
        tone={tone}
        onFill={filled ? tone : undefined}
        tabular
        aria-label={onPress ? undefined : ariaLabel}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel ?? label}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
      {pill}
    </Pressable>
  );
}
