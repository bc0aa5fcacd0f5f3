import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services-context';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
}: StepperProps): ReactElement {
  const { haptics } = useServices();

  function changeValue(delta: number): void {
    haptics.play('selection');
    // Rounding removes the binary floating-point error of steps such as 0.1.
    const nextValue = Number((value + delta).toFixed(6));
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <View className="flex-row items-center gap-2">
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        variant="outline"
        tone="primary"
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="subheading" tabular aria-live="polite" className="min-w-14 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant="outline"
        tone="primary"
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}
