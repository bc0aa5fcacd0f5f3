import { useWindowDimensions } from 'react-native';

import { useMapSize } from '@/components/local-map/use-map-size';
import type { MapSize } from '@/components/local-map/viewport';

const RESERVED_HEIGHT = 390;

export function useInstrumentSize(): number {
  return Math.min(200, Math.round(useWindowDimensions().height * 0.18));
}

/** The map takes the height that the instrument, the advice and the controls leave. */
export function useTrainerMapSize(): MapSize {
  return useMapSize(RESERVED_HEIGHT + useInstrumentSize());
}
