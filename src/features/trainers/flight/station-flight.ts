import {
  computeBearingDeg,
  computeRangeNm,
  computeVorIndication,
  LOCAL_ORIGIN,
  type VorIndication,
} from '@/aviation';

import type { Flight } from '@/aviation/simulated-flight';

/** A flight by reference to a VOR/DME at the origin. */
export interface StationFlight {
  flight: Flight;
  /** The OBS setting, continuous rather than wrapped. */
  courseDeg: number;
}

interface StationReading extends VorIndication {
  radialDeg: number;
  distanceNm: number;
}

export function readStation({ flight, courseDeg }: StationFlight): StationReading {
  const radialDeg = computeBearingDeg(LOCAL_ORIGIN, flight.position);
  const distanceNm = computeRangeNm(LOCAL_ORIGIN, flight.position);
  return { radialDeg, distanceNm, ...computeVorIndication(radialDeg, courseDeg) };
}

export function turnObs<State extends StationFlight>(state: State, changeDeg: number): State {
  return { ...state, courseDeg: state.courseDeg + changeDeg };
}
