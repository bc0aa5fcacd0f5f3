import { projectPosition, type LocalPoint } from '@/aviation';
import type { Airport, AirportDetails } from '@/content/airport-schema';
import type { Approach, ApproachType } from '@/content/navdata-schema';

export interface AirportSite {
  airport: Airport;
  details: AirportDetails;
}

/** Everything that the screens of one airport need. */
export interface AirportData extends AirportSite {
  /** East positive. */
  variationDeg: number;
  /** Published when the CIFP has any, otherwise the practice approaches. */
  approaches: Approach[];
}

/** Those that a student is most likely to fly come first. */
const TYPE_ORDER: ApproachType[] = [
  'ils',
  'gps',
  'localizer',
  'vor',
  'backCourse',
  'ndb',
  'rnp',
  'gls',
];

export function sortApproaches(approaches: Approach[]): Approach[] {
  return [...approaches].sort(
    (first, second) => TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type),
  );
}

export function formatAirportLocation({ city, state }: Airport): string {
  return state ? `${city}, ${state}` : city;
}

/** The surveyed ends of each runway. Some small airports have none. */
export function listRunwayLines({ airport, details }: AirportSite): LocalPoint[][] {
  return details.runways.map(({ ends }) =>
    ends.flatMap(({ lat, lon }) =>
      lat === undefined || lon === undefined ? [] : [projectPosition(airport, { lat, lon })],
    ),
  );
}
