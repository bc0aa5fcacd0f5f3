import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';

import { Text } from './text';

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
  className?: string;
}

/** A value under a small-capital label, without a surface. */
export function Stat({ label, value, tone, className }: StatProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} className={className}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="subheading" tone={tone} tabular>
        {value}
      </Text>
    </View>
  );
}
