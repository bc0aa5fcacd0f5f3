import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatDecimal } from '@/aviation';
import {
  findForecastPeriods,
  formatZuluTime,
  isMetarCurrent,
  isStationAtAirport,
  isTafCurrent,
  type Conditions,
  type Station,
} from '@/features/weather';

/** A METAR describes a planned time only this close to now. */
const METAR_HORIZON_MIN = 60;
const MAX_NEARBY_DISTANCE_NM = 25;

export interface PlannedWeather {
  /** Everything reported or forecast for the time, including temporary conditions. */
  conditions: Conditions[];
  /** From another airport's station, so it can fail a minimum but not pass it. */
  isNearby: boolean;
  source: string;
}

function readStation(
  station: Station,
  time: Date,
  now: Date,
): { conditions: Conditions[]; names: string[] } {
  const { metar, taf } = station;
  const periods = taf && isTafCurrent(taf, now) ? findForecastPeriods(taf, time) : [];
  const isMetarRelevant =
    metar &&
    isMetarCurrent(metar, now) &&
    Math.abs(differenceInMinutes(time, now)) <= METAR_HORIZON_MIN;
  const observed = isMetarRelevant && metar.conditions ? [metar.conditions] : [];
  return {
    conditions: [...observed, ...periods.map(({ conditions }) => conditions)],
    names: [
      observed.length > 0 && 'METAR',
      periods.length > 0 && `TAF for ${formatZuluTime(time)}`,
    ].filter((name) => name !== false),
  };
}

/** `stations` is nearest first. Undefined when no current report or forecast covers `time`. */
export function findPlannedWeather(
  stations: readonly Station[],
  airportIdent: string,
  time: Date,
  now: Date,
): PlannedWeather | undefined {
  for (const station of stations.filter(({ distanceNm }) => distanceNm <= MAX_NEARBY_DISTANCE_NM)) {
    const { conditions, names } = readStation(station, time, now);
    if (conditions.length === 0) continue;
    const isNearby = !isStationAtAirport(station, airportIdent);
    const offset = isNearby ? `, ${formatDecimal(station.distanceNm)} NM away` : '';
    return { conditions, isNearby, source: `${station.ident} ${names.join(' and ')}${offset}` };
  }
  return undefined;
}
