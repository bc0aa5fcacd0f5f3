import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMapSize } from '@/components/local-map/use-map-size';
import type { MapSize } from '@/components/local-map/viewport';
import { Text } from '@/components/text';
import { illustrationColors as paint } from '@/theme/illustration-colors';

const SURROUNDING_HEIGHT = 390;

export function useInstrumentSize(): number {
  return Math.min(200, Math.round(useWindowDimensions().height * 0.18));
}

/** The map takes the height that the instrument, the advice and the controls leave. */
export function useTrainerMapSize(): MapSize {
  return useMapSize(SURROUNDING_HEIGHT + useInstrumentSize());
}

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
