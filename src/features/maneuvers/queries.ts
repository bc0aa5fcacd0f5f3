import type { UseQueryResult } from '@tanstack/react-query';

import { useBundledData } from '@/content/bundled-data';
import type { Maneuver, ManeuverSummary, SpinAwareness } from '@/content/maneuver-schema';

export function useManeuverSummaries(): UseQueryResult<ManeuverSummary[]> {
  return useBundledData('maneuver-summaries');
}

export function useManeuver(maneuverId: string): UseQueryResult<Maneuver> {
  return useBundledData(`maneuvers/${maneuverId}`);
}

export function useSpinAwareness(): UseQueryResult<SpinAwareness> {
  return useBundledData('spin-awareness');
}
