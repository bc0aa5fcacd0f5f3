import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 500;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Derives a value from the current time, and renders again only when that value changes. */
export function useClock<Value extends number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}
