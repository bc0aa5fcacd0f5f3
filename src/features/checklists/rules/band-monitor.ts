import type { Range } from '@/content/aircraft-schema';

const DEVIATION_THRESHOLD_SEC = 3;

export interface BandMonitor {
  /** Time since the value left the band; 0 while it is inside. */
  outsideSec: number;
  deviationCount: number;
}

export const INITIAL_BAND_MONITOR: BandMonitor = { outsideSec: 0, deviationCount: 0 };

export function isInRange(value: number, range: Range): boolean {
  'worklet';
  return value >= range[0] && value <= range[1];
}

/** Each unbroken excursion of more than 3 s is one deviation, however long it lasts. */
export function advanceBandMonitor(
  monitor: BandMonitor,
  value: number,
  band: Range | null,
  deltaSec: number,
): BandMonitor {
  'worklet';
  if (!band || isInRange(value, band))
    return { outsideSec: 0, deviationCount: monitor.deviationCount };
  const outsideSec = monitor.outsideSec + deltaSec;
  const isNewDeviation =
    monitor.outsideSec <= DEVIATION_THRESHOLD_SEC && outsideSec > DEVIATION_THRESHOLD_SEC;
  return { outsideSec, deviationCount: monitor.deviationCount + (isNewDeviation ? 1 : 0) };
}
