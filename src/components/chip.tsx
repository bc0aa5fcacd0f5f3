import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '@/theme/colors';
import { borderClasses, tintClasses } from '@/theme/tone-classes';

import { Icon, type IconSource } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: IconSource;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  selected = false,
  icon,
  tone = 'primary',
  disabled,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      className={cx(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-2 px-3.5 active:opacity-60',
        selected ? [borderClasses[tone], tintClasses[tone]] : 'border-border bg-card',
        disabled && 'opacity-40',
      )}
    >
      {icon && <Icon icon={icon} size={18} tone={selected ? tone : undefined} />}
      <Text
        variant="caption"
        weight="extrabold"
        tone={selected ? tone : 'muted'}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
