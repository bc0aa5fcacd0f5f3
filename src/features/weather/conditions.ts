import {
  CloudQuantity,
  DistanceUnit,
  SpeedUnit,
  ValueIndicator,
  type IAbstractWeatherContainer,
  type ICloud,
  type IWeatherCondition,
  type IWind,
} from 'metar-taf-parser';

import { getFlightCategory, METERS_PER_NM, METERS_PER_SM, type FlightCategory } from '@/aviation';

const KNOTS_BY_UNIT: Record<SpeedUnit, number> = {
  [SpeedUnit.Knot]: 1,
  [SpeedUnit.MetersPerSecond]: 3600 / METERS_PER_NM,
  [SpeedUnit.KilometersPerHour]: 1000 / METERS_PER_NM,
};
/** CAVOK and the metric 9999 both mean 10 km or more. */
const UNRESTRICTED_VISIBILITY = { distanceSm: 6, bound: 'more' } as const;

export interface SurfaceWind {
  /** True. Undefined when the wind is variable. */
  directionDeg?: number;
  speedKt: number;
  gustKt?: number;
  /** Clockwise from the first direction to the second. */
  rangeDeg?: [number, number];
}

/** An undefined element was not reported. */
export interface Conditions {
  wind?: SurfaceWind;
  visibility?: { distanceSm: number; bound?: 'more' | 'less' };
  /** Above the ground. Infinity when the sky is reported and has no ceiling. */
  ceilingFt?: number;
  verticalVisibilityFt?: number;
  clouds: ICloud[];
  weather: IWeatherCondition[];
}

function convertWind({
  degrees,
  speed,
  gust,
  minVariation,
  maxVariation,
  unit,
}: IWind): SurfaceWind {
  const convertSpeed = (value: number): number => Math.round(value * KNOTS_BY_UNIT[unit]);
  return {
    directionDeg: degrees,
    speedKt: convertSpeed(speed),
    gustKt: gust === undefined ? undefined : convertSpeed(gust),
    rangeDeg:
      minVariation === undefined || maxVariation === undefined
        ? undefined
        : [minVariation, maxVariation],
  };
}

function convertVisibility({
  visibility,
  cavok,
}: IAbstractWeatherContainer): Conditions['visibility'] {
  if (cavok) return UNRESTRICTED_VISIBILITY;
  if (!visibility || !Number.isFinite(visibility.value)) return undefined;
  const { value, unit, indicator } = visibility;
  const bound = indicator && (indicator === ValueIndicator.GreaterThan ? 'more' : 'less');
  if (unit === DistanceUnit.StatuteMiles) return { distanceSm: value, bound };
  if (value >= 9999) return UNRESTRICTED_VISIBILITY;
  // Military stations code each statute mile as 1,600 m, so the nearest eighth restores it.
  return { distanceSm: Math.round((value / METERS_PER_SM) * 8) / 8, bound };
}

/** The lowest broken or overcast layer, or the vertical visibility (14 CFR 1.1). */
function findCeilingFt(
  { clouds, verticalVisibility }: IAbstractWeatherContainer,
  text: string,
): number | undefined {
  const [body = ''] = text.split(' RMK');
  if (verticalVisibility !== undefined) return verticalVisibility;
  if (/\b(VV|BKN|OVC)\/{3}/.test(body)) return undefined;
  if (clouds.length === 0) return /\b(CLR|SKC|NSC|NCD|CAVOK)\b/.test(body) ? Infinity : undefined;
  const ceilingLayers = clouds.filter(
    ({ quantity }) => quantity === CloudQuantity.BKN || quantity === CloudQuantity.OVC,
  );
  const ceilingFt = Math.min(...ceilingLayers.map(({ height }) => height ?? NaN));
  return Number.isNaN(ceilingFt) ? undefined : ceilingFt;
}

/** The parser reads a height of 000 as missing. */
function restoreSurfaceLayers(clouds: ICloud[], text: string): ICloud[] {
  return clouds.map((cloud) =>
    cloud.height === undefined && text.includes(`${cloud.quantity}000`)
      ? { ...cloud, height: 0 }
      : cloud,
  );
}

/** `text` is the source of `report`; the parser keeps no trace of some clear-sky groups. */
export function convertToConditions(report: IAbstractWeatherContainer, text: string): Conditions {
  const clouds = restoreSurfaceLayers(report.clouds, text);
  return {
    wind: report.wind && Number.isFinite(report.wind.speed) ? convertWind(report.wind) : undefined,
    visibility: convertVisibility(report),
    ceilingFt: findCeilingFt({ ...report, clouds }, text),
    verticalVisibilityFt: report.verticalVisibility,
    clouds,
    weather: report.weatherConditions,
  };
}

export function findFlightCategory({
  ceilingFt,
  visibility,
}: Conditions): FlightCategory | undefined {
  if (ceilingFt === undefined || !visibility) return undefined;
  return getFlightCategory({ ceilingFt, visibilitySm: visibility.distanceSm });
}
