import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type {
  CloudQuantity,
  Descriptive,
  ICloud,
  IWeatherCondition,
  Phenomenon,
} from 'metar-taf-parser';

import { formatHeading, formatMinutes, formatNumber } from '@/aviation';
import { formatCount, formatInteger } from '@/utils/format';

import type { Conditions, SurfaceWind } from './conditions';

const NOT_REPORTED = 'Not reported';

const COVER_NAMES: Record<`${CloudQuantity}`, string> = {
  SKC: 'clear',
  NSC: 'no significant clouds',
  FEW: 'few clouds',
  SCT: 'scattered',
  BKN: 'broken',
  OVC: 'overcast',
};
const CLOUD_TYPE_NAMES: Partial<Record<string, string>> = {
  CB: 'cumulonimbus',
  TCU: 'towering cumulus',
};
const DESCRIPTOR_NAMES: Record<`${Descriptive}`, string> = {
  MI: 'shallow',
  BC: 'patches of',
  PR: 'partial',
  DR: 'drifting',
  BL: 'blowing',
  FZ: 'freezing',
  SH: 'showers',
  TS: 'thunderstorm',
};
const PHENOMENON_NAMES: Record<`${Phenomenon}`, string> = {
  RA: 'rain',
  DZ: 'drizzle',
  SN: 'snow',
  SG: 'snow grains',
  PL: 'ice pellets',
  IC: 'ice crystals',
  GR: 'hail',
  GS: 'snow pellets',
  UP: 'unknown precipitation',
  FG: 'fog',
  VA: 'volcanic ash',
  BR: 'mist',
  HZ: 'haze',
  DU: 'widespread dust',
  FU: 'smoke',
  SA: 'sand',
  PY: 'spray',
  SQ: 'squalls',
  PO: 'dust whirls',
  TS: 'thunderstorm',
  DS: 'duststorm',
  SS: 'sandstorm',
  FC: 'funnel cloud',
  NSW: 'no significant weather',
};

function joinAsSentence(phrases: string[]): string {
  const text = phrases.join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeWind(wind: SurfaceWind | undefined): string {
  if (!wind) return NOT_REPORTED;
  const { directionDeg, speedKt, gustKt, rangeDeg } = wind;
  if (speedKt === 0 && !gustKt) return 'Calm';
  const direction =
    directionDeg === undefined ? 'Variable' : `${formatHeading(directionDeg)}° true`;
  const gust = gustKt ? `, gusts ${gustKt}` : '';
  const range = rangeDeg ? `, varying ${rangeDeg.map(formatHeading).join('° to ')}°` : '';
  return `${direction} at ${speedKt} kt${gust}${range}`;
}

export function describeVisibility(visibility: Conditions['visibility']): string {
  if (!visibility) return NOT_REPORTED;
  const prefix = visibility.bound
    ? { more: 'More than ', less: 'Less than ' }[visibility.bound]
    : '';
  return `${prefix}${formatNumber(visibility.distanceSm, 3)} SM`;
}

export function describeCeiling(ceilingFt: number | undefined): string {
  if (ceilingFt === undefined) return NOT_REPORTED;
  return ceilingFt === Infinity ? 'None' : `${formatInteger(ceilingFt)} ft`;
}

function describeLayer({ quantity, height, type }: ICloud): string {
  const typeName = type && CLOUD_TYPE_NAMES[type];
  return [COVER_NAMES[quantity], typeName, height !== undefined && `at ${formatInteger(height)} ft`]
    .filter(Boolean)
    .join(' ');
}

export function describeSky({ clouds, ceilingFt, verticalVisibilityFt }: Conditions): string {
  if (verticalVisibilityFt !== undefined)
    return `Obscured, vertical visibility ${formatInteger(verticalVisibilityFt)} ft`;
  if (clouds.length > 0) return joinAsSentence(clouds.map(describeLayer));
  return ceilingFt === Infinity ? 'Clear' : NOT_REPORTED;
}

function describeWeatherGroup({ intensity, descriptive, phenomenons }: IWeatherCondition): string {
  const phenomena = phenomenons.map((code) => PHENOMENON_NAMES[code]).join(' and ');
  if (intensity === '+' && phenomena === PHENOMENON_NAMES.FC) return 'tornado or waterspout';
  const strength = intensity && { '-': 'light', '+': 'heavy', VC: '' }[intensity];
  const descriptor = descriptive && DESCRIPTOR_NAMES[descriptive];
  let words = [strength, descriptor, phenomena];
  if (descriptive === 'SH') words = [strength, phenomena, descriptor];
  // The intensity of a thunderstorm group applies to its precipitation.
  if (descriptive === 'TS' && phenomena) words = [descriptor, 'with', strength, phenomena];
  return [...words, intensity === 'VC' && 'in the vicinity'].filter(Boolean).join(' ');
}

/** Empty when there is no weather group. */
export function describeWeather({ weather }: Conditions): string {
  return joinAsSentence(weather.map(describeWeatherGroup));
}

export function describeAge(time: Date, now: Date): string {
  const ageMin = differenceInMinutes(now, time);
  if (ageMin < 1) return 'just now';
  const dayCount = Math.floor(ageMin / (24 * 60));
  return `${dayCount > 0 ? formatCount(dayCount, 'day') : formatMinutes(ageMin)} ago`;
}

/** The time as reports write it, such as "1753Z". */
export function formatZuluTime(time: Date): string {
  return `${time.toISOString().slice(11, 16).replace(':', '')}Z`;
}
