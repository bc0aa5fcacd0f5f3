import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { illustrationColors as paint } from '@/theme/illustration-colors';

interface InstrumentPanelProps {
  /** Values by label, shown two to a row. */
  readouts: Record<string, string>;
  children: ReactNode;
}

export function InstrumentPanel({ readouts, children }: InstrumentPanelProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4 p-2" style={{ backgroundColor: paint.panel }}>
      {children}
      <View className="flex-1 flex-row flex-wrap gap-y-1">
        {Object.entries(readouts).map(([label, value]) => (
          <View key={label} accessible aria-label={`${label}, ${value}`} className="w-1/2">
            <Text variant="label" style={{ color: paint.panelLabel }}>
              {label}
            </Text>
            <Text variant="strong" weight="black" tabular style={{ color: paint.highlight }}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
