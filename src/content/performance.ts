import performanceJson from '@generated/performance.json';

import type { AircraftPerformance } from './performance-schema';

// The compiler validated the data against performanceSchema.
const performanceByAircraftId = performanceJson as Partial<Record<string, AircraftPerformance>>;

export function findPerformance(aircraftId: string): AircraftPerformance | undefined {
  return performanceByAircraftId[aircraftId];
}
