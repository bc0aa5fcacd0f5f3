import { useAirportDetails } from '@/content/airports';
import { useNavdataIndex } from '@/content/navdata';
import { useBestScores } from '@/features/trainers';

import { useAirportData, useHomeAirport } from './queries';

/** Loads the data of the Approaches screen. */
export function ApproachesPreloader(): null {
  useNavdataIndex();
  useAirportDetails(useHomeAirport()?.ident);
  useBestScores();
  return null;
}

/** Loads the runways and procedures of the airport `ident`. */
export function AirportPreloader({ ident }: { ident: string }): null {
  useAirportData(ident);
  return null;
}
