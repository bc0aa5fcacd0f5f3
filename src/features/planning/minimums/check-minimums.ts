import {
  convertTrueToMagnetic,
  formatFeet,
  formatHeading,
  formatNumber,
  formatRunway,
} from '@/aviation';
import { describeCeiling, describeVisibility, type Conditions } from '@/features/weather';

import type { PersonalMinimums } from '../plan';
import type { PlannedWeather } from './planned-weather';
import { findBestRunway, type RunwayDirection } from './runway-wind';

/** Worst first. */
const STATUSES = ['fail', 'unknown', 'warn', 'pass'] as const;
export type MinimumStatus = (typeof STATUSES)[number];
export type MinimumItem = 'ceiling' | 'visibility' | 'wind' | 'crosswind';

/** An item warns when it clears its limit by less than this, in the item's unit. */
const WARNING_MARGINS: Record<MinimumItem, number> = {
  ceiling: 500,
  visibility: 1,
  wind: 3,
  crosswind: 2,
};

export interface MinimumCheck {
  item: MinimumItem;
  status: MinimumStatus;
  value: string;
  limit: string;
  detail?: string;
}

interface Reading {
  /** How far the value is on the safe side of its limit. */
  clearance: number;
  value: string;
  detail?: string;
}

interface CheckInput {
  weather: PlannedWeather | undefined;
  minimums: PersonalMinimums;
  runways: readonly RunwayDirection[];
  variationDeg: number;
}

function readCeiling({ ceilingFt }: Conditions, { minimums }: CheckInput): Reading | undefined {
  return ceilingFt === undefined
    ? undefined
    : { clearance: ceilingFt - minimums.ceilingFt, value: describeCeiling(ceilingFt) };
}

function readVisibility({ visibility }: Conditions, { minimums }: CheckInput): Reading | undefined {
  if (!visibility) return undefined;
  let clearance = visibility.distanceSm - minimums.visibilitySm;
  // "More than 6 SM" cannot fail a higher minimum, and "less than 1/4 SM" cannot meet an equal one.
  if (visibility.bound === 'more') clearance = Math.max(0, clearance);
  if (visibility.bound === 'less') clearance -= 0.01;
  return { clearance, value: describeVisibility(visibility) };
}

function readWind({ wind }: Conditions, { minimums }: CheckInput): Reading | undefined {
  return (
    wind && {
      clearance: minimums.windKt - (wind.gustKt ?? wind.speedKt),
      value: `${wind.speedKt} kt${wind.gustKt ? `, gusts ${wind.gustKt}` : ''}`,
    }
  );
}

function readCrosswind(
  { wind }: Conditions,
  { minimums, runways, variationDeg }: CheckInput,
): Reading | undefined {
  const runway = wind && findBestRunway(runways, wind);
  if (!runway) return undefined;
  const crosswindKt = Number(Math.abs(runway.crosswindKt).toFixed(1));
  const direction =
    wind.directionDeg === undefined
      ? 'variable wind'
      : `wind ${formatHeading(convertTrueToMagnetic(wind.directionDeg, variationDeg))}° magnetic, from the ${runway.crosswindKt < 0 ? 'left' : 'right'}`;
  return {
    clearance: minimums.crosswindKt - crosswindKt,
    value: `${formatNumber(crosswindKt)} kt`,
    detail: `Runway ${formatRunway(runway.id)}${crosswindKt > 0 ? `, ${direction}` : ''}`,
  };
}

const READERS = {
  ceiling: readCeiling,
  visibility: readVisibility,
  wind: readWind,
  crosswind: readCrosswind,
};

function checkItem(item: MinimumItem, limit: string, input: CheckInput): MinimumCheck {
  const { weather } = input;
  const readings = weather?.conditions.map((conditions) => READERS[item](conditions, input)) ?? [];
  const [worst] = readings
    .filter((reading) => reading !== undefined)
    .sort((a, b) => (a.clearance < b.clearance ? -1 : 1));
  if (worst && worst.clearance < 0)
    return { item, limit, status: 'fail', value: worst.value, detail: worst.detail };
  if (!worst || readings.includes(undefined)) {
    const value = !weather
      ? 'No weather'
      : item === 'crosswind' && input.runways.length === 0
        ? 'No runway data'
        : 'Not reported';
    return { item, limit, status: 'unknown', value };
  }
  const isClose = worst.clearance < WARNING_MARGINS[item] || weather?.isNearby;
  return {
    item,
    limit,
    status: isClose ? 'warn' : 'pass',
    value: worst.value,
    detail: worst.detail,
  };
}

export function formatLimits({
  ceilingFt,
  visibilitySm,
  windKt,
  crosswindKt,
}: PersonalMinimums): Record<MinimumItem, string> {
  return {
    ceiling: formatFeet(ceilingFt),
    visibility: `${visibilitySm} SM`,
    wind: `${windKt} kt`,
    crosswind: `${crosswindKt} kt`,
  };
}

export const MINIMUM_ITEMS: MinimumItem[] = ['ceiling', 'visibility', 'wind', 'crosswind'];

/** Each item takes the worst of the conditions that apply. */
export function checkMinimums(input: CheckInput): MinimumCheck[] {
  const limits = formatLimits(input.minimums);
  return MINIMUM_ITEMS.map((item) => checkItem(item, limits[item], input));
}

export function findWorstStatus(checks: readonly { status: MinimumStatus }[]): MinimumStatus {
  return STATUSES.find((status) => checks.some((check) => check.status === status)) ?? 'unknown';
}
