import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { FieldFrame } from '@/components/field-frame';
import type { Tone } from '@/theme/colors';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; tone: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <FieldFrame label={label}>
      <View className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            tone={option.tone}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
