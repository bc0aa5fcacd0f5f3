import { findBracket, formatNumber, formatTerm, interpolateLinear, type Bracket } from '@/aviation';
import type { CruiseTable, HoverTable } from '@/content/performance-schema';
import type { WorkingStep } from '@/features/e6b';

/** A value with the steps that led to it. */
export interface Lookup {
  value: number;
  steps: WorkingStep[];
}

/** Interpolates between the bracket's rows. Undefined when either has no value. */
export function interpolateBracket<Row>(
  bracket: Bracket<Row> | undefined,
  lookUpRow: (row: Row) => Lookup | undefined,
  formula: string,
): Lookup | undefined {
  if (!bracket) return undefined;
  const lower = lookUpRow(bracket.lower);
  if (bracket.lower === bracket.upper) return lower;
  const upper = lookUpRow(bracket.upper);
  if (!lower || !upper) return undefined;
  const value = interpolateLinear(lower.value, upper.value, bracket.fraction);
  const working = `${formatNumber(lower.value, 1)} + (${formatNumber(upper.value, 1)} ${formatTerm(-lower.value)}) × ${formatNumber(bracket.fraction, 3)} = ${formatNumber(value, 1)}`;
  return { value, steps: [...lower.steps, ...upper.steps, { formula, working }] };
}

export function readCell(value: number | null | undefined): Lookup | undefined {
  return typeof value === 'number' ? { value, steps: [] } : undefined;
}

/** Gives a value that needed no interpolation a step of its own. */
export function ensureStep(lookup: Lookup | undefined, name: string): Lookup | undefined {
  if (!lookup || lookup.steps.length > 0) return lookup;
  return {
    ...lookup,
    steps: [
      { formula: `${name}, read straight from the table`, working: formatNumber(lookup.value, 1) },
    ],
  };
}

export interface CruiseLookup {
  trueAirspeedKt: number;
  fuelFlowGph: number;
  steps: WorkingStep[];
}

/** Undefined outside the table. */
export function lookUpCruise(
  table: CruiseTable,
  altitudeFt: number,
  setting: number,
): CruiseLookup | undefined {
  const altitudesFt = [...new Set(table.rows.map((row) => row.altitudeFt))];
  const lookUpColumn = (
    column: 'trueAirspeedKt' | 'fuelFlowGph',
    name: string,
  ): Lookup | undefined => {
    const lookUpAltitude = (rowAltitudeFt: number): Lookup | undefined =>
      interpolateBracket(
        findBracket(
          table.rows.filter((row) => row.altitudeFt === rowAltitudeFt),
          (row) => row.setting,
          setting,
        ),
        (row) => readCell(row[column]),
        `${name} at ${formatNumber(rowAltitudeFt)} ft, between power settings`,
      );
    return ensureStep(
      interpolateBracket(
        findBracket(altitudesFt, Number, altitudeFt),
        lookUpAltitude,
        `${name} at ${formatNumber(altitudeFt)} ft, between altitudes`,
      ),
      name,
    );
  };
  const airspeed = lookUpColumn('trueAirspeedKt', 'True airspeed');
  const fuelFlow = lookUpColumn('fuelFlowGph', 'Fuel flow');
  if (!airspeed || !fuelFlow) return undefined;
  return {
    trueAirspeedKt: Math.round(airspeed.value),
    fuelFlowGph: Number(fuelFlow.value.toFixed(1)),
    steps: [...airspeed.steps, ...fuelFlow.steps],
  };
}

/** The ceiling in feet of pressure altitude. Undefined outside the table. */
export function lookUpHoverCeiling(
  { points }: HoverTable,
  temperatureC: number,
): Lookup | undefined {
  const bracket = findBracket(points, (point) => point.temperatureC, temperatureC);
  return ensureStep(
    interpolateBracket(
      bracket,
      ({ ceilingFt }) => readCell(ceilingFt),
      `Ceiling at ${formatNumber(temperatureC)} °C, between temperatures`,
    ),
    'Ceiling',
  );
}
