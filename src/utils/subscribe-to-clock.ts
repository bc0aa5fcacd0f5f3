import { AppState } from 'react-native';

const CLOCK_CHECK_INTERVAL_MS = 10_000;

/** Calls `onChange` on an interval and when the app returns to the foreground. */
export function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
