// Creating a formatter is slow on Hermes, so one is shared.
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** `2340` becomes "2,340". */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `(1, 'day')` becomes "1 day" and `(2, 'miss', 'misses')` becomes "2 misses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** `222` becomes "3:42" and `7200` becomes "2:00:00". */
export function formatClockDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
