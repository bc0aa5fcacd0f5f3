import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PanelText } from '@/components/panel-text';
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
            <PanelText adjustsFontSizeToFit className="uppercase">
              {label}
            </PanelText>
            <PanelText adjustsFontSizeToFit size={16} weight="black" color={paint.highlight}>
              {value}
            </PanelText>
          </View>
        ))}
      </View>
    </View>
  );
}
