import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import {
  AltimeterUnit,
  ParseError,
  parseMetar,
  parseTAFAsForecast,
  WeatherChangeType,
  type Forecast,
} from 'metar-taf-parser';

import type { Schemas } from '@/api/schemas';
import { HPA_PER_INHG } from '@/aviation';

import { convertToConditions, type Conditions } from './conditions';

/** Routine METARs are hourly, so an older one means that a report was missed. */
const MAX_METAR_AGE_MIN = 90;
/** Routine TAFs are issued every 6 hours, and military ones every 8. */
const MAX_TAF_AGE_MIN = 9 * 60;

interface Report {
  text: string;
  issuedAt: Date;
}

export interface Metar extends Report {
  /** Undefined when the text could not be decoded. */
  conditions?: Conditions;
  temperatureC?: number;
  dewPointC?: number;
  altimeterInHg?: number;
}

export interface ForecastPeriod {
  start: Date;
  end: Date;
  kind: 'prevailing' | 'becoming' | 'temporary';
  probabilityPercent?: number;
  conditions: Conditions;
}

export interface Taf extends Report {
  /** Empty when the text could not be decoded. */
  periods: ForecastPeriod[];
}

export interface Station {
  ident: string;
  distanceNm: number;
  metar?: Metar;
  taf?: Taf;
}

function parseOrUndefined<Result>(parse: () => Result): Result | undefined {
  try {
    return parse();
  } catch (error) {
    if (error instanceof ParseError) return undefined;
    throw error;
  }
}

export function decodeMetar({ text, issuedAt }: Schemas['RawReport']): Metar {
  const metar = parseOrUndefined(() => parseMetar(text));
  const altimeter = metar?.altimeter;
  return {
    text,
    issuedAt: new Date(issuedAt),
    conditions: metar && convertToConditions(metar, text),
    temperatureC: metar?.temperature,
    dewPointC: metar?.dewPoint,
    altimeterInHg:
      altimeter && altimeter.value / (altimeter.unit === AltimeterUnit.HPa ? HPA_PER_INHG : 1),
  };
}

function getPeriodKind({ type }: Forecast): ForecastPeriod['kind'] {
  if (type === undefined || type === WeatherChangeType.FM) return 'prevailing';
  return type === WeatherChangeType.BECMG ? 'becoming' : 'temporary';
}

/** A TEMPO, PROB or BECMG group lists only the elements that change. */
function inheritConditions(changes: Conditions, previous: Conditions): Conditions {
  const hasSky = changes.ceilingFt !== undefined || changes.clouds.length > 0;
  return {
    ...(hasSky ? changes : previous),
    wind: changes.wind ?? previous.wind,
    visibility: changes.visibility ?? previous.visibility,
    weather: changes.weather,
  };
}

function convertToPeriods(forecasts: Forecast[]): ForecastPeriod[] {
  const periods: ForecastPeriod[] = [];
  let previous: ForecastPeriod | undefined;
  for (const forecast of forecasts) {
    const kind = getPeriodKind(forecast);
    const conditions = convertToConditions(forecast, forecast.raw);
    const period: ForecastPeriod = {
      kind,
      start: forecast.start,
      end: forecast.end,
      probabilityPercent: 'probability' in forecast ? forecast.probability : undefined,
      conditions:
        previous && kind !== 'prevailing'
          ? inheritConditions(conditions, previous.conditions)
          : conditions,
    };
    // The old conditions can last until a gradual change is complete.
    if (previous && forecast.type === WeatherChangeType.BECMG) previous.end = forecast.by;
    if (kind !== 'temporary') previous = period;
    periods.push(period);
  }
  return periods;
}

export function decodeTaf({ text, issuedAt }: Schemas['RawReport']): Taf {
  // Temperature groups are not shown, and a malformed one makes the parser reject the whole TAF.
  const forecastText = text.replace(/ T[XN] ?M?\d+\/\d+Z/g, '');
  const taf = parseOrUndefined(() =>
    parseTAFAsForecast(forecastText, { issued: new Date(issuedAt) }),
  );
  return { text, issuedAt: new Date(issuedAt), periods: convertToPeriods(taf?.forecast ?? []) };
}

export function decodeStation({
  station,
  distanceNm,
  metar,
  taf,
}: Schemas['StationReports']): Station {
  return {
    ident: station,
    distanceNm,
    metar: metar && decodeMetar(metar),
    taf: taf && decodeTaf(taf),
  };
}

export function isMetarCurrent({ issuedAt }: Metar, now: Date): boolean {
  return differenceInMinutes(now, issuedAt) <= MAX_METAR_AGE_MIN;
}

export function isTafCurrent({ issuedAt }: Taf, now: Date): boolean {
  return differenceInMinutes(now, issuedAt) <= MAX_TAF_AGE_MIN;
}

/** Every period that applies between `start` and `end`. Empty unless the TAF covers both. */
export function findForecastPeriods({ periods }: Taf, start: Date, end = start): ForecastPeriod[] {
  const isCovered = (time: Date): boolean =>
    periods.some((period) => period.start <= time && time < period.end);
  if (!isCovered(start) || !isCovered(end)) return [];
  return periods.filter((period) => period.start <= end && start < period.end);
}

/** A station's identifier can differ from its airport's, as KC83 does from C83. */
export function isStationAtAirport(station: Station, airportIdent: string): boolean {
  return station.ident === airportIdent || station.distanceNm < 1;
}
