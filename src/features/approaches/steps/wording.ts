import { formatFeet, formatFrequency, formatHeading, formatRunway } from '@/aviation';
import { findFrequency, type RadioFacility } from '@/content/airport-frequencies';
import type { Approach, Fix, Leg } from '@/content/navdata-schema';
import { formatInteger } from '@/utils/format';

import type { AirportData } from '../airport-data';

/** The CIFP codes a climb of up to this height where the plate has none (see `getAltitudeLimits`). */
const DEFAULT_CLIMB_HEIGHT_FT = 400;

export interface StepContext {
  data: AirportData;
  approach: Approach;
}

export interface Step {
  segmentLabel: string;
  title: string;
  instruction: string;
  course: string | undefined;
  altitude: string | undefined;
  distance: string | undefined;
  /** What to set. */
  setup: string;
  /** What to say, on the radio or aloud in the cockpit. */
  call: string;
}

export function joinSentences(sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function formatCourse(courseDeg: number): string {
  return `${formatHeading(courseDeg)}°`;
}

export function formatFixName(fix: Fix | undefined): string {
  if (!fix) return 'the fix';
  return fix.kind === 'runway' ? `runway ${formatRunway(fix.ident.slice(2))}` : fix.ident;
}

/** Such as "SGD on 112.1". Undefined for a point that cannot be tuned. */
export function formatStation(fix: Fix | undefined): string | undefined {
  if (fix?.frequency === undefined) return undefined;
  const ident = fix.kind === 'localizer' ? `I-${fix.ident.slice(1)}` : fix.ident;
  return `${ident} on ${fix.kind === 'ndb' ? fix.frequency : formatFrequency(fix.frequency)}`;
}

/** Such as "tower on 118.7", for the first of `facilities` that the airport has. */
export function formatRadio(
  { data }: StepContext,
  facilities: RadioFacility[],
): string | undefined {
  for (const facility of facilities) {
    const frequencyMhz = findFrequency(data.details, facility);
    const name = facility === 'atis' || facility === 'ctaf' ? facility.toUpperCase() : facility;
    if (frequencyMhz) return `${name} on ${formatFrequency(frequencyMhz)}`;
  }
  return undefined;
}

export function isAreaNavigation({ type }: Approach): boolean {
  return type === 'gps' || type === 'rnp' || type === 'gls';
}

export function hasGlideslope({ type }: Approach): boolean {
  return type === 'ils' || type === 'gls';
}

export type AltitudeLimits = Pick<Leg, 'minAltitudeFt' | 'maxAltitudeFt'>;

/**
 * The altitudes that the plate prints. Two coded ones exist only for navigation computers and
 * would be mistaken for minimums: that of the missed approach point, and a default first climb.
 */
export function getAltitudeLimits(leg: Leg, elevationFt: number): AltitudeLimits {
  const { pathTerminator, role, minAltitudeFt, maxAltitudeFt } = leg;
  const isDefaultClimb =
    /^[CFV]A$/.test(pathTerminator) &&
    minAltitudeFt !== undefined &&
    (minAltitudeFt % 100 !== 0 || minAltitudeFt <= elevationFt + DEFAULT_CLIMB_HEIGHT_FT + 1);
  return role === 'MAP' || isDefaultClimb ? {} : { minAltitudeFt, maxAltitudeFt };
}

/** Such as "at or above 1,800 ft". */
export function describeAltitude({
  minAltitudeFt,
  maxAltitudeFt,
}: AltitudeLimits): string | undefined {
  if (minAltitudeFt === undefined) {
    return maxAltitudeFt === undefined ? undefined : `at or below ${formatFeet(maxAltitudeFt)}`;
  }
  if (maxAltitudeFt === undefined) return `at or above ${formatFeet(minAltitudeFt)}`;
  return minAltitudeFt === maxAltitudeFt
    ? `at ${formatFeet(minAltitudeFt)}`
    : `between ${formatInteger(minAltitudeFt)} and ${formatFeet(maxAltitudeFt)}`;
}

/** Such as "≥ 1,800". */
export function abbreviateAltitude({
  minAltitudeFt,
  maxAltitudeFt,
}: AltitudeLimits): string | undefined {
  if (minAltitudeFt === undefined) {
    return maxAltitudeFt === undefined ? undefined : `≤ ${formatInteger(maxAltitudeFt)}`;
  }
  if (maxAltitudeFt === undefined) return `≥ ${formatInteger(minAltitudeFt)}`;
  return [...new Set([minAltitudeFt, maxAltitudeFt])].map(formatInteger).join('–');
}
