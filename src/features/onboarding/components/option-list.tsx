import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorIconName } from '@/components/color-icon';
import { OptionCard } from '@/components/option-card';

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle: string;
  icon: ColorIconName;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  field: { state: { value: Value }; handleChange(value: NoInfer<Value>): void };
}

export function OptionList<Value extends string>({
  options,
  field,
}: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="gap-2">
      {options.map(({ value, ...cardProps }) => (
        <OptionCard
          key={value}
          {...cardProps}
          selected={value === field.state.value}
          onPress={() => field.handleChange(value)}
        />
      ))}
    </View>
  );
}
