import { useWindowDimensions } from 'react-native';

export function useInstrumentSize(): number {
  return Math.min(200, Math.round(useWindowDimensions().height * 0.18));
}
