import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

/** A plain number, or a shared value whose changes reach the UI thread without a React render. */
export type AnimatedNumber = number | SharedValue<number> | DerivedValue<number>;

export function useAnimatedNumber(value: AnimatedNumber): DerivedValue<number> {
  return useDerivedValue(() => (typeof value === 'number' ? value : value.get()));
}
