import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '@/services/services-context';

import { Text } from './text';

export interface SegmentedControlProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the control to its labels. In a row, Yoga lets growing segments take the whole width. */
  compact?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  compact = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cx('flex-row rounded-button bg-track', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className={cx('min-h-11 shrink p-[3px] active:opacity-60', !compact && 'grow')}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
          >
            <View
              className={cx(
                'grow items-center justify-center rounded-xl px-3',
                isSelected ? 'bg-card' : 'bg-track',
              )}
            >
              <Text
                variant="caption"
                weight="extrabold"
                tone={isSelected ? 'primary' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
