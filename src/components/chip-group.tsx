import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldFrame } from './field-frame';

interface ChipGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

export function ChipGroup({ label, error, children }: ChipGroupProps): ReactElement {
  return (
    <FieldFrame label={label} error={error}>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </FieldFrame>
  );
}
